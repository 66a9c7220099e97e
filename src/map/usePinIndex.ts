import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../contexts/AccountContext';

/** The map index, refreshed at each visit to the screen and each chance to reach the server. */
export function usePinIndex() {
  const { pins, connection } = useAccount();

  useFocusEffect(
    useCallback(() => {
      pins.refresh();
      return connection.onChance(pins.refresh);
    }, [pins, connection]),
  );

  return { ...useStore(pins.store), refresh: pins.refresh };
}
