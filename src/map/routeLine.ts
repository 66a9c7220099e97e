import type { Position } from '@lagan/domain/positions';
import type { MapLine } from '../device/MapView';
import { colors } from '../styles/colors';
import { sizes } from '../styles/spacing';
import { markerLayers } from './markerStyles';

interface Route {
  id: string;
  title: string;
  points: Position[];
  isSelected?: boolean;
  onPress?: () => void;
}

export function routeLine({ id, title, points, isSelected, onPress }: Route): MapLine {
  return {
    key: `route ${id}`,
    label: title,
    points,
    color: isSelected ? colors.buoy : colors.cyan,
    width: isSelected ? sizes.stripe : sizes.outline,
    zIndex: isSelected ? markerLayers.selected : markerLayers.route,
    onPress,
  };
}
