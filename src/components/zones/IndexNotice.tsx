import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePinIndex } from '../../map/usePinIndex';
import { Notice } from '../Notice';

/** Keeps the map index fresh, and says so while part of it is missing. */
export function IndexNotice() {
  const { t } = useTranslation();
  const { isComplete, hasFailed, refresh } = usePinIndex();
  const isOnline = useIsOnline();

  if (isComplete) {
    return null;
  }
  if (!isOnline) {
    return <Notice tone="caution" message={t('zones.wrecks.offline')} />;
  }
  if (hasFailed) {
    const retry = { label: t('common.retry'), onPress: refresh };
    return (
      <Notice
        tone="error"
        icon="alert-circle-outline"
        message={t('zones.wrecks.failed')}
        action={retry}
      />
    );
  }
  return <Notice icon="progress-download" message={t('zones.wrecks.arriving')} />;
}
