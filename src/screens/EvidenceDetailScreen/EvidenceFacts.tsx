import type { Evidence } from '@lagan/domain/cases/items';
import { formatPosition } from '@lagan/domain/positions';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { NotForNavigation } from '../../components/NotForNavigation';
import { ValueRow } from '../../components/ValueRow';
import { formatMoment, formatPartialDate } from '../../i18n/dates';

export function EvidenceFacts({ item }: { item: Evidence }) {
  const { t } = useTranslation();
  return (
    <Card>
      <ValueRow label={t('evidence.added')} value={formatMoment(item.createdAt)} />
      {item.date && <ValueRow label={t('evidence.date')} value={formatPartialDate(item.date)} />}
      {item.position && (
        <>
          <ValueRow label={t('evidence.position')} value={formatPosition(item.position)} />
          <NotForNavigation />
        </>
      )}
    </Card>
  );
}
