import type { Zone } from '@lagan/domain/cases/items';
import { zoneRing } from '@lagan/domain/geometry/zoneRing';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { firstPins, type FoundWrecks } from '../../hooks/useZoneWrecks';
import { MiniMap } from '../../map/MiniMap';
import { wreckMarker } from '../../map/wreckMarker';
import { zonePolygon } from '../../map/zonePolygon';

// More would hide the zone, and showing only some would mislead.
const MOST_PINS = 8;

export function ZoneMap({ zone, wrecks }: { zone: Zone; wrecks: FoundWrecks | null }) {
  const { id, name, polygon } = zone;
  const { t } = useTranslation();
  const ring = useMemo(() => zoneRing(polygon), [polygon]);
  const pins = wrecks && wrecks.count <= MOST_PINS ? firstPins(wrecks, MOST_PINS) : [];

  return (
    <MiniMap
      label={t('zones.mapOf', { name })}
      framed={ring}
      polygons={[zonePolygon({ id, name, ring })]}
      markers={pins.map(wreckMarker)}
    />
  );
}
