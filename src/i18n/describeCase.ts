import type { Case } from '@lagan/domain/cases/items';
import type { TFunction } from 'i18next';
import { formatDay } from './dates';

export function describeCase(t: TFunction, { status, updatedAt }: Case): string {
  return t('research.caseLine', {
    status: t(`research.statuses.${status}`),
    day: formatDay(t, updatedAt),
  });
}
