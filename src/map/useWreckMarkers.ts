import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker, Viewport } from '../device/MapView';
import { clusterPins, type Cluster } from '../services/pins/clusters';
import type { IndexedPage, Pin } from '../services/pins/indexedPage';
import type { PinQuery } from '../services/pins/pinQueries';
import { areaWithin } from '../services/pins/world';
import { clusterMarker } from './clusterMarker';
import { useLatestResult } from './useLatestResult';
import { wreckMarker } from './wreckMarker';

interface WreckLayer {
  wrecks: PinQuery;
  viewport: Viewport | null;
  /** Each always has a pin of its own, so no cluster counts it. */
  selected: Pin[];
  onPinPress: (pin: Pin) => void;
  onClusterPress: (cluster: Cluster) => void;
}

function otherThan(pins: Pin[]) {
  const ids = new Set(pins.map(pin => Number(pin.id)));
  return (page: IndexedPage, row: number) => !ids.has(page.id[row]);
}

export function useWreckMarkers(layer: WreckLayer): MapMarker[] {
  const { wrecks, viewport, selected, onPinPress, onClusterPress } = layer;
  const { t } = useTranslation();

  const arrange = useCallback(
    async (signal: AbortSignal) => {
      if (!viewport) {
        return null;
      }
      const area = areaWithin(viewport.bounds);
      const where = selected.length > 0 ? otherThan(selected) : undefined;
      const groups = await clusterPins({ ...wrecks, area, where, signal }, viewport.zoom);
      const lonePins = groups.filter(({ count }) => count === 1).map(({ pin }) => pin);
      return {
        clusters: groups.filter(({ count }) => count > 1),
        pins: [...lonePins, ...selected],
      };
    },
    [wrecks, viewport, selected],
  );
  const { clusters, pins } = useLatestResult(arrange) ?? { clusters: [], pins: [] };
  const selectedIds = new Set(selected.map(pin => pin.id));

  return [
    ...clusters.map(cluster => {
      const label = t('explore.wrecks', { count: cluster.count });
      return clusterMarker(cluster, label, () => onClusterPress(cluster));
    }),
    ...pins.map(pin =>
      wreckMarker({ ...pin, isSelected: selectedIds.has(pin.id), onPress: () => onPinPress(pin) }),
    ),
  ];
}
