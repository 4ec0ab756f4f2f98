/** Text values by key. A value must stay under 2 MB, and a call under 500 keys. */
export interface KeyValueStore {
  /** Resolves with null for each key that has no value. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

export interface Storage {
  /** Opens the store called `name`. Stores with different names share nothing. */
  openStore(name: string): KeyValueStore;
}

/** Holds the session token. A locked keychain rejects, which does not mean "signed out". */
export interface Keychain {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}
