import { limits } from '@lagan/domain/limits';
import { useEffect, useState } from 'react';

export function useCooldown(startsNow: boolean) {
  const [secondsLeft, setSecondsLeft] = useState(startsNow ? limits.resendCooldownSeconds : 0);
  const isCooling = secondsLeft > 0;

  // Timers pause while the user is in their mail app, so this reads the clock and counts no ticks.
  useEffect(() => {
    if (!isCooling) {
      return;
    }
    const endsAt = Date.now() + limits.resendCooldownSeconds * 1000;
    const timer = setInterval(() => setSecondsLeft(Math.ceil((endsAt - Date.now()) / 1000)), 250);
    return () => clearInterval(timer);
  }, [isCooling]);

  return { isCooling, secondsLeft, restart: () => setSecondsLeft(limits.resendCooldownSeconds) };
}
