import { useTranslation } from 'react-i18next';
import { HeaderBand } from '../../components/HeaderBand';
import { Page, PageBody } from '../../components/Page';
import { Section } from '../../components/Section';
import { useSignOut } from '../../hooks/useSignOut';
import { useAppNavigation } from '../../navigation/routes';
import { AboutSection } from './AboutSection';
import { IdentityCard } from './IdentityCard';
import { PermissionRow } from './PermissionRow';
import { SettingRow } from './SettingRow';
import { useFreshUser } from './useFreshUser';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const user = useFreshUser();
  const signOut = useSignOut();

  return (
    <Page>
      <HeaderBand
        isTabRoot
        title={t('profile.title')}
        subtitle={t('profile.subtitle')}
        help="profile"
      />
      <PageBody>
        <IdentityCard user={user} />
        {user.isCurator && (
          <Section title={t('profile.archiveGroup')}>
            <SettingRow
              icon="book-edit-outline"
              title={t('editor.title')}
              detail={t('profile.editorDetail')}
              onPress={() => navigate('CuratorRecords')}
            />
          </Section>
        )}
        <Section title={t('profile.accountGroup')}>
          <SettingRow
            icon="account-edit-outline"
            title={t('profile.changeName')}
            onPress={() => navigate('DisplayName')}
          />
          <SettingRow
            icon="lock-reset"
            title={t('profile.changePassword')}
            onPress={() => navigate('ChangePassword')}
          />
          <SettingRow icon="logout" title={t('account.signOut')} endIcon={null} onPress={signOut} />
          <SettingRow
            icon="account-remove-outline"
            title={t('profile.deletion.title')}
            onPress={() => navigate('DeleteAccount')}
          />
        </Section>
        <Section title={t('profile.permissionsGroup')}>
          <PermissionRow name="location" />
          <PermissionRow name="camera" />
        </Section>
        <AboutSection />
      </PageBody>
    </Page>
  );
}
