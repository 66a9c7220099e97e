import { zodResolver } from '@hookform/resolvers/zod';
import { forgotPasswordSchema } from '@lagan/domain/accounts';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BrandedPage } from '../../components/BrandedPage';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/form/SubmitButton';
import { EmailField } from '../../components/form/credentialFields';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useSessionKeeper } from '../../contexts/SessionContext';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const keeper = useSessionKeeper();
  const [isSent, setIsSent] = useState(false);
  const form = useForm({
    resolver: zodResolver(forgotPasswordSchema),
    defaultValues: route.params,
  });
  const send = useSubmit(form, async ({ email }) => {
    await keeper.requestPasswordReset(email);
    setIsSent(true);
  });

  return (
    <BrandedPage title={t('account.forgot.title')}>
      {isSent ? (
        <Notice tone="success" icon="email-check-outline" message={t('account.forgot.sent')} />
      ) : (
        <>
          <Text color="textSecondary">{t('account.forgot.introduction')}</Text>
          <EmailField control={form.control} name="email" onSubmit={send.run} />
          <SubmitButton label={t('account.forgot.send')} action={send} />
        </>
      )}
      <Button
        variant={isSent ? 'filled' : 'quiet'}
        label={t('account.backToSignIn')}
        onPress={navigation.goBack}
      />
    </BrandedPage>
  );
}
