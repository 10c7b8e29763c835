export interface StoredSession {
  /** Stored with the token, so that the token is only ever sent to its issuer. */
  serverUrl: string;
  token: string;
}

/** Encrypted storage: the keychain on a phone. */
export interface SessionStore {
  loadSession(): Promise<StoredSession | null>;
  saveSession(session: StoredSession): Promise<void>;
  clearSession(): Promise<void>;
  /** Sessions that ended on this phone and that their server has yet to revoke. */
  loadPendingRevocations(): Promise<StoredSession[]>;
  savePendingRevocations(sessions: StoredSession[]): Promise<void>;
}

/** Unencrypted storage for preferences and the cached Dashboard. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
