import { firstDayOf } from '@lagan/domain/partialDates';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

const patternsByPrecision = ['y', 'MMMM y', 'd MMMM y'];

export function formatPartialDate(partialDate: string): string {
  const pattern = patternsByPrecision[partialDate.split('-').length - 1];
  return format(parseISO(firstDayOf(partialDate)), pattern);
}

export function formatDay(t: TFunction, time: string): string {
  if (isToday(time)) {
    return t('common.today');
  }
  return isYesterday(time) ? t('common.yesterday') : format(time, 'd MMM y');
}

export function formatMoment(time: string): string {
  return format(time, 'd MMM y, HH:mm');
}
