import { useCallback, useMemo, useState } from 'react';
import { findPin } from '../../services/pins/indexedPage';
import type { MapContents } from '../../services/pins/matches';
import type { Selection } from '../../services/pins/selection';

/** Chosen items as the map now has them. One that is withdrawn from the map drops out. */
function useFollowed<Item extends { id: string }>(find: (id: string) => Item | null) {
  const [chosen, setChosen] = useState<{ item: Item; wasOnMap: boolean }[]>([]);

  const items = useMemo(
    // A search or a link can lead to a record that has not reached the map yet.
    () => chosen.flatMap(({ item, wasOnMap }) => find(item.id) ?? (wasOnMap ? [] : item)),
    [chosen, find],
  );

  function choose(newItems: Item[]) {
    setChosen(newItems.map(item => ({ item, wasOnMap: find(item.id) !== null })));
  }

  return [items, choose] as const;
}

export function useSelection(contents: MapContents) {
  const [pins, choosePins] = useFollowed(
    useCallback(id => findPin(contents.pages, id), [contents.pages]),
  );
  const [features, chooseFeatures] = useFollowed(
    useCallback(
      id => contents.features.find(feature => feature.id === id) ?? null,
      [contents.features],
    ),
  );
  const [portNames, setPortNames] = useState<string[]>([]);
  const selection = useMemo(() => ({ pins, features, portNames }), [pins, features, portNames]);

  /** Replaces the whole selection: a part that is left out is emptied. */
  function select(picked: Partial<Selection>) {
    choosePins(picked.pins ?? []);
    chooseFeatures(picked.features ?? []);
    setPortNames(picked.portNames ?? []);
  }

  return { selection, hasSelection: pins.length + features.length > 0, select };
}
