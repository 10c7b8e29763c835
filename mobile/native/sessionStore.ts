import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SessionStore } from '../src/services';

const SESSION_SERVICE = 'app.lintel.session.v1';
const REVOCATIONS_SERVICE = 'app.lintel.pendingRevocations.v1';

async function saveItem(
  service: string,
  username: string,
  password: string,
): Promise<void> {
  const result = await setGenericPassword(username, password, {
    service,
    // Readable while the phone is locked, as push needs, and excluded from transfers to another phone.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`The keychain did not store the item "${service}".`);
  }
}

export const keychainSessionStore: SessionStore = {
  async loadSession() {
    const item = await getGenericPassword({ service: SESSION_SERVICE });
    return item ? { serverUrl: item.username, token: item.password } : null;
  },
  saveSession: ({ serverUrl, token }) =>
    saveItem(SESSION_SERVICE, serverUrl, token),
  async clearSession() {
    await resetGenericPassword({ service: SESSION_SERVICE });
  },
  async loadPendingRevocations() {
    const item = await getGenericPassword({ service: REVOCATIONS_SERVICE });
    return item ? JSON.parse(item.password) : [];
  },
  savePendingRevocations: sessions =>
    saveItem(REVOCATIONS_SERVICE, 'sessions', JSON.stringify(sessions)),
};
