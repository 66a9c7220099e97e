import { zodResolver } from '@hookform/resolvers/zod';
import { signUpSchema } from '@lagan/domain/accounts';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BrandedPage } from '../../components/BrandedPage';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/form/SubmitButton';
import { EmailField, PasswordField } from '../../components/form/credentialFields';
import { useSessionKeeper } from '../../contexts/SessionContext';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppNavigation } from '../../navigation/routes';

export function SignUpScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: '', password: '' },
  });
  const signUp = useSubmit(form, useSessionKeeper().signUp);

  return (
    <BrandedPage title={t('account.createAccount')}>
      <EmailField control={form.control} name="email" />
      <PasswordField control={form.control} name="password" isNew onSubmit={signUp.run} />
      <SubmitButton label={t('account.signUp')} action={signUp} />
      <Button variant="quiet" label={t('account.haveAccount')} onPress={navigation.goBack} />
    </BrandedPage>
  );
}
