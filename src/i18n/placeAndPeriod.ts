import type { RecordSummary } from '@lagan/domain/archive/listing';
import { recordPeriod } from '@lagan/domain/archive/record';
import { countryName } from '@lagan/domain/countries';
import { formatPeriod } from '@lagan/domain/years';

export function placeAndPeriod(record: RecordSummary): string {
  const country = countryName(record.countryCode);
  const period = recordPeriod(record);
  return period ? `${country} · ${formatPeriod(period)}` : country;
}
