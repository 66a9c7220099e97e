import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../components/FailureNotice';
import { UploadStatus } from '../../components/media/UploadStatus';
import { Section } from '../../components/Section';
import { useAccount } from '../../contexts/AccountContext';
import { useAction } from '../../hooks/useAction';
import { useUploads } from '../../hooks/useUploads';
import type { Upload } from '../../services/media/uploadQueue';
import { FileCard } from './FileCard';

function UploadCard({ upload }: { upload: Upload }) {
  const { id, name, sizeBytes } = upload.file;
  const { uploads } = useAccount();
  const removing = useAction(() => uploads.discard(id));
  return (
    <FileCard icon="cloud-upload-outline" name={name} sizeBytes={sizeBytes} onRemove={removing.run}>
      <UploadStatus upload={upload} />
      <FailureNotice error={removing.error} />
    </FileCard>
  );
}

export function WaitingUploads({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const waiting = useUploads(upload => upload.fields.recordId === recordId);

  if (waiting.length === 0) {
    return null;
  }
  return (
    <Section title={t('editor.media.uploads')}>
      {waiting.map(upload => (
        <UploadCard key={upload.file.id} upload={upload} />
      ))}
    </Section>
  );
}
