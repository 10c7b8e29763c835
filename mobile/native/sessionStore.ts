import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SessionStore } from '../src/services';

const service = 'app.lintel.session.v1';

export const keychainSessionStore: SessionStore = {
  async loadSession() {
    const credentials = await getGenericPassword({ service });
    return credentials
      ? { serverUrl: credentials.username, token: credentials.password }
      : null;
  },
  async saveSession({ serverUrl, token }) {
    const result = await setGenericPassword(serverUrl, token, {
      service,
      // Readable while the phone is locked, as push needs, and excluded from transfers to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the item "${service}".`);
    }
  },
  async clearSession() {
    await resetGenericPassword({ service });
  },
};
