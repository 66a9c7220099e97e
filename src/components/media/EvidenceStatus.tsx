import type { Evidence } from '@lagan/domain/cases/items';
import { useTranslation } from 'react-i18next';
import { PendingPill } from '../cases/PendingPill';
import { Pill, PillRow } from '../Pill';

/** An item and its file reach the server separately, so each has its own pill. */
export function EvidenceStatus({ item, isPending }: { item: Evidence; isPending: boolean }) {
  const { t } = useTranslation();
  if (item.file && !isPending) {
    return null;
  }
  return (
    <PillRow>
      {isPending && <PendingPill />}
      {!item.file && <Pill tone="caution" label={t('media.pending')} />}
    </PillRow>
  );
}
