import { useSyncExternalStore } from 'react';

const STORAGE_KEY = 'lintel.staffToken.v1';

export function getSessionToken(): string | null {
  return localStorage.getItem(STORAGE_KEY);
}

export function setSessionToken(token: string | null): void {
  if (token) {
    localStorage.setItem(STORAGE_KEY, token);
  } else {
    localStorage.removeItem(STORAGE_KEY);
  }
  // The browser sends this event only to other tabs.
  dispatchEvent(new StorageEvent('storage', { key: STORAGE_KEY }));
}

function subscribeToStorage(onChange: () => void): () => void {
  addEventListener('storage', onChange);
  return () => removeEventListener('storage', onChange);
}

/** Undefined until the page has hydrated. */
export function useSessionToken(): string | null | undefined {
  return useSyncExternalStore(
    subscribeToStorage,
    getSessionToken,
    () => undefined,
  );
}
