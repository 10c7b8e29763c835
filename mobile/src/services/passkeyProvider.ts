import type { PasskeyChallenge, PasskeyResponse } from '@lintel/domain';

type PasskeyOptions = PasskeyChallenge['options'];
export type PasskeyCredential = PasskeyResponse['credential'];

/** Both ceremonies resolve to null when the user cancels. */
export interface PasskeyProvider {
  isSupported(): boolean;
  createCredential(options: PasskeyOptions): Promise<PasskeyCredential | null>;
  getCredential(options: PasskeyOptions): Promise<PasskeyCredential | null>;
}
