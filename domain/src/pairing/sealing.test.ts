import { hkdfSync } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { generatePairingCode } from './pairingCode';
import { deriveClaimToken, derivePairingKey } from './pairingKeys';
import {
  generateHubKeyPair,
  sealCameraLogin,
  sealedMessageSchema,
  sealWifiCredentials,
  unsealCameraLogin,
  unsealWifiCredentials,
} from './sealing';

const WIFI = { ssid: ' Café 📶', password: ' p@ss word ' };
const LOGIN = {
  address: 'rtsp://camera.test/main',
  username: 'admin',
  password: 'a@b@',
};
const code = generatePairingCode();
const keyPair = generateHubKeyPair();

function flipBit(sealed, byteIndex) {
  const bytes = Buffer.from(sealed, 'base64');
  bytes[byteIndex % bytes.length] ^= 1;
  return bytes.toString('base64');
}

describe('the claim token', () => {
  it('keeps its derivation, on which registered hubs depend', () => {
    const expected = hkdfSync(
      'sha256',
      code,
      '',
      'lintel/pairing/v1/claim',
      32,
    );

    expect(deriveClaimToken(code)).toBe(Buffer.from(expected).toString('hex'));
  });

  it('differs from the key that seals the Wi-Fi details', () => {
    const sealingKey = Buffer.from(derivePairingKey(code, 'wifi')).toString(
      'hex',
    );

    expect(deriveClaimToken(code)).not.toBe(sealingKey);
  });
});

describe('sealed Wi-Fi details', () => {
  it('open unchanged with the same code', () => {
    expect(
      unsealWifiCredentials(code, sealWifiCredentials(code, WIFI)),
    ).toEqual(WIFI);
  });

  it('do not open with another code', () => {
    const sealed = sealWifiCredentials(generatePairingCode(), WIFI);

    expect(() => unsealWifiCredentials(code, sealed)).toThrow();
  });
});

describe('a sealed camera login', () => {
  it('carries any password unchanged', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 32 }), password => {
        const sealed = sealCameraLogin(keyPair.publicKey, {
          ...LOGIN,
          password,
        });

        expect(unsealCameraLogin(keyPair, sealed).password).toBe(password);
      }),
      { numRuns: 20 },
    );
  });

  it('fits the request at the longest field lengths', () => {
    const sealed = sealCameraLogin(keyPair.publicKey, {
      address: '"'.repeat(500),
      username: 'a'.repeat(64),
      password: '€'.repeat(64),
    });

    expect(sealedMessageSchema.parse(sealed)).toBe(sealed);
  });

  it("does not open with another hub's key", () => {
    const sealed = sealCameraLogin(keyPair.publicKey, LOGIN);

    expect(() => unsealCameraLogin(generateHubKeyPair(), sealed)).toThrow();
  });

  it('does not open after any byte changes', () => {
    const sealed = sealCameraLogin(keyPair.publicKey, LOGIN);

    fc.assert(
      fc.property(fc.nat(), byteIndex => {
        expect(() =>
          unsealCameraLogin(keyPair, flipBit(sealed, byteIndex)),
        ).toThrow();
      }),
      { numRuns: 20 },
    );
  });
});
