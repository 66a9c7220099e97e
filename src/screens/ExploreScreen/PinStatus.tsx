import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { MapLoading } from '../../map/useMapContents';
import { isFiltering, noFilter, type MapFilter } from '../../services/pins/mapFilter';
import { matchesOf, type MapContents } from '../../services/pins/matches';
import { useMatchCount } from './useMatchCount';

interface Props {
  contents: MapContents;
  loading: MapLoading;
  filter: MapFilter;
  onFilterChange: (filter: MapFilter) => void;
}

/** Says why records are missing from the map, if any are. */
export function PinStatus({ contents, loading, filter, onFilterChange }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const matchCount = useMatchCount(contents, isFiltering(filter) ? filter : null);

  if (loading.hasFailed && isOnline) {
    const retry = { label: t('common.retry'), onPress: loading.retry };
    return (
      <Notice
        tone="error"
        icon="alert-circle-outline"
        message={t('explore.pins.failed')}
        action={retry}
      />
    );
  }
  if (loading.hasFailed && !loading.isComplete) {
    return <Notice tone="caution" message={t('explore.pins.incomplete')} />;
  }
  if (!loading.isComplete) {
    return <Pill icon="progress-download" label={t('explore.pins.loading')} />;
  }
  if (contents.pages.length === 0 && matchesOf(contents, noFilter).features.length === 0) {
    return <Notice message={t('explore.pins.empty')} />;
  }
  if (matchCount === 0) {
    const clear = { label: t('explore.filters.clear'), onPress: () => onFilterChange(noFilter) };
    return <Notice message={t('explore.pins.noMatch')} action={clear} />;
  }
  return null;
}
