import type { RecordSummary } from '@lagan/domain/archive/listing';
import type { ArchiveRecord } from '@lagan/domain/archive/record';
import type { Position } from '@lagan/domain/positions';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useMapContents } from '../../map/useMapContents';
import { useAppNavigation } from '../../navigation/routes';
import { cameraSplitting } from '../../services/pins/cameras';
import type { Cluster } from '../../services/pins/clusters';
import { noFilter, passesFilter, type MapFilter } from '../../services/pins/mapFilter';
import { listPins } from '../../services/pins/pinQueries';
import {
  noSelection,
  pinsOf,
  positionsIn,
  recordsIn,
  selectionOf,
  type Selection,
} from '../../services/pins/selection';
import { useCamera } from './useCamera';
import { useLayers } from './useLayers';
import { useSelection } from './useSelection';

export function useExplore() {
  const navigation = useAppNavigation();
  const { contents, loading } = useMapContents();
  const { selection, hasSelection, select } = useSelection(contents);
  const [measuredCardHeight, setCardHeight] = useState(0);
  const cardHeight = hasSelection ? measuredCardHeight : 0;
  const camera = useCamera({ contents, isComplete: loading.isComplete, cardHeight });
  const [filter, setFilter] = useState(noFilter);
  const [search, setSearch] = useState('');

  function openRecord(recordId: string) {
    navigation.push('RecordDetail', { recordId });
  }

  // Centring keeps the marker from under the card that opens.
  function preview(picked: Partial<Selection>, position: Position) {
    select(picked);
    camera.centerOn(position);
  }

  async function openCluster(cluster: Cluster) {
    const closerView = await cameraSplitting(cluster);
    if (closerView) {
      select(noSelection);
      camera.flyTo(closerView);
    } else {
      preview({ pins: await listPins(cluster.members) }, cluster.pin.position);
    }
  }

  function showSearchResult(record: RecordSummary) {
    Keyboard.dismiss();
    if (!record.position) {
      openRecord(record.id);
      return;
    }
    select({ pins: pinsOf([record]) });
    setSearch('');
    camera.zoomInOn(record.position);
  }

  function showRecord(record: ArchiveRecord) {
    const shown = selectionOf(record);
    if (!recordsIn(shown).every(each => passesFilter(filter, each))) {
      setFilter(noFilter);
    }
    setSearch('');
    select(shown);
    camera.frame(positionsIn(shown));
  }

  function applyFilter(chosen: MapFilter) {
    setFilter(chosen);
    setSearch('');
    select(noSelection);
    camera.bringMatchesIntoView(chosen);
  }

  const layers = useLayers({
    contents,
    filter,
    viewport: camera.viewport,
    selection,
    onPick: preview,
    onClusterPress: openCluster,
  });

  return {
    map: { ...camera.mapProps, ...layers },
    contents,
    loading,
    filter,
    applyFilter,
    search,
    setSearch,
    showSearchResult,
    showRecord,
    selection: hasSelection ? selection : null,
    clearSelection: () => select(noSelection),
    cardHeight,
    setCardHeight,
    openRecord,
    zoomInOn: camera.zoomInOn,
  };
}
