import { useCallback } from 'react';
import type { MapPolygon, Viewport } from '../device/MapView';
import { useCaseBook } from '../hooks/useCases';
import { useLatestResult } from './useLatestResult';
import { zonesInView } from './zonesInView';

export function useZoneLayer(viewport: Viewport | null): MapPolygon[] {
  const cases = useCaseBook(state => state.cases);
  const findZones = useCallback(
    async (signal: AbortSignal) =>
      viewport && zonesInView([...cases.values()], viewport.bounds, signal),
    [cases, viewport],
  );
  return useLatestResult(findZones) ?? [];
}
