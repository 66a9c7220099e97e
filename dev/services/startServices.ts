import { concurrently } from 'concurrently';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Service } from './services';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export interface RunningServices {
  /** Resolves once all have ended: true after Ctrl-C, false if one ended for another reason. */
  endedCleanly: Promise<boolean>;
  stop(): Promise<void>;
}

async function untilReady({ name, readyUrl }: Service, giveUp: AbortSignal): Promise<void> {
  while (!giveUp.aborted) {
    const response = await fetch(readyUrl, { signal: giveUp }).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Stopped waiting for ${name}: ${giveUp.reason}.`);
}

/** Resolves once every service answers. When one of them ends, the others are stopped. */
export async function startServices(services: Service[]): Promise<RunningServices> {
  const { commands, result } = concurrently(services, {
    killOthersOn: ['success', 'failure'],
    raw: true,
  });
  const endedCleanly = result.then(
    () => true,
    () => false,
  );

  async function stop() {
    commands.forEach(command => command.kill());
    await endedCleanly;
  }

  const giveUp = new AbortController();
  const deadline = setTimeout(() => giveUp.abort('it took too long'), START_TIMEOUT_MS);
  void endedCleanly.then(() => giveUp.abort('one of the services ended'));
  try {
    await Promise.all(services.map(service => untilReady(service, giveUp.signal)));
    return { endedCleanly, stop };
  } catch (error) {
    await stop();
    throw error;
  } finally {
    clearTimeout(deadline);
  }
}
