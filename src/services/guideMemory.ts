import type { Storage } from '../device/storage';

const SEEN_KEY = 'guideSeen';

// While storage fails, the guide shows before each sign-in. That costs one tap on Skip.
export async function hasSeenGuide(storage: Storage): Promise<boolean> {
  const stored = await storage.getMany([SEEN_KEY]).catch(() => null);
  return Boolean(stored?.[SEEN_KEY]);
}

export function markGuideSeen(storage: Storage): Promise<void> {
  return storage.setMany({ [SEEN_KEY]: 'true' }).catch(() => {});
}
