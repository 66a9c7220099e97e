import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import type { MapMarker } from '../device/MapView';
import type { Pin } from '../services/pins/indexedPage';
import { colors } from '../styles/colors';
import { radius, sizes, spacing } from '../styles/spacing';
import { markerLayers, markerStyles } from './markerStyles';

interface Wreck extends Pick<Pin, 'id' | 'title' | 'position' | 'isApproximate'> {
  isSelected?: boolean;
  onPress?: () => void;
}

export function wreckMarker(wreck: Wreck): MapMarker {
  const { id, title, position, isApproximate, isSelected, onPress } = wreck;
  const color = isSelected ? colors.buoy : colors.primary;

  return {
    key: ['wreck', id, color, isApproximate].join(' '),
    label: title,
    position,
    size: sizes.touchTarget,
    zIndex: isSelected ? markerLayers.selected : markerLayers.wreck,
    onPress,
    // Google's circles cannot be dashed, so the halo is part of the picture.
    picture: (
      <View style={markerStyles.square}>
        {isApproximate && <View testID="halo" style={[styles.halo, { borderColor: color }]} />}
        <View testID="pin" style={[markerStyles.disc, styles.pin, { backgroundColor: color }]}>
          <Icon name="anchor" color="onPrimary" size={sizes.iconSmall} />
        </View>
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  pin: { padding: spacing.tiny },
  halo: {
    ...StyleSheet.absoluteFill,
    borderWidth: sizes.outline,
    borderStyle: 'dashed',
    borderRadius: radius.round,
  },
});
