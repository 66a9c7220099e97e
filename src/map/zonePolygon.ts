import type { Position } from '@lagan/domain/positions';
import type { MapPolygon } from '../device/MapView';
import { colors } from '../styles/colors';
import { sizes } from '../styles/spacing';

interface ZoneShape {
  id: string;
  name: string;
  ring: Position[];
  isRefused?: boolean;
}

export function zonePolygon({ id, name, ring, isRefused }: ZoneShape): MapPolygon {
  return {
    key: `zone ${id}`,
    label: name,
    ring,
    edgeColor: isRefused ? colors.error : colors.cyan,
    edgeWidth: sizes.outline,
    fillColor: isRefused ? colors.refusedZoneFill : colors.zoneFill,
  };
}
