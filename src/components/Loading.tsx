import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { describeFailure } from '../i18n/describeFailure';
import { isUnreachable } from '../services/api/ApiError';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function Spinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

/** Stands where content will be: a spinner, or why it failed and Retry. */
export function Loading({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  if (!error) {
    return <Spinner />;
  }
  return (
    <EmptyState
      icon={isUnreachable(error) ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t('common.couldNotLoad')}
      message={describeFailure(t, error)}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.wide },
});
