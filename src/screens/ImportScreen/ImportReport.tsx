import type { ImportProblem, RegisterImport } from '@lagan/domain/imports';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { FailureNotice } from '../../components/FailureNotice';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { usePagedList } from '../../hooks/usePagedList';
import { translateRule } from '../../i18n/describeFailure';
import { PreviewSummary } from './PreviewSummary';
import { SettingsSummary } from './SettingsSummary';

function ProblemCard({ row, column, cell, message }: ImportProblem) {
  const { t } = useTranslation();
  return (
    <Card accessible>
      <Text variant="labelSmall" color="caution">
        {t('imports.problemPlace', { row, column })}
      </Text>
      {cell !== '' && (
        <Text variant="label" numberOfLines={2}>
          {cell}
        </Text>
      )}
      <Text variant="bodySmall" color="textSecondary">
        {translateRule(t, message)}
      </Text>
    </Card>
  );
}

/** What the file holds and how it is read, followed by each of its problems. */
export function ImportReport({ job }: { job: RegisterImport }) {
  const { t } = useTranslation();
  const preview = job.stage === 'reading' ? null : job.preview;
  const hasProblems = preview !== null && preview.counts.problems > 0;
  const problems = usePagedList<ImportProblem>(`imports/${job.id}/problems`, {}, hasProblems);

  return (
    <CardList
      data={hasProblems ? problems.items : []}
      renderItem={({ item }) => <ProblemCard {...item} />}
      onEndReached={problems.loadMore}
      header={
        <>
          {job.failure !== null && (
            <Notice
              tone="error"
              icon="alert-circle-outline"
              message={translateRule(t, job.failure)}
            />
          )}
          {preview && <PreviewSummary job={job} preview={preview} />}
          <SettingsSummary job={job} />
          {hasProblems && <Section title={t('imports.problems')} />}
        </>
      }
      ListFooterComponent={<FailureNotice error={problems.error} onRetry={problems.retry} />}
    />
  );
}
