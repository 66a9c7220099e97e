/** Small values by key. Android refuses a value over about 2 MB, so keep one item per key. */
export interface Storage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Stores every entry or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Holds the session token. On iOS it outlives the app's installation. Any call can reject. */
export interface Keychain {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}
