import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { HeaderBand } from '../../components/HeaderBand';
import { Page } from '../../components/Page';
import { VerificationReminder } from '../../components/VerificationReminder';
import { useUser } from '../../contexts/AccountContext';
import { useAppNavigation } from '../../navigation/routes';

export function ResearchScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { emailVerified } = useUser();

  return (
    <Page>
      <HeaderBand isTabRoot title={t('research.title')} subtitle={t('research.subtitle')} />
      {emailVerified ? (
        <EmptyState
          icon="folder-search"
          title={t('research.empty')}
          message={t('research.emptyAdvice')}
        />
      ) : (
        <VerificationReminder onVerify={() => navigation.navigate('VerifyEmail')} />
      )}
    </Page>
  );
}
