import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { NotForNavigation } from '../components/NotForNavigation';
import { Pill } from '../components/Pill';
import { Text } from '../components/Text';
import { useDevice } from '../contexts/DeviceContext';
import type { MapViewProps } from '../device/MapView';
import { useIsOnline } from '../hooks/useIsOnline';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';

interface Props extends MapViewProps {
  style?: StyleProp<ViewStyle>;
  /** More notices, shown under the map's own. */
  children?: ReactNode;
}

/** The device's map, with what every map in the app must say. */
export function FramedMap({ style, children, ...map }: Props) {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const isOnline = useIsOnline();

  return (
    <View style={[styles.frame, style]}>
      {MapView ? <MapView {...map} /> : <NoKeyNotice />}
      <View style={[styles.notices, { top: map.padding?.top ?? 0 }]}>
        <View style={styles.banners}>
          <NotForNavigation />
          {!isOnline && (
            <Pill tone="caution" icon="cloud-off-outline" label={t('explore.mapOffline')} />
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

function NoKeyNotice() {
  const { t } = useTranslation();
  return (
    <View style={styles.noKey}>
      <Text variant="headingSmall" align="center">
        {t('explore.noKey')}
      </Text>
      <Text variant="bodySmall" align="center">
        {t('explore.noKeyAdvice')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.water },
  notices: {
    position: 'absolute',
    left: spacing.regular,
    right: spacing.regular,
    gap: spacing.small,
    paddingTop: spacing.medium,
    pointerEvents: 'box-none',
  },
  banners: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small, pointerEvents: 'none' },
  noKey: { flex: 1, justifyContent: 'center', gap: spacing.tiny, padding: spacing.large },
});
