import { useTranslation } from 'react-i18next';
import { HeaderBand } from '../../components/HeaderBand';
import { Page, PageBody } from '../../components/Page';
import { VerificationReminder } from '../../components/VerificationReminder';
import { useUser } from '../../contexts/AccountContext';
import { useAppNavigation } from '../../navigation/routes';
import { CaseList } from './CaseList';

export function ResearchScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { emailVerified } = useUser();

  return (
    <Page>
      <HeaderBand
        isTabRoot
        title={t('research.title')}
        subtitle={t('research.subtitle')}
        help="research"
      />
      {emailVerified ? (
        <CaseList />
      ) : (
        <PageBody>
          <VerificationReminder onVerify={() => navigation.navigate('VerifyEmail')} />
        </PageBody>
      )}
    </Page>
  );
}
