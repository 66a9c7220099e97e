import type { RecordSummary } from '@lagan/domain/archive/listing';
import { recordPeriod, summaryOf, type ArchiveRecord } from '@lagan/domain/archive/record';
import type { Position } from '@lagan/domain/positions';
import { featureOf, positionsOf, type Feature, type MapRecord } from './features';
import type { Pin } from './indexedPage';

/** What is picked on the map: wrecks, features, or an expedition together with its wrecks. */
export interface Selection {
  pins: Pin[];
  features: Feature[];
  /** The ports by which a story was picked. */
  portNames: string[];
}

export const noSelection: Selection = { pins: [], features: [], portNames: [] };

/** Only a wreck whose position is known has a pin. */
export function pinsOf(records: RecordSummary[]): Pin[] {
  return records.flatMap(record => {
    const { id, title, countryCode, position, positionAccuracy } = record;
    const isApproximate = positionAccuracy === 'approximate';
    const period = recordPeriod(record);
    return position ? { id, title, countryCode, position, isApproximate, period } : [];
  });
}

export function selectionOf(record: ArchiveRecord): Selection {
  if (record.type === 'wreck') {
    return { ...noSelection, pins: pinsOf([summaryOf(record)]) };
  }
  const feature = featureOf(record.type, record);
  return {
    pins: record.type === 'expedition' ? pinsOf(record.linked) : [],
    features: [feature],
    portNames: feature.ports.map(({ name }) => name),
  };
}

/** The records that the card names. */
export function recordsIn({ pins, features }: Selection): MapRecord[] {
  return features.length > 0 ? features : pins.map(pin => ({ ...pin, type: 'wreck' }));
}

export function positionsIn({ pins, features }: Selection): Position[] {
  return [...pins.map(({ position }) => position), ...features.flatMap(positionsOf)];
}
