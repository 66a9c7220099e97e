import type { Position } from '@lagan/domain/positions';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/Text';
import type { MapMarker } from '../device/MapView';
import { colors } from '../styles/colors';
import { sizes, spacing } from '../styles/spacing';
import { markerStyles } from './markerStyles';

interface Point {
  number: number;
  label: string;
  position: Position;
}

/** A numbered dot, for a point of a route that is being edited. */
export function pointMarker({ number, label, position }: Point): MapMarker {
  return {
    key: `point ${number}`,
    label,
    position,
    // Smaller than a touch target, because a tap on a marker cannot add the next point.
    size: sizes.iconLarge,
    picture: (
      <View style={styles.square}>
        <View style={[markerStyles.disc, styles.dot]}>
          <Text variant="labelSmall" color="onPrimary" allowFontScaling={false}>
            {number}
          </Text>
        </View>
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  square: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dot: {
    minWidth: sizes.icon,
    height: sizes.icon,
    paddingHorizontal: spacing.tiny,
    backgroundColor: colors.cyan,
  },
});
