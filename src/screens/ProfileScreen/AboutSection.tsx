import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useDevice } from '../../contexts/DeviceContext';
import { useAppNavigation } from '../../navigation/routes';
import { SettingRow } from './SettingRow';

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { about } = useDevice();

  return (
    <Section title={t('profile.aboutGroup')}>
      <SettingRow
        icon="compass-outline"
        title={t('guide.title')}
        detail={t('guide.open')}
        onPress={() => navigation.navigate('Guide')}
      />
      <SettingRow
        icon="license"
        title={t('profile.licences')}
        onPress={() => about.showLicences(t('profile.licences'))}
      />
      <Card>
        <ValueRow label={t('profile.version')} value={about.version} />
        <Text variant="bodySmall" color="textSecondary">
          {t('common.researchOnly')}
        </Text>
      </Card>
    </Section>
  );
}
