import type { Position } from '@lagan/domain/positions';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapLine, MapMarker, Viewport } from '../device/MapView';
import type { Feature } from '../services/pins/features';
import type { Selection } from '../services/pins/selection';
import { featuresAt, namesAt, sightFeatures, type Spot } from '../services/pins/sightings';
import { portMarker } from './portMarker';
import { routeLine } from './routeLine';
import { routeMarker } from './routeMarker';
import { useLatestResult } from './useLatestResult';

interface FeatureLayer {
  features: Feature[];
  viewport: Viewport | null;
  /** It is drawn even if it is not among the features, as a curator's draft is not. */
  selected: Feature | null;
  onPress: (picked: Partial<Selection>, position: Position) => void;
}

/** The routes and ports that are in view. */
export function useFeatureLayer({ features, viewport, selected, onPress }: FeatureLayer) {
  const { t } = useTranslation();

  const sight = useCallback(
    async (signal: AbortSignal) => {
      const others = features.filter(({ id }) => id !== selected?.id);
      return viewport && sightFeatures(selected ? [selected, ...others] : others, viewport, signal);
    },
    [features, viewport, selected],
  );
  const { routes, ports } = useLatestResult(sight) ?? { routes: [], ports: [] };
  const isSelected = ({ id }: Feature) => id === selected?.id;

  function linesThrough({ sightings }: Spot): MapLine[] {
    return sightings.map(({ feature, position }) =>
      routeLine({
        ...feature,
        isSelected: isSelected(feature),
        onPress: () => onPress({ features: [feature] }, position),
      }),
    );
  }

  function badgeOn(spot: Spot): MapMarker {
    const [{ feature, position }] = spot.sightings;
    return routeMarker({
      key: feature.id,
      label: t('explore.routes', { count: spot.sightings.length, title: feature.title }),
      position,
      isSelected: isSelected(feature),
      onPress: () => onPress({ features: featuresAt(spot) }, position),
    });
  }

  function portOn(spot: Spot): MapMarker {
    const [{ feature, position }] = spot.sightings;
    const portNames = namesAt(spot);
    return portMarker({
      key: `${spot.x} ${spot.y}`,
      name: t('explore.ports', { count: portNames.length, name: portNames[0] }),
      position,
      isSelected: isSelected(feature),
      onPress: () => onPress({ features: featuresAt(spot), portNames }, position),
    });
  }

  return {
    lines: routes.flatMap(linesThrough),
    markers: [...routes.map(badgeOn), ...ports.map(portOn)],
  };
}
