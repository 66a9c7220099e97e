import type { Position } from '@lagan/domain/positions';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/Text';
import type { MapMarker } from '../device/MapView';
import { colors } from '../styles/colors';
import { sizes, spacing } from '../styles/spacing';
import { markerLayers, markerStyles } from './markerStyles';

interface Point {
  number: number;
  label: string;
  position: Position;
  onDragEnd?: (position: Position) => void;
}

/** A numbered dot, for a point of a route or zone that is being edited. */
export function pointMarker({ number, label, position, onDragEnd }: Point): MapMarker {
  return {
    key: `point ${number}`,
    label,
    position,
    // Smaller than a touch target, because a tap on a marker cannot add the next point.
    size: sizes.iconLarge,
    zIndex: markerLayers.point,
    onDragEnd,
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
