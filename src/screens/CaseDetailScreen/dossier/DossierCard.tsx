import { summaryOf } from '@lagan/domain/archive/record';
import type { DossierItem } from '@lagan/domain/cases/items';
import { useTranslation } from 'react-i18next';
import { PendingPill } from '../../../components/cases/PendingPill';
import { MenuRow } from '../../../components/MenuRow';
import { RecordThumbnail } from '../../../components/records/RecordCard';
import { Thumbnail } from '../../../components/Thumbnail';
import { useCaseActions } from '../../../hooks/useCaseActions';
import { useKeptRecord } from '../../../hooks/useRecord';
import { useRecordTitle } from '../../../hooks/useRecordTitle';
import { placeAndPeriod } from '../../../i18n/placeAndPeriod';
import { useAppNavigation } from '../../../navigation/routes';

export function DossierCard({ item, isPending }: { item: DossierItem; isPending: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { askAndDelete } = useCaseActions();
  const { recordId } = item;
  const title = useRecordTitle(recordId);
  const record = useKeptRecord(recordId).data;
  const summary = record ? summaryOf(record) : undefined;

  return (
    <MenuRow
      picture={
        summary ? <RecordThumbnail record={summary} /> : <Thumbnail icon="eye-off-outline" />
      }
      title={title}
      detail={summary && `${t(`records.types.${summary.type}`)} · ${placeAndPeriod(summary)}`}
      onPress={() => navigation.push('RecordDetail', { recordId })}
      actions={[
        {
          label: t('dossier.remove'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => askAndDelete(item),
        },
      ]}
    >
      {isPending && <PendingPill />}
    </MenuRow>
  );
}
