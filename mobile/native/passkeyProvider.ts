import { Platform } from 'react-native';
import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyCreateResult,
  type PasskeyError,
  type PasskeyGetRequest,
  type PasskeyGetResult,
} from 'react-native-passkey';
import type { PasskeyCredential, PasskeyProvider } from '../src/services';
import { UserFacingError } from '../src/utils/errors';

const FAILURE_MESSAGES: Record<string, string> = {
  NoCredentials:
    'This phone has no passkey for this server. Use an email code.',
  CredentialAlreadyExists: 'This phone already has a passkey for your account.',
  NoCreateOption:
    'Set up a screen lock and a password manager on this phone, then try again.',
};
const DEFAULT_FAILURE_MESSAGE =
  'This phone could not use a passkey with this server. Email codes still work.';

async function completeCeremony(
  ceremony: Promise<PasskeyCreateResult | PasskeyGetResult>,
): Promise<PasskeyCredential | null> {
  try {
    const result = await ceremony;
    // WebAuthn requires these three fields; the library's results may omit them.
    return {
      rawId: result.id,
      type: 'public-key',
      clientExtensionResults: {},
      ...result,
    };
  } catch (rejection) {
    // The library rejects with plain objects.
    const { error: errorCode } = rejection as PasskeyError;
    if (errorCode === 'UserCancelled') {
      return null;
    }
    throw new UserFacingError(
      FAILURE_MESSAGES[errorCode] ?? DEFAULT_FAILURE_MESSAGE,
    );
  }
}

export function createPasskeyProvider(
  passkeyDomain: string | null,
): PasskeyProvider {
  return {
    // iOS allows passkeys only for a domain in the app's entitlements.
    isSupported: () =>
      Passkey.isSupported() &&
      (Platform.OS !== 'ios' || passkeyDomain !== null),
    createCredential: options =>
      completeCeremony(
        Passkey.create(options as unknown as PasskeyCreateRequest),
      ),
    getCredential: options =>
      completeCeremony(Passkey.get(options as unknown as PasskeyGetRequest)),
  };
}
