import type { CaseContents } from '@lagan/domain/cases/CaseContents';
import { formatBytes } from '@lagan/domain/numbers';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../components/FailureNotice';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { ValueRow } from '../../components/ValueRow';
import { TaskCard } from './TaskCard';
import { useKeepOffline } from './useKeepOffline';

function KeptState({ download, filesElsewhere, retry }: ReturnType<typeof useKeepOffline>) {
  const { t } = useTranslation();
  if (download?.error) {
    return <FailureNotice error={download.error} onRetry={retry} />;
  }
  if (download) {
    return <ProgressBar label={t('media.downloading')} fraction={download.progress} />;
  }
  return filesElsewhere > 0 ? (
    <Notice tone="caution" message={t('caseToGo.keep.waiting', { count: filesElsewhere })} />
  ) : (
    <Notice tone="success" icon="check" message={t('caseToGo.keep.ready')} />
  );
}

export function KeepOfflineCard({ caseId, contents }: { caseId: string; contents: CaseContents }) {
  const { t } = useTranslation();
  const keeping = useKeepOffline(caseId, contents);
  const { isKept, sizeBytes, toggling, checking, download } = keeping;

  return (
    <TaskCard
      icon="cloud-download-outline"
      title={t('caseToGo.keep.title')}
      explanation={t('caseToGo.keep.explanation')}
    >
      {isKept && <ValueRow label={t('caseToGo.keep.size')} value={formatBytes(sizeBytes)} />}
      {isKept && <KeptState {...keeping} />}
      {isKept && !download && (
        <SubmitButton icon="refresh" label={t('caseToGo.keep.check')} action={checking} />
      )}
      <SubmitButton
        variant={isKept ? 'outlined' : 'filled'}
        label={t(isKept ? 'caseToGo.keep.stop' : 'caseToGo.keep.title')}
        action={toggling}
      />
    </TaskCard>
  );
}
