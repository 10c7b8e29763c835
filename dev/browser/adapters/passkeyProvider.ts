import type {
  PasskeyCredential,
  PasskeyProvider,
} from '../../../mobile/src/services';

async function resolveCeremony(
  ceremony: Promise<Credential | null>,
): Promise<PasskeyCredential | null> {
  try {
    const credential = (await ceremony) as PublicKeyCredential;
    return { ...credential.toJSON() };
  } catch (error) {
    // WebAuthn reports a cancelled prompt as NotAllowedError.
    if (error instanceof DOMException && error.name === 'NotAllowedError') {
      return null;
    }
    throw error;
  }
}

export const passkeyProvider: PasskeyProvider = {
  isSupported: () => 'PublicKeyCredential' in window,
  createCredential: options =>
    resolveCeremony(
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(
          options as unknown as PublicKeyCredentialCreationOptionsJSON,
        ),
      }),
    ),
  getCredential: options =>
    resolveCeremony(
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options),
      }),
    ),
};
