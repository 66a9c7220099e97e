import type { Position } from '@lagan/domain/positions';
import { useMemo } from 'react';
import type { Viewport } from '../../device/MapView';
import { useFeatureLayer } from '../../map/useFeatureLayer';
import { useWreckMarkers } from '../../map/useWreckMarkers';
import { useZoneLayer } from '../../map/useZoneLayer';
import type { Cluster } from '../../services/pins/clusters';
import type { MapFilter } from '../../services/pins/mapFilter';
import { matchesOf, type MapContents } from '../../services/pins/matches';
import { noSelection, type Selection } from '../../services/pins/selection';

interface Layers {
  contents: MapContents;
  filter: MapFilter;
  viewport: Viewport | null;
  selection: Selection;
  onPick: (picked: Partial<Selection>, position: Position) => void;
  onClusterPress: (cluster: Cluster) => void;
}

/** Everything that Explore draws on its map. */
export function useLayers(layers: Layers) {
  const { contents, filter, viewport, selection, onPick, onClusterPress } = layers;
  const matches = useMemo(() => matchesOf(contents, filter), [contents, filter]);
  // Wrecks that share a spot stay in their cluster while the card lists them.
  const isListingWrecks = selection.features.length === 0 && selection.pins.length > 1;

  const wreckMarkers = useWreckMarkers({
    wrecks: matches.wrecks,
    viewport,
    selected: isListingWrecks ? noSelection.pins : selection.pins,
    onPinPress: pin => onPick({ pins: [pin] }, pin.position),
    onClusterPress,
  });
  const { lines, markers } = useFeatureLayer({
    features: matches.features,
    viewport,
    selected: selection.features.length === 1 ? selection.features[0] : null,
    onPress: onPick,
  });
  const polygons = useZoneLayer(viewport);

  return { polygons, lines, markers: [...markers, ...wreckMarkers] };
}
