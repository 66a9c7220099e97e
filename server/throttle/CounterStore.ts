interface Bounds {
  maximum: number;
  now: Date;
  /** When the count ends, should this be its first. */
  expiresAt: Date;
}

/** Counts that expire, or go sooner with the account that they name. Each method is atomic. */
export interface CounterStore {
  read(key: string, now: Date): Promise<number>;
  /** Answers false, and changes nothing, when the count is at its maximum. */
  increment(key: string, bounds: Bounds, userId?: string): Promise<boolean>;
  decrement(key: string): Promise<void>;
  delete(key: string): Promise<void>;
  deleteExpired(now: Date): Promise<void>;
}
