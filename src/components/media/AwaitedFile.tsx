import { useTranslation } from 'react-i18next';
import type { EvidenceFile } from '../../hooks/useEvidence';
import { EmptyState } from '../EmptyState';
import { Loading } from '../Loading';
import { ProgressBar } from '../ProgressBar';

/** Stands in for an evidence file that is not on this phone yet, and says why. */
export function AwaitedFile({ file }: { file: EvidenceFile }) {
  const { t } = useTranslation();
  if (file.uri === null) {
    return (
      <EmptyState
        icon="cloud-upload-outline"
        {...t('evidence.onAnotherDevice', { returnObjects: true })}
      />
    );
  }
  if (file.progress > 0) {
    return <ProgressBar label={t('media.downloading')} fraction={file.progress} />;
  }
  return <Loading error={file.error} onRetry={file.retry} />;
}
