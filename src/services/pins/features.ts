import type { RecordType } from '@lagan/domain/archive/commonFields';
import type { RecordSummary } from '@lagan/domain/archive/listing';
import type { MapFeatures } from '@lagan/domain/archive/mapFeatures';
import { recordPeriod } from '@lagan/domain/archive/record';
import type { Port } from '@lagan/domain/archive/trade';
import { withLegMiddles } from '@lagan/domain/geometry/longitudes';
import type { Position } from '@lagan/domain/positions';
import type { Period } from '@lagan/domain/years';

/** What the filters and the card know about a record of any type. */
export interface MapRecord {
  id: string;
  type: RecordType;
  title: string;
  countryCode: string;
  period: Period | null;
}

/** A record other than a wreck. A route has points, a story ports, and an expedition wrecks. */
export interface Feature extends MapRecord {
  points: Position[];
  ports: Port[];
  wreckIds: string[];
}

type FeatureSource = Pick<RecordSummary, 'id' | 'title' | 'countryCode' | 'yearFrom' | 'yearTo'> &
  Partial<Pick<Feature, 'points' | 'ports' | 'wreckIds'>>;

export function featureOf(type: RecordType, source: FeatureSource): Feature {
  const { id, title, countryCode, points = [], ports = [], wreckIds = [] } = source;
  return { id, type, title, countryCode, period: recordPeriod(source), points, ports, wreckIds };
}

export function listFeatures({ routes, trades, expeditions }: MapFeatures): Feature[] {
  return [
    ...routes.map(route => featureOf('route', route)),
    ...trades.map(trade => featureOf('trade', trade)),
    ...expeditions.map(expedition => featureOf('expedition', expedition)),
  ];
}

/** What a view must hold to show all of a route, or all of a story's ports. */
export function positionsOf({ points, ports }: Feature): Position[] {
  return [...withLegMiddles(points), ...ports];
}
