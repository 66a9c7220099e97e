import type { User } from '@lagan/domain/accounts';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSignedIn } from '../../contexts/AccountContext';
import { useSessionKeeper } from '../../contexts/SessionContext';

/** Reloads at each visit, so that someone who has just been made a curator finds the editor. */
export function useFreshUser(): User {
  const keeper = useSessionKeeper();
  const { account, user } = useSignedIn();

  useFocusEffect(
    useCallback(() => {
      keeper.reloadUser(account).catch(() => {});
    }, [keeper, account]),
  );

  return user;
}
