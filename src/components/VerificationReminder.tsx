import { useTranslation } from 'react-i18next';
import { useUser } from '../contexts/AccountContext';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function VerificationReminder({ onVerify }: { onVerify: () => void }) {
  const { t } = useTranslation();
  const { email } = useUser();
  return (
    <EmptyState
      icon="email-alert-outline"
      title={t('account.verify.reminderTitle')}
      message={t('account.verify.reminder', { email })}
    >
      <Button label={t('account.verify.title')} onPress={onVerify} />
    </EmptyState>
  );
}
