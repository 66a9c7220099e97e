import type { RecordSummary } from '@lagan/domain/archive/listing';
import { recordPeriod } from '@lagan/domain/archive/record';
import type { Position } from '@lagan/domain/positions';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { usePinIndex } from '../../map/usePinIndex';
import { useWreckMarkers } from '../../map/useWreckMarkers';
import { useAppNavigation } from '../../navigation/routes';
import { cameraSplitting } from '../../services/pins/cameras';
import type { Cluster } from '../../services/pins/clusters';
import type { Pin } from '../../services/pins/indexedPage';
import { noFilter, type MapFilter } from '../../services/pins/mapFilter';
import { listPins } from '../../services/pins/pinQueries';
import { openingCamera, useCamera } from './useCamera';
import { useSelection } from './useSelection';

const BAY_ZOOM = 10;

export function useExplore() {
  const navigation = useAppNavigation();
  const index = usePinIndex();
  const { selection, select } = useSelection(index.pages);
  const [measuredCardHeight, setCardHeight] = useState(0);
  const cardHeight = selection.length > 0 ? measuredCardHeight : 0;
  const { mapRef, viewport, followViewport, flyTo, bringMatchesIntoView } = useCamera(
    index.pages,
    cardHeight,
  );
  const [filter, setFilter] = useState(noFilter);
  const [search, setSearch] = useState('');

  function openRecord(recordId: string) {
    navigation.push('RecordDetail', { recordId });
  }

  function zoomInOn(center: Position) {
    flyTo({ center, zoom: Math.max(viewport?.zoom ?? 0, BAY_ZOOM) });
  }

  // Centring keeps the pin from under the card that opens.
  function preview(pins: Pin[]) {
    select(pins);
    flyTo({ center: pins[0].position, zoom: viewport?.zoom ?? BAY_ZOOM });
  }

  async function openCluster(cluster: Cluster) {
    const camera = await cameraSplitting(cluster);
    if (camera) {
      select([]);
      flyTo(camera);
    } else {
      preview(await listPins(cluster.members));
    }
  }

  function showSearchResult(record: RecordSummary) {
    const { id, title, countryCode, position, positionAccuracy } = record;
    Keyboard.dismiss();
    if (!position) {
      openRecord(id);
      return;
    }
    const isApproximate = positionAccuracy === 'approximate';
    select([{ id, title, countryCode, position, isApproximate, period: recordPeriod(record) }]);
    setSearch('');
    zoomInOn(position);
  }

  function applyFilter(chosen: MapFilter) {
    setFilter(chosen);
    setSearch('');
    select([]);
    bringMatchesIntoView(chosen);
  }

  const markers = useWreckMarkers({
    pages: index.pages,
    filter,
    viewport,
    selected: selection.length === 1 ? selection[0] : null,
    onPinPress: pin => preview([pin]),
    onClusterPress: openCluster,
  });

  return {
    map: { ref: mapRef, initialCamera: openingCamera, markers, onViewportChange: followViewport },
    index,
    filter,
    applyFilter,
    search,
    setSearch,
    showSearchResult,
    selection,
    clearSelection: () => select([]),
    cardHeight,
    setCardHeight,
    openRecord,
    zoomInOn,
  };
}
