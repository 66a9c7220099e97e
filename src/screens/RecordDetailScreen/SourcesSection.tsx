import { isWebLink, type Source } from '@lagan/domain/archive/sources';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToast } from '../../contexts/ToastContext';
import { sizes, spacing } from '../../styles/spacing';

export function SourcesSection({ sources }: { sources: Source[] }) {
  const { t } = useTranslation();
  const toast = useToast();
  const open = (url: string) => Linking.openURL(url).catch(() => toast(t('records.noBrowser')));

  if (sources.length === 0) {
    return null;
  }
  return (
    <Section title={t('records.sources')}>
      {sources.map(({ label, url }, index) => (
        <Card key={index}>
          <Text selectable>{label}</Text>
          {url !== null && isWebLink(url) && (
            <Touchable role="link" onPress={() => open(url)} style={styles.link}>
              <Text variant="label" color="primary" numberOfLines={1} style={styles.url}>
                {url}
              </Text>
              <Icon name="open-in-new" color="primary" size={sizes.iconMedium} />
            </Touchable>
          )}
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginVertical: -spacing.medium,
  },
  url: { flex: 1 },
});
