import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { describeFailure } from '../../i18n/describeFailure';
import type { Upload } from '../../services/media/uploadQueue';
import { Notice } from '../Notice';
import { Pill } from '../Pill';
import { ProgressBar } from '../ProgressBar';

export function UploadStatus({ upload }: { upload: Upload }) {
  const { t } = useTranslation();
  const { uploads } = useAccount();

  switch (upload.status) {
    case 'waiting':
      return <Pill tone="caution" label={t('media.pending')} />;
    case 'sending':
      return <ProgressBar label={t('media.uploading')} fraction={upload.progress} />;
    case 'failed':
      return (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={describeFailure(t, upload.error)}
          action={{ label: t('common.retry'), onPress: () => uploads.retry(upload.file.id) }}
        />
      );
  }
}
