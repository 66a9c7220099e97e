import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useAccount } from '../contexts/AccountContext';
import { listFeatures } from '../services/pins/features';
import type { MapContents } from '../services/pins/matches';
import { usePinIndex } from './usePinIndex';

export interface MapLoading {
  isComplete: boolean;
  hasFailed: boolean;
  retry: () => void;
}

/** The wrecks and the features together, refreshed at each visit to the screen. */
export function useMapContents(): { contents: MapContents; loading: MapLoading } {
  const { archive } = useAccount();
  const { pages, isComplete, hasFailed, refresh } = usePinIndex();
  const {
    data: features,
    isError,
    isFetching,
    refetch,
  } = useQuery({ ...archive.mapFeaturesQuery, select: listFeatures });

  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  function retry() {
    refresh();
    refetch();
  }

  return {
    contents: useMemo(() => ({ pages, features: features ?? [] }), [pages, features]),
    loading: {
      isComplete: isComplete && features !== undefined,
      hasFailed: hasFailed || (isError && !isFetching),
      retry,
    },
  };
}
