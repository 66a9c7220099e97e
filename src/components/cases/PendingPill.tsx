import { useTranslation } from 'react-i18next';
import { Pill } from '../Pill';

export function PendingPill() {
  const { t } = useTranslation();
  return <Pill tone="caution" label={t('research.pending')} />;
}
