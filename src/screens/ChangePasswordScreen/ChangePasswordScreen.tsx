import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeSchema } from '@lagan/domain/accounts';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormPage } from '../../components/form/FormPage';
import { PasswordField } from '../../components/form/credentialFields';
import { Text } from '../../components/Text';
import { useAccount } from '../../contexts/AccountContext';
import { useToast } from '../../contexts/ToastContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSubmit } from '../../hooks/useSubmit';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const { api } = useAccount();
  const toast = useToast();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const leave = useDiscardGuard(form.formState.isDirty);
  const saving = useSubmit(form, async passwords => {
    await api.send('POST', 'me/password', passwords);
    toast(t('profile.passwordChanged'));
    leave();
  });

  return (
    <FormPage title={t('profile.changePassword')} saving={saving}>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('profile.currentPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        isNew
        label={t('profile.newPassword')}
        onSubmit={saving.run}
      />
      <Text variant="bodySmall" color="textSecondary">
        {t('profile.endsOtherSessions')}
      </Text>
    </FormPage>
  );
}
