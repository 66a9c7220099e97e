import { useState } from 'react';
import { useSignedIn } from '../../contexts/AccountContext';
import { useSessionKeeper } from '../../contexts/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useCooldown } from './useCooldown';

export function useVerification() {
  const keeper = useSessionKeeper();
  const { account, isNew } = useSignedIn();
  const cooldown = useCooldown(isNew);
  const [outcome, setOutcome] = useState<'notYet' | 'resent' | null>(null);

  const check = useAction(async () => {
    setOutcome(null);
    const user = await keeper.reloadUser(account);
    setOutcome(user.emailVerified ? null : 'notYet');
  });

  const resend = useAction(async () => {
    setOutcome(null);
    await account.api.send('POST', 'auth/resend-verification');
    cooldown.restart();
    setOutcome('resent');
  });

  return { outcome, check, resend, cooldown };
}
