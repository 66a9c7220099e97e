import { useTranslation } from 'react-i18next';
import { HeaderBand } from '../../components/HeaderBand';
import { IconBadge } from '../../components/IconBadge';
import { LinkRow } from '../../components/LinkRow';
import { Page, PageBody } from '../../components/Page';
import { Section } from '../../components/Section';
import { useSignOut } from '../../hooks/useSignOut';
import { useAppNavigation } from '../../navigation/routes';
import { IdentityCard } from './IdentityCard';
import { useFreshUser } from './useFreshUser';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useFreshUser();
  const signOut = useSignOut();

  return (
    <Page>
      <HeaderBand isTabRoot title={t('profile.title')} subtitle={t('profile.subtitle')} />
      <PageBody>
        <IdentityCard user={user} />
        {user.isCurator && (
          <Section title={t('profile.archiveGroup')}>
            <LinkRow
              picture={<IconBadge name="book-edit-outline" />}
              title={t('editor.title')}
              detail={t('profile.editorDetail')}
              onPress={() => navigation.navigate('CuratorRecords')}
            />
          </Section>
        )}
        <Section title={t('profile.accountGroup')}>
          <LinkRow
            picture={<IconBadge name="logout" />}
            title={t('account.signOut')}
            endIcon={null}
            onPress={signOut}
          />
        </Section>
      </PageBody>
    </Page>
  );
}
