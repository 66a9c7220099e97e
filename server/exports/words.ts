import type { WreckRecord } from '@lagan/domain/archive/record';
import type { Zone } from '@lagan/domain/cases/items';
import { formatNumber } from '@lagan/domain/numbers';

export const NOT_FOR_NAVIGATION = 'Not for navigation';
export const RESEARCH_ONLY =
  'For documentary, educational and research use only. Not a nautical chart or a navigation tool.';
export const MAP_NOTICE = `${NOT_FOR_NAVIGATION}. ${RESEARCH_ONLY}`;

const zoneKinds = { hydrographic: 'Hydrographic zone', search: 'Search zone', other: 'Other zone' };
const accuracies = {
  exact: 'Exact position',
  approximate: 'Approximate position',
  unknown: 'Position unknown',
};

export function describeZone({ kind, areaKm2 }: Zone): string {
  return `${zoneKinds[kind]}, ${formatNumber(areaKm2)} km²`;
}

export function describeAccuracy({ isProtected, positionAccuracy }: WreckRecord): string {
  return isProtected && positionAccuracy !== 'unknown'
    ? 'This is a protected site, so its position is rounded to 0.1°.'
    : accuracies[positionAccuracy];
}
