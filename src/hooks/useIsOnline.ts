import { useStore } from 'zustand';
import { useAccount } from '../contexts/AccountContext';

export function useIsOnline(): boolean {
  return useStore(useAccount().connection.state).isOnline;
}
