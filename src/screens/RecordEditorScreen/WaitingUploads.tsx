import { useTranslation } from 'react-i18next';
import { UploadStatus } from '../../components/media/UploadStatus';
import { Section } from '../../components/Section';
import { useAccount } from '../../contexts/AccountContext';
import { useUploads } from '../../hooks/useUploads';
import { FileCard } from './FileCard';

export function WaitingUploads({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const { uploads } = useAccount();
  const waiting = useUploads(upload => upload.fields.recordId === recordId);

  if (waiting.length === 0) {
    return null;
  }
  return (
    <Section title={t('editor.media.uploads')}>
      {waiting.map(upload => (
        <FileCard
          key={upload.file.id}
          icon="cloud-upload-outline"
          name={upload.file.name}
          sizeBytes={upload.file.sizeBytes}
          onRemove={() => uploads.discard(upload.file.id)}
        >
          <UploadStatus upload={upload} />
        </FileCard>
      ))}
    </Section>
  );
}
