import { useCallback } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import type { Camera } from '../../device/MapView';
import { useLatestResult } from '../../map/useLatestResult';
import { readShape } from './readShape';
import { startingCamera } from './startingCamera';
import type { ZoneForm } from './useZoneForm';

/** Chosen once, so that nothing which arrives later moves the map under a finger. */
export function useStartingCamera({ getValues }: ZoneForm, caseId: string): Camera | null {
  const { caseBook, pins } = useAccount();
  const choose = useCallback(
    () =>
      startingCamera({
        vertices: readShape(getValues('polygon')).vertices,
        contents: caseBook.state.getState().cases.get(caseId),
        pages: pins.store.getState().pages,
      }),
    [getValues, caseId, caseBook, pins],
  );
  return useLatestResult(choose);
}
