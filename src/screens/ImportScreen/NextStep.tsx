import { isWorking, type RegisterImport } from '@lagan/domain/imports';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FailureNotice } from '../../components/FailureNotice';
import { PageFooter } from '../../components/Page';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useImportSteps } from './useImportSteps';

export function NextStep({ job, pollingError }: { job: RegisterImport; pollingError: unknown }) {
  const { t } = useTranslation();
  const { run, isRunning, error } = useImportSteps(job);
  const button = (step: Parameters<typeof run>[0]) => ({
    label: t(`imports.${step}`),
    disabled: isRunning,
    onPress: () => run(step),
  });

  return (
    <PageFooter>
      <FailureNotice error={error ?? pollingError} />
      {isWorking(job) && (
        <>
          <ProgressBar label={t(`imports.stages.${job.stage}`)} fraction={job.progress} />
          <Text variant="caption" color="textSecondary">
            {t('imports.carriesOn')}
          </Text>
        </>
      )}
      {job.stage === 'previewed' && (
        <ButtonRow>
          <Button variant="outlined" {...button('discard')} />
          {job.preview && <Button {...button('run')} />}
        </ButtonRow>
      )}
      {job.stage === 'draft' && <Button {...button('publish')} />}
      {job.stage === 'published' && <Button variant="outlined" {...button('unpublish')} />}
    </PageFooter>
  );
}
