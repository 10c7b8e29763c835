import { parseSocketMessage } from '@lintel/domain';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { KeyValueStorage } from '../../src/services';

const STORAGE_KEY = 'pushRegistration';
const TOKEN_BYTES = 24;
const MAX_DISPLAYED_ID_COUNT = 200;

const storedRegistrationSchema = z.object({
  version: z.literal(1),
  token: z.string(),
  displayedIds: z.array(z.string()),
});

/** Survives restarts, since the server resends a push whose acknowledgement was lost. */
export interface PushRegistration {
  token: string;
  wasDisplayed(messageId: string): boolean;
  markDisplayed(messageId: string): Promise<void>;
}

/** Creates the registration when `storage` holds none. */
export async function loadPushRegistration(
  storage: KeyValueStorage,
): Promise<PushRegistration> {
  const storedText = (await storage.getItem(STORAGE_KEY)) ?? '';
  const stored = parseSocketMessage(storedRegistrationSchema, storedText);
  const token = stored?.token ?? bytesToHex(randomBytes(TOKEN_BYTES));
  let displayedIds = stored?.displayedIds ?? [];

  function saveRegistration(): Promise<void> {
    return storage.setItem(
      STORAGE_KEY,
      JSON.stringify({ version: 1, token, displayedIds }),
    );
  }

  if (!stored) {
    await saveRegistration();
  }
  return {
    token,
    wasDisplayed: messageId => displayedIds.includes(messageId),
    markDisplayed(messageId) {
      displayedIds = [...displayedIds, messageId].slice(
        -MAX_DISPLAYED_ID_COUNT,
      );
      return saveRegistration();
    },
  };
}

export function deletePushRegistration(
  storage: KeyValueStorage,
): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
