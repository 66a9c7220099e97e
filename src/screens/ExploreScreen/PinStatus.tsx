import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { usePinIndex } from '../../map/usePinIndex';
import { isFiltering, noFilter, type MapFilter } from '../../services/pins/mapFilter';
import { useMatchCount } from './useMatchCount';

interface Props {
  index: ReturnType<typeof usePinIndex>;
  filter: MapFilter;
  onFilterChange: (filter: MapFilter) => void;
}

/** Says why wrecks are missing from the map, if any are. */
export function PinStatus({ index, filter, onFilterChange }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const matchCount = useMatchCount(index.pages, isFiltering(filter) ? filter : null);

  if (index.hasFailed && isOnline) {
    const retry = { label: t('common.retry'), onPress: index.refresh };
    return (
      <Notice
        tone="error"
        icon="alert-circle-outline"
        message={t('explore.pins.failed')}
        action={retry}
      />
    );
  }
  if (index.hasFailed && !index.isComplete) {
    return <Notice tone="caution" message={t('explore.pins.incomplete')} />;
  }
  if (!index.isComplete) {
    return <Pill icon="progress-download" label={t('explore.pins.loading')} />;
  }
  if (index.pages.length === 0) {
    return <Notice message={t('explore.pins.empty')} />;
  }
  if (matchCount === 0) {
    const clear = { label: t('explore.filters.clear'), onPress: () => onFilterChange(noFilter) };
    return <Notice message={t('explore.pins.noMatch')} action={clear} />;
  }
  return null;
}
