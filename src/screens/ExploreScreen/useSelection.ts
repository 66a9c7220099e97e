import { useMemo, useState } from 'react';
import { findPin, type IndexedPage, type Pin } from '../../services/pins/indexedPage';

/** The wrecks on the card. They follow the index, so one that is withdrawn leaves the card. */
export function useSelection(pages: IndexedPage[]) {
  const [chosen, setChosen] = useState<{ pin: Pin; wasIndexed: boolean }[]>([]);

  const selection = useMemo(
    // A search can find a wreck that has not reached the index yet.
    () =>
      chosen.flatMap(({ pin, wasIndexed }) => findPin(pages, pin.id) ?? (wasIndexed ? [] : pin)),
    [chosen, pages],
  );

  function select(pins: Pin[]) {
    setChosen(pins.map(pin => ({ pin, wasIndexed: findPin(pages, pin.id) !== null })));
  }

  return { selection, select };
}
