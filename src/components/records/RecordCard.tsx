import type { RecordSummary } from '@lagan/domain/archive/listing';
import { useTranslation } from 'react-i18next';
import { useUploads } from '../../hooks/useUploads';
import { placeAndPeriod } from '../../i18n/placeAndPeriod';
import { LinkRow } from '../LinkRow';
import { MediaImage } from '../media/CoverImage';
import { Pill, PillRow } from '../Pill';
import { Thumbnail } from '../Thumbnail';
import { recordIcons } from './recordIcons';

export function RecordThumbnail({ record }: { record: RecordSummary }) {
  const { thumbnailId } = record;
  return (
    <Thumbnail icon={recordIcons[record.type]}>
      {thumbnailId !== null && <MediaImage key={thumbnailId} id={thumbnailId} size="thumbnail" />}
    </Thumbnail>
  );
}

export function RecordCard({ record, onPress }: { record: RecordSummary; onPress: () => void }) {
  const { t } = useTranslation();
  const uploads = useUploads(upload => upload.fields.recordId === record.id);
  const hasFailedUpload = uploads.some(upload => upload.status === 'failed');

  return (
    <LinkRow
      title={record.title}
      detail={placeAndPeriod(record)}
      onPress={onPress}
      picture={<RecordThumbnail record={record} />}
    >
      <PillRow>
        {record.type === 'route' && <Pill label={t('records.types.route')} />}
        {record.hasModel && <Pill label={t('records.model')} />}
        {record.status === 'draft' && <Pill tone="caution" label={t('records.statuses.draft')} />}
        {hasFailedUpload && <Pill tone="error" label={t('media.failed')} />}
        {!hasFailedUpload && uploads.length > 0 && (
          <Pill tone="caution" label={t('media.pending')} />
        )}
      </PillRow>
    </LinkRow>
  );
}
