import type { TFunction } from 'i18next';
import { ApiError } from '../services/api/ApiError';

/** The rules' messages are written once, for app and server. Each is its own translation key. */
export function translateRule(t: TFunction, message: string): string {
  return t(message, { defaultValue: message, keySeparator: false, skipInterpolation: true });
}

export function describeFailure(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) {
    return t('failures.onPhone');
  }
  return error.kind === 'refused' ? translateRule(t, error.message) : t(`failures.${error.kind}`);
}
