import { useCallback, useEffect, useState } from 'react';
import type { MapPolygon, Viewport } from '../device/MapView';
import { useCaseBook } from '../hooks/useCases';
import { nextToDraw } from './nextToDraw';
import { useLatestResult } from './useLatestResult';
import { zonesInView } from './zonesInView';

const noPolygons: MapPolygon[] = [];

function useDrawnInSteps(wanted: MapPolygon[]): MapPolygon[] {
  const [drawn, setDrawn] = useState(noPolygons);

  useEffect(() => {
    if (drawn !== wanted) {
      const timer = setTimeout(() => setDrawn(nextToDraw(drawn, wanted)), 0);
      return () => clearTimeout(timer);
    }
  }, [drawn, wanted]);

  return drawn;
}

export function useZoneLayer(viewport: Viewport | null): MapPolygon[] {
  const cases = useCaseBook(state => state.cases);
  const findZones = useCallback(
    async (signal: AbortSignal) =>
      viewport && zonesInView([...cases.values()], viewport.bounds, signal),
    [cases, viewport],
  );
  const found = useLatestResult(findZones);
  return useDrawnInSteps(found?.length ? found : noPolygons);
}
