import type { ArchiveRecord } from '@lagan/domain/archive/record';
import { z } from 'zod';
import { typedYear, yearText } from '../../components/form/typedValues';
import { mediaValuesOf, typedMedia } from './mediaValues';

export const typedCommonFields = typedMedia.extend({
  title: z.string(),
  countryCode: z.string(),
  summary: z.string(),
  yearFrom: typedYear,
  yearTo: typedYear,
});

export type CommonValues = z.input<typeof typedCommonFields>;

export function commonValuesOf(record?: ArchiveRecord): CommonValues {
  return {
    ...mediaValuesOf(record),
    title: record?.title ?? '',
    countryCode: record?.countryCode ?? '',
    summary: record?.summary ?? '',
    yearFrom: yearText(record?.yearFrom),
    yearTo: yearText(record?.yearTo),
  };
}
