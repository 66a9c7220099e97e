import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker, Viewport } from '../device/MapView';
import { clusterPins, type Cluster } from '../services/pins/clusters';
import type { IndexedPage, Pin } from '../services/pins/indexedPage';
import type { MapFilter } from '../services/pins/mapFilter';
import { areaWithin } from '../services/pins/world';
import { clusterMarker } from './clusterMarker';
import { useLatestResult } from './useLatestResult';
import { wreckMarker } from './wreckMarker';

interface WreckLayer {
  pages: IndexedPage[];
  filter: MapFilter;
  viewport: Viewport | null;
  /** It always has a pin of its own, so no cluster counts it. */
  selected: Pin | null;
  onPinPress: (pin: Pin) => void;
  onClusterPress: (cluster: Cluster) => void;
}

function otherThan(pin: Pin) {
  const id = Number(pin.id);
  return (page: IndexedPage, row: number) => page.id[row] !== id;
}

export function useWreckMarkers(layer: WreckLayer): MapMarker[] {
  const { pages, filter, viewport, selected, onPinPress, onClusterPress } = layer;
  const { t } = useTranslation();

  const arrange = useCallback(
    async (signal: AbortSignal) => {
      if (!viewport) {
        return null;
      }
      const area = areaWithin(viewport.bounds);
      const where = selected ? otherThan(selected) : undefined;
      const groups = await clusterPins({ pages, filter, area, where, signal }, viewport.zoom);
      const lonePins = groups.filter(({ count }) => count === 1).map(({ pin }) => pin);
      return {
        clusters: groups.filter(({ count }) => count > 1),
        pins: selected ? [...lonePins, selected] : lonePins,
      };
    },
    [pages, filter, viewport, selected],
  );
  const { clusters, pins } = useLatestResult(arrange) ?? { clusters: [], pins: [] };

  return [
    ...clusters.map(cluster => {
      const label = t('explore.wrecks', { count: cluster.count });
      return clusterMarker(cluster, label, () => onClusterPress(cluster));
    }),
    ...pins.map(pin =>
      wreckMarker({ ...pin, isSelected: pin.id === selected?.id, onPress: () => onPinPress(pin) }),
    ),
  ];
}
