import { useTranslation } from 'react-i18next';
import { BrandedPage } from '../../components/BrandedPage';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useUser } from '../../contexts/AccountContext';
import { useSignOut } from '../../hooks/useSignOut';
import { useAppNavigation } from '../../navigation/routes';
import { useVerification } from './useVerification';

export function VerifyEmailScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { email } = useUser();
  const signOut = useSignOut();
  const { outcome, check, resend, cooldown } = useVerification();

  return (
    <BrandedPage title={t('account.verify.title')}>
      <Card>
        <Text variant="bodySmall" color="textSecondary">
          {t('account.verify.sentTo')}
        </Text>
        <Text variant="headingSmall">{email}</Text>
      </Card>
      <Text variant="bodySmall" color="textSecondary">
        {t('account.verify.nextStep')}
      </Text>
      {outcome && (
        <Notice
          tone={outcome === 'resent' ? 'success' : 'caution'}
          message={t(`account.verify.${outcome}`)}
        />
      )}
      <SubmitButton label={t('account.verify.confirm')} action={check} />
      <SubmitButton
        variant="outlined"
        label={
          cooldown.isCooling
            ? t('account.verify.resendIn', { seconds: cooldown.secondsLeft })
            : t('account.verify.resend')
        }
        disabled={cooldown.isCooling}
        action={resend}
      />
      <ButtonRow>
        <Button
          variant="quiet"
          label={t('account.verify.browse')}
          onPress={() => navigation.popTo('Tabs')}
        />
        <Button variant="quiet" label={t('account.signOut')} onPress={signOut} />
      </ButtonRow>
    </BrandedPage>
  );
}
