import { useTranslation } from 'react-i18next';
import { Pill } from './Pill';

export function NotForNavigation() {
  const { t } = useTranslation();
  return <Pill tone="caution" icon="alert-outline" label={t('common.notForNavigation')} />;
}
