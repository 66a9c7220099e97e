import { createStore } from 'zustand/vanilla';
import type { Connection } from '../connection';
import { withoutOverlap } from '../withoutOverlap';
import type { CaseBook } from './caseBook';

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 120_000;

/** Syncs at once, after each edit and at each fresh chance, and backs off while that fails. */
export function startSyncing(book: CaseBook, connection: Connection) {
  const state = createStore<{ error: unknown }>(() => ({ error: null }));
  const now = withoutOverlap(attempt);
  let isStopped = false;
  let retryDelay = FIRST_RETRY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function attempt(): Promise<void> {
    clearTimeout(retryTimer);
    if (isStopped) {
      return;
    }
    try {
      await book.sync();
      retryDelay = FIRST_RETRY_MS;
      state.setState({ error: null });
    } catch (error) {
      state.setState({ error });
      // With no signal, the reconnect is the next chance.
      if (!isStopped && connection.state.getState().isOnline) {
        retryTimer = setTimeout(now, retryDelay);
        retryDelay = Math.min(retryDelay * 2, LONGEST_RETRY_MS);
      }
    }
  }

  const stopOnChance = connection.onChance(now);
  const stopOnEdit = book.state.subscribe((current, before) => {
    if (before.isLoaded && current.outbox.length > before.outbox.length) {
      now();
    }
  });
  now();

  return {
    state,
    now,
    onSuccess: (listener: () => void) =>
      state.subscribe(({ error }) => {
        if (error === null) {
          listener();
        }
      }),
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      stopOnChance();
      stopOnEdit();
    },
  };
}
