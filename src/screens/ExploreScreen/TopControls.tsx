import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HelpButton } from '../../components/HelpButton';
import { RoundButton } from '../../components/RoundButton';
import { SearchBox } from '../../components/SearchBox';
import { TopControlsRow } from '../../map/TopControlsRow';
import { isFiltering, type MapFilter } from '../../services/pins/mapFilter';
import type { MapContents } from '../../services/pins/matches';
import { colors } from '../../styles/colors';
import { radius, sizes } from '../../styles/spacing';
import { effects } from '../../styles/theme';
import { FilterSheet } from './FilterSheet';

interface Props {
  search: string;
  onSearchChange: (search: string) => void;
  contents: MapContents;
  filter: MapFilter;
  onFilterChange: (filter: MapFilter) => void;
}

export function TopControls({ search, onSearchChange, contents, filter, onFilterChange }: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function apply(chosen: MapFilter) {
    setIsSheetOpen(false);
    onFilterChange(chosen);
  }

  return (
    <TopControlsRow>
      <SearchBox
        label={t('explore.search')}
        value={search}
        onChange={onSearchChange}
        style={styles.search}
      />
      <View>
        <RoundButton
          icon="filter-variant"
          label={t('explore.filters.title')}
          onPress={() => setIsSheetOpen(true)}
        />
        {isFiltering(filter) && (
          <View accessible role="img" aria-label={t('explore.filters.areOn')} style={styles.mark} />
        )}
      </View>
      <HelpButton isFloating topic="explore" />
      {isSheetOpen && (
        <FilterSheet
          contents={contents}
          filter={filter}
          onApply={apply}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </TopControlsRow>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1, borderWidth: 0, ...effects.floating },
  mark: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.iconSmall,
    height: sizes.iconSmall,
    borderWidth: sizes.outline,
    borderColor: colors.page,
    borderRadius: radius.round,
    backgroundColor: colors.buoy,
    pointerEvents: 'none',
  },
});
