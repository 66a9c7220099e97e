import { recordTypeSchema } from '@lagan/domain/archive/commonFields';
import { periodIsInOrder, yearSchema } from '@lagan/domain/years';
import { z } from 'zod';
import { typedYear, yearText } from '../../components/form/typedValues';
import type { MapFilter } from '../../services/pins/mapFilter';

const yearField = typedYear.pipe(yearSchema.nullable());

export const filterFormSchema = z
  .object({
    types: z.array(recordTypeSchema),
    countryCodes: z.array(z.string()),
    yearFrom: yearField,
    yearTo: yearField,
  })
  .check(periodIsInOrder);

export function typedFilter(filter: MapFilter): z.input<typeof filterFormSchema> {
  return { ...filter, yearFrom: yearText(filter.yearFrom), yearTo: yearText(filter.yearTo) };
}
