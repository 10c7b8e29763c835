import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, randomBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';
import { z } from 'zod';

const SECRET_BYTES = 16;
const CODE_LENGTH = 28;
const QR_PREFIX = 'LINTEL:';

/** Appends a checksum byte, so that a typing error is told apart from an offline hub. */
function encodePairingCode(secret: Uint8Array): string {
  return base32crockford.encode(
    concatBytes(secret, sha256(secret).subarray(0, 1)),
  );
}

function hasValidChecksum(code: string): boolean {
  try {
    const secret = base32crockford.decode(code).subarray(0, SECRET_BYTES);
    return encodePairingCode(secret) === code;
  } catch {
    return false;
  }
}

/** Crockford's alphabet reads O as 0, and I and L as 1. */
function normalizePairingCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(QR_PREFIX, '')
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Accepts a typed code or the text of a QR code, and outputs the canonical code. */
export const pairingCodeSchema = z
  .string('Enter the code that the hub shows.')
  .overwrite(normalizePairingCode)
  .length(CODE_LENGTH, {
    error: `The code has ${CODE_LENGTH} letters and digits.`,
    abort: true,
  })
  .refine(hasValidChecksum, 'That code has a typo. Check each character.');

export function generatePairingCode(): string {
  return encodePairingCode(randomBytes(SECRET_BYTES));
}

export function formatPairingCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$&-');
}

export function formatPairingQrText(code: string): string {
  return `${QR_PREFIX}${code}`;
}
