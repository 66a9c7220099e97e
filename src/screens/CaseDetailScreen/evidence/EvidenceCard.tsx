import type { Evidence } from '@lagan/domain/cases/items';
import { useTranslation } from 'react-i18next';
import { EvidenceStatus } from '../../../components/media/EvidenceStatus';
import { EvidenceThumbnail } from '../../../components/media/EvidenceThumbnail';
import { UploadStatus } from '../../../components/media/UploadStatus';
import { MenuRow } from '../../../components/MenuRow';
import { useStartedUpload } from '../../../hooks/useEvidence';
import { useItemMenu } from '../../../hooks/useItemMenu';
import { formatPartialDate } from '../../../i18n/dates';
import { useAppNavigation } from '../../../navigation/routes';

export function EvidenceCard({ item, isPending }: { item: Evidence; isPending: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { edit, remove } = useItemMenu(item);
  const upload = useStartedUpload(item);
  const kind = t(`evidence.kinds.${item.mediaKind}`);

  return (
    <MenuRow
      picture={<EvidenceThumbnail item={item} />}
      title={item.caption}
      detail={item.date ? `${kind} · ${formatPartialDate(item.date)}` : kind}
      actions={[edit, remove]}
      onPress={() =>
        navigation.navigate('EvidenceDetail', { caseId: item.caseId, itemId: item.id })
      }
      footer={upload && <UploadStatus upload={upload} />}
    >
      <EvidenceStatus item={item} isPending={isPending} />
    </MenuRow>
  );
}
