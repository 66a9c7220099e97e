import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import { createSessionKeeper, type SessionKeeper } from '../services/account/sessionKeeper';
import { useDevice } from './DeviceContext';
import { useProvided } from './useProvided';

const SessionContext = createContext<SessionKeeper | null>(null);

export function SessionProvider({ children }: PropsWithChildren) {
  const device = useDevice();
  const [keeper] = useState(() => createSessionKeeper(device));

  useEffect(() => {
    keeper.restore();
    return keeper.close;
  }, [keeper]);

  return <SessionContext value={keeper}>{children}</SessionContext>;
}

export const useSessionKeeper = () => useProvided(SessionContext);

export const useSessionState = () => useStore(useSessionKeeper().state);
