import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../styles/colors';
import { sizes, spacing } from '../../styles/spacing';
import { barTextGrowth } from '../../styles/typography';

const subTabs = ['dossier', 'notes', 'zones', 'evidence', 'board'] as const;

export type SubTab = (typeof subTabs)[number];

export function SubTabs({
  chosen,
  onChoose,
}: {
  chosen: SubTab;
  onChoose: (subTab: SubTab) => void;
}) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {subTabs.map(subTab => (
          <Touchable
            key={subTab}
            role="tab"
            aria-selected={subTab === chosen}
            onPress={() => onChoose(subTab)}
            style={[styles.tab, subTab === chosen && styles.chosen]}
          >
            <Text
              variant="label"
              color={subTab === chosen ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={barTextGrowth}
            >
              {t(`${subTab}.title`)}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: sizes.border, borderColor: colors.border },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderBottomWidth: sizes.outline,
    borderColor: colors.page,
  },
  chosen: { borderColor: colors.primary },
});
