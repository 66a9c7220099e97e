import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, type PropsWithChildren } from 'react';
import type { SignedIn } from '../services/account/sessionKeeper';
import { useSessionKeeper } from './SessionContext';
import { useProvided } from './useProvided';

const AccountContext = createContext<SignedIn | null>(null);

export function AccountProvider({ session, children }: PropsWithChildren<{ session: SignedIn }>) {
  const keeper = useSessionKeeper();
  const { account } = session;

  // Verifying and becoming a curator happen outside the app. With no signal, the saved user stands.
  useEffect(() => {
    const reloadUser = () => keeper.reloadUser(account).catch(() => {});
    reloadUser();
    return account.connection.onChance(reloadUser);
  }, [keeper, account]);

  return (
    <AccountContext value={session}>
      <QueryClientProvider client={account.archive.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export const useSignedIn = () => useProvided(AccountContext);

export const useAccount = () => useSignedIn().account;

export const useUser = () => useSignedIn().user;
