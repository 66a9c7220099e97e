import type { Zone } from '@lagan/domain/cases/items';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../contexts/AccountContext';
import { useLatestResult } from '../map/useLatestResult';
import type { Pin } from '../services/pins/indexedPage';
import { wrecksInZone, type WrecksInZone } from '../services/zones/wrecksInZone';

export interface FoundWrecks extends WrecksInZone {
  /** Whether the whole map index was there to search. */
  isComplete: boolean;
}

/** Null until the first search ends. */
export function useZoneWrecks({ id, polygon }: Zone): FoundWrecks | null {
  const { pages, isComplete } = useStore(useAccount().pins.store);
  const search = useCallback(
    async (signal: AbortSignal) => {
      const wrecks = await wrecksInZone({ pages, polygon, signal });
      return { ...wrecks, isComplete, zoneId: id };
    },
    [pages, isComplete, id, polygon],
  );
  const found = useLatestResult(search);

  // A list hands its cards on to other zones as it scrolls.
  return found?.zoneId === id ? found : null;
}

export function firstPins(wrecks: FoundWrecks, most: number): Pin[] {
  return Array.from({ length: Math.min(wrecks.count, most) }, (_, index) => wrecks.pinAt(index));
}
