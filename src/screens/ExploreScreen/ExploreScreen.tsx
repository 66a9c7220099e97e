import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ScreenStatusBar } from '../../components/ScreenStatusBar';
import { FramedMap } from '../../map/FramedMap';
import { useTopControlsHeight } from '../../map/useTopControlsHeight';
import type { ScreenProps } from '../../navigation/routes';
import { MyLocation } from './MyLocation';
import { PinStatus } from './PinStatus';
import { SearchResults } from './SearchResults';
import { SelectionCard } from './SelectionCard';
import { ShownRecord } from './ShownRecord';
import { TopControls } from './TopControls';
import { useExplore } from './useExplore';

export function ExploreScreen({ route }: ScreenProps<'Explore'>) {
  const { t } = useTranslation();
  const { map, contents, loading, filter, search, selection, ...explore } = useExplore();
  const controlsHeight = useTopControlsHeight();
  const isSearching = search.trim() !== '';
  const shownRecordId = route.params?.shownRecordId;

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
          <PinStatus
            contents={contents}
            loading={loading}
            filter={filter}
            onFilterChange={explore.applyFilter}
          />
        </FramedMap>
        <View style={[styles.bottom, { top: controlsHeight }]}>
          <MyLocation onFound={explore.zoomInOn} />
          {selection && (
            <SelectionCard
              selection={selection}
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
        contents={contents}
        filter={filter}
        onFilterChange={explore.applyFilter}
      />
      {shownRecordId && <ShownRecord recordId={shownRecordId} onRead={explore.showRecord} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottom: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
