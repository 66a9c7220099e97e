import { useTranslation } from 'react-i18next';
import { describeFailure } from '../i18n/describeFailure';
import { isUnreachable, refusalIn } from '../services/api/ApiError';
import { Notice } from './Notice';

/** Shows nothing without an error. A refusal has no Retry, as it would be refused again. */
export function FailureNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  const canRetry = onRetry !== undefined && refusalIn(error) === undefined;
  return (
    <Notice
      tone={isUnreachable(error) ? 'caution' : 'error'}
      icon={isUnreachable(error) ? 'cloud-off-outline' : 'alert-circle-outline'}
      message={describeFailure(t, error)}
      action={canRetry ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}
