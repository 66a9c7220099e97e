import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { colors } from '../styles/colors';
import { radius, sizes, spacing } from '../styles/spacing';
import { barTextGrowth } from '../styles/typography';
import type { TabRoutes } from './routes';

const tabs = {
  ExploreTab: { icon: 'map', label: 'common.tabs.explore' },
  ArchiveTab: { icon: 'bookshelf', label: 'common.tabs.archive' },
  ResearchTab: { icon: 'folder-search', label: 'common.tabs.research' },
  ProfileTab: { icon: 'account', label: 'common.tabs.profile' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();

  function open({ key, name }: Route<string>) {
    // A stack that is already in front hears this event and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { icon, label } = tabs[route.name as keyof TabRoutes];
        const isOpen = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(label)}
            aria-selected={isOpen}
            onPress={() => open(route)}
            style={styles.tab}
          >
            <View style={[styles.disc, isOpen && styles.openDisc]}>
              <Icon name={icon} color={isOpen ? 'onPrimary' : 'textSecondary'} />
            </View>
            <Text
              variant="labelSmall"
              color={isOpen ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={barTextGrowth}
            >
              {t(label)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
  },
  disc: {
    width: sizes.badge,
    height: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  openDisc: { backgroundColor: colors.primaryBright },
});
