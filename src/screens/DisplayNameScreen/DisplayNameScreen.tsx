import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema } from '@lagan/domain/accounts';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormPage } from '../../components/form/FormPage';
import { TextField } from '../../components/form/TextField';
import { useSignedIn } from '../../contexts/AccountContext';
import { useSessionKeeper } from '../../contexts/SessionContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSubmit } from '../../hooks/useSubmit';

export function DisplayNameScreen() {
  const { t } = useTranslation();
  const keeper = useSessionKeeper();
  const { account, user } = useSignedIn();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: user.displayName },
  });
  const leave = useDiscardGuard(form.formState.isDirty);
  const saving = useSubmit(form, async profile => {
    await keeper.updateProfile(account, profile);
    leave();
  });

  return (
    <FormPage title={t('profile.changeName')} saving={saving}>
      <TextField
        control={form.control}
        name="displayName"
        label={t('profile.displayName')}
        onSubmit={saving.run}
      />
    </FormPage>
  );
}
