import type { Position } from '@lagan/domain/positions';
import { recordIcons } from '../components/records/recordIcons';
import type { MapMarker } from '../device/MapView';
import { sizes } from '../styles/spacing';
import { markerLayers } from './markerStyles';
import { TradePin } from './TradePin';

interface Badge {
  key: string;
  label: string;
  position: Position;
  isSelected: boolean;
  onPress: () => void;
}

/** A badge on a route's line. It shows that the line can be tapped, and screen readers reach it. */
export function routeMarker({ key, isSelected, ...badge }: Badge): MapMarker {
  return {
    ...badge,
    key: ['route', key, isSelected].join(' '),
    size: sizes.touchTarget,
    zIndex: isSelected ? markerLayers.selected : markerLayers.route,
    picture: <TradePin icon={recordIcons.route} isSelected={isSelected} />,
  };
}
