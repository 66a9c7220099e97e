import { firstDayOf } from '@lagan/domain/partialDates';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const patternsByPrecision = ['y', 'MMMM y', 'd MMMM y'];

export function formatPartialDate(partialDate: string): string {
  const pattern = patternsByPrecision[partialDate.split('-').length - 1];
  return format(parseISO(firstDayOf(partialDate)), pattern);
}
