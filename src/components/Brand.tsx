import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../styles/colors';
import { sizes, spacing } from '../styles/spacing';
import { Text } from './Text';

/** The buoy, line and hull above the name, for a blue ground. */
export function Brand() {
  const { t } = useTranslation();
  return (
    <View style={styles.brand}>
      <Svg width={sizes.mark} height={sizes.mark} viewBox="0 0 96 96" fill="none">
        <Path
          d="M8 22q10-8 20 0t20 0 20 0 20 0"
          stroke={colors.water}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Path
          d="M48 33v30"
          stroke={colors.onPrimary}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeDasharray="0.5 7"
        />
        <Circle
          cx={48}
          cy={16}
          r={11}
          fill={colors.buoy}
          stroke={colors.onPrimary}
          strokeWidth={3}
        />
        <Path d="M18 71l60-7q-3 14-12 21l-36 4q-9-6-12-18z" fill={colors.onPrimary} />
      </Svg>
      <Text variant="display" color="onPrimary">
        {t('common.appName')}
      </Text>
      <Text variant="bodySmall" color="onPrimary">
        {t('common.appSubtitle')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.tiny },
});
