import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64, hex, utf8 } from '@scure/base';
import { z } from 'zod';
import { type CameraLogin, cameraLoginSchema } from './cameraLogin';
import { derivePairingKey } from './pairingKeys';
import { type WifiCredentials, wifiCredentialsSchema } from './wifiCredentials';

const PUBLIC_KEY_BYTES = 32;

export const sealedMessageSchema = z.base64().max(2048);

function encryptJson(key: Uint8Array, value: unknown): Uint8Array {
  const cipher = managedNonce(xchacha20poly1305)(key);
  return cipher.encrypt(utf8ToBytes(JSON.stringify(value)));
}

function decryptJson(key: Uint8Array, ciphertext: Uint8Array): unknown {
  const cipher = managedNonce(xchacha20poly1305)(key);
  return JSON.parse(utf8.encode(cipher.decrypt(ciphertext)));
}

export function sealWifiCredentials(
  pairingCode: string,
  credentials: WifiCredentials,
): string {
  const key = derivePairingKey(pairingCode, 'wifi');
  return base64.encode(encryptJson(key, credentials));
}

/** Throws when `sealed` was modified or sealed with another code. */
export function unsealWifiCredentials(
  pairingCode: string,
  sealed: string,
): WifiCredentials {
  const key = derivePairingKey(pairingCode, 'wifi');
  return wifiCredentialsSchema.parse(decryptJson(key, base64.decode(sealed)));
}

export interface HubKeyPair {
  secretKey: string;
  publicKey: string;
}

export function generateHubKeyPair(): HubKeyPair {
  const { secretKey, publicKey } = x25519.keygen();
  return { secretKey: hex.encode(secretKey), publicKey: hex.encode(publicKey) };
}

function deriveLoginKey(
  sharedSecret: Uint8Array,
  ephemeralPublicKey: Uint8Array,
  hubPublicKey: string,
): Uint8Array {
  const salt = concatBytes(ephemeralPublicKey, hex.decode(hubPublicKey));
  const info = utf8ToBytes('lintel/camera-login/v1');
  return hkdf(sha256, sharedSecret, salt, info, 32);
}

/** The address is sealed too, so that the server cannot redirect the password to another host. */
export function sealCameraLogin(
  hubPublicKey: string,
  login: CameraLogin,
): string {
  const { secretKey, publicKey } = x25519.keygen();
  const sharedSecret = x25519.getSharedSecret(
    secretKey,
    hex.decode(hubPublicKey),
  );
  const key = deriveLoginKey(sharedSecret, publicKey, hubPublicKey);
  return base64.encode(concatBytes(publicKey, encryptJson(key, login)));
}

/** Throws when `sealed` was modified or sealed to another hub. */
export function unsealCameraLogin(
  keyPair: HubKeyPair,
  sealed: string,
): CameraLogin {
  const bytes = base64.decode(sealed);
  const ephemeralPublicKey = bytes.subarray(0, PUBLIC_KEY_BYTES);
  const sharedSecret = x25519.getSharedSecret(
    hex.decode(keyPair.secretKey),
    ephemeralPublicKey,
  );
  const key = deriveLoginKey(
    sharedSecret,
    ephemeralPublicKey,
    keyPair.publicKey,
  );
  return cameraLoginSchema.parse(
    decryptJson(key, bytes.subarray(PUBLIC_KEY_BYTES)),
  );
}
