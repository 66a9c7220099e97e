import type { CounterStore } from '@lagan/server/throttle/CounterStore';

export function createMemoryCounterStore(): CounterStore {
  let counters = new Map<string, { count: number; expiresAt: Date }>();

  function findRunning(key: string, now: Date) {
    const counter = counters.get(key);
    return counter && counter.count > 0 && counter.expiresAt > now ? counter : undefined;
  }

  return {
    read: async (key, now) => findRunning(key, now)?.count ?? 0,

    async increment(key, { maximum, now, expiresAt }) {
      const counter = findRunning(key, now) ?? { count: 0, expiresAt };
      if (counter.count >= maximum) {
        return false;
      }
      counters.set(key, { ...counter, count: counter.count + 1 });
      return true;
    },

    async decrement(key) {
      const counter = counters.get(key);
      if (counter && counter.count > 0) {
        counter.count -= 1;
      }
    },

    async delete(key) {
      counters.delete(key);
    },

    async deleteExpired(now) {
      counters = new Map([...counters].filter(([, counter]) => counter.expiresAt > now));
    },
  };
}
