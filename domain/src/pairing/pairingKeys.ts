import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base32crockford, hex } from '@scure/base';
import { z } from 'zod';
import type { WifiCredentials } from './wifiCredentials';

/** 32 bytes as lowercase hexadecimal: a key, a token or a digest. */
export const hexKeySchema = z.string().regex(/^[0-9a-f]{64}$/);

type KeyPurpose = 'claim' | 'hotspot' | 'public-key' | 'wifi';

/** HKDF makes the keys independent: one of them reveals neither the code nor another key. */
export function derivePairingKey(
  pairingCode: string,
  purpose: KeyPurpose,
): Uint8Array {
  const info = utf8ToBytes(`lintel/pairing/v1/${purpose}`);
  return hkdf(sha256, utf8ToBytes(pairingCode), undefined, info, 32);
}

export function deriveClaimToken(pairingCode: string): string {
  return hex.encode(derivePairingKey(pairingCode, 'claim'));
}

export function deriveHotspotCredentials(pairingCode: string): WifiCredentials {
  const text = base32crockford.encode(derivePairingKey(pairingCode, 'hotspot'));
  return {
    ssid: `Lintel-${text.slice(0, 4)}`,
    password: text.slice(4, 14).toLowerCase(),
  };
}

/** Lets a phone that knows the code detect a server that substitutes the hub's public key. */
export function computePublicKeyMac(
  pairingCode: string,
  publicKey: string,
): string {
  const key = derivePairingKey(pairingCode, 'public-key');
  return hex.encode(hmac(sha256, key, hex.decode(publicKey)));
}
