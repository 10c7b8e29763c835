import type {
  KeyValueStorage,
  SessionStore,
} from '../../../mobile/src/services';

const SESSION_KEY = 'session';
const REVOCATIONS_KEY = 'pendingRevocations';

export const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const sessionStore: SessionStore = {
  loadSession: async () =>
    JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null'),
  saveSession: session => storage.setItem(SESSION_KEY, JSON.stringify(session)),
  clearSession: () => storage.removeItem(SESSION_KEY),
  loadPendingRevocations: async () =>
    JSON.parse(localStorage.getItem(REVOCATIONS_KEY) ?? '[]'),
  savePendingRevocations: sessions =>
    storage.setItem(REVOCATIONS_KEY, JSON.stringify(sessions)),
};
