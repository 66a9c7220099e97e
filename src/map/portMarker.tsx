import type { Position } from '@lagan/domain/positions';
import type { MapMarker } from '../device/MapView';
import { sizes } from '../styles/spacing';
import { markerLayers } from './markerStyles';
import { TradePin } from './TradePin';

interface Port {
  key: string;
  name: string;
  position: Position;
  isSelected?: boolean;
  onPress?: () => void;
}

export function portMarker({ key, name, position, isSelected = false, onPress }: Port): MapMarker {
  return {
    key: ['port', key, isSelected].join(' '),
    label: name,
    position,
    size: sizes.touchTarget,
    zIndex: isSelected ? markerLayers.selected : markerLayers.port,
    onPress,
    picture: <TradePin icon="lighthouse" isSelected={isSelected} />,
  };
}
