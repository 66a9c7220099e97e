import type { WreckContent } from '@lagan/domain/archive/wreck';
import type { StoredSummary } from './RecordStore';

type WreckFields = Pick<WreckContent, 'lostYear' | 'lat' | 'lon' | 'positionAccuracy'>;
type CommonFields = Omit<StoredSummary, keyof WreckFields | 'position'>;

const notAWreck = { lostYear: null, lat: null, lon: null, positionAccuracy: null };

export function toSummary(record: CommonFields, wreck: WreckFields | null): StoredSummary {
  const { lostYear, lat, lon, positionAccuracy } = wreck ?? notAWreck;
  return {
    id: record.id,
    type: record.type,
    title: record.title,
    countryCode: record.countryCode,
    status: record.status,
    yearFrom: record.yearFrom,
    yearTo: record.yearTo,
    lostYear,
    position: lat === null || lon === null ? null : { lat, lon },
    positionAccuracy,
  };
}
