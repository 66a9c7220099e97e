import type { ArchiveRecord } from '@lagan/domain/archive/record';
import { z } from 'zod';
import { typedYear, yearText } from '../../components/form/typedValues';

export const typedCommonFields = z.object({
  title: z.string(),
  countryCode: z.string(),
  summary: z.string(),
  yearFrom: typedYear,
  yearTo: typedYear,
});

export type CommonValues = z.input<typeof typedCommonFields>;

export function commonValuesOf(record?: ArchiveRecord): CommonValues {
  return {
    title: record?.title ?? '',
    countryCode: record?.countryCode ?? '',
    summary: record?.summary ?? '',
    yearFrom: yearText(record?.yearFrom),
    yearTo: yearText(record?.yearTo),
  };
}
