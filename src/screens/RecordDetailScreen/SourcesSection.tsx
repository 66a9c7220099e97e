import { isWebLink, type Source } from '@lagan/domain/archive/sources';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../hooks/useAction';
import { sizes, spacing } from '../../styles/spacing';

function SourceLink({ url }: { url: string }) {
  const { t } = useTranslation();
  const opening = useAction(() => Linking.openURL(url));
  return (
    <>
      <Touchable role="link" onPress={opening.run} style={styles.link}>
        <Text variant="label" color="primary" numberOfLines={1} style={styles.url}>
          {url}
        </Text>
        <Icon name="open-in-new" color="primary" size={sizes.iconMedium} />
      </Touchable>
      {opening.error !== null && <Notice tone="caution" message={t('records.noBrowser')} />}
    </>
  );
}

export function SourcesSection({ sources }: { sources: Source[] }) {
  const { t } = useTranslation();

  if (sources.length === 0) {
    return null;
  }
  return (
    <Section title={t('records.sources')}>
      {sources.map(({ label, url }, index) => (
        <Card key={index}>
          <Text selectable>{label}</Text>
          {url !== null && isWebLink(url) && <SourceLink url={url} />}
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
