import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema } from '@lagan/domain/accounts';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BrandedPage } from '../../components/BrandedPage';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/form/SubmitButton';
import { EmailField, PasswordField } from '../../components/form/credentialFields';
import { Notice } from '../../components/Notice';
import { useSessionKeeper, useSessionState } from '../../contexts/SessionContext';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../styles/spacing';

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useSessionState();
  const expiredEmail = session.status === 'signedOut' ? session.expiredEmail : undefined;
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });
  const signIn = useSubmit(form, useSessionKeeper().signIn);

  return (
    <BrandedPage title={t('account.signIn')}>
      {expiredEmail !== undefined && <Notice message={t('account.sessionEnded')} />}
      <EmailField control={form.control} name="email" />
      <PasswordField control={form.control} name="password" onSubmit={signIn.run} />
      <Button
        variant="quiet"
        label={t('account.forgot.title')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        style={styles.forgot}
      />
      <SubmitButton label={t('account.signIn')} action={signIn} />
      <Button
        variant="outlined"
        label={t('account.createAccount')}
        onPress={() => navigation.navigate('SignUp')}
      />
      <Button
        variant="quiet"
        label={t('guide.open')}
        onPress={() => navigation.navigate('Guide')}
      />
    </BrandedPage>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', margin: -spacing.small },
});
