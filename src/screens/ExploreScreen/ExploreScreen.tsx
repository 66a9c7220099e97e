import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ScreenStatusBar } from '../../components/ScreenStatusBar';
import { FramedMap } from '../../map/FramedMap';
import { MyLocation } from './MyLocation';
import { PinStatus } from './PinStatus';
import { SearchResults } from './SearchResults';
import { SelectionCard } from './SelectionCard';
import { TopControls, useTopControlsHeight } from './TopControls';
import { useExplore } from './useExplore';

export function ExploreScreen() {
  const { t } = useTranslation();
  const { map, index, filter, search, selection, ...explore } = useExplore();
  const controlsHeight = useTopControlsHeight();
  const isSearching = search.trim() !== '';

  function putEverythingAway() {
    Keyboard.dismiss();
    explore.clearSelection();
  }

  return (
    <View style={styles.fill}>
      <ScreenStatusBar ground="light" />
      <View aria-hidden={isSearching} style={styles.fill}>
        <FramedMap
          {...map}
          label={t('explore.map')}
          padding={{ top: controlsHeight, bottom: explore.cardHeight }}
          onPress={putEverythingAway}
          style={styles.fill}
        >
          <PinStatus index={index} filter={filter} onFilterChange={explore.applyFilter} />
        </FramedMap>
        <View style={[styles.bottom, { top: controlsHeight }]}>
          <MyLocation onFound={explore.zoomInOn} />
          {selection.length > 0 && (
            <SelectionCard
              pins={selection}
              onOpen={explore.openRecord}
              onClose={explore.clearSelection}
              onHeightChange={explore.setCardHeight}
            />
          )}
        </View>
      </View>
      {isSearching && (
        <SearchResults
          search={search}
          onChoose={explore.showSearchResult}
          onClose={() => explore.setSearch('')}
        />
      )}
      <TopControls
        search={search}
        onSearchChange={explore.setSearch}
        pages={index.pages}
        filter={filter}
        onFilterChange={explore.applyFilter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottom: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
