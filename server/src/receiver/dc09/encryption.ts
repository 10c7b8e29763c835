import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const BLOCK_BYTES = 16;
// SIA DC-09 fixes the IV. The random padding in front varies the ciphertext instead.
const ZERO_IV = Buffer.alloc(BLOCK_BYTES);

/** Padding has no `|`, `[` or `]`. Some receivers omit the `|` that ends it when no data follows. */
const PADDING_PATTERN = /^[^|[\]]*\|?/;

function getAlgorithm(key: Buffer): string {
  return `aes-${key.length * 8}-cbc`;
}

export function encryptContent(content: string, key: Buffer): string {
  const paddingLength = BLOCK_BYTES - ((content.length + 1) % BLOCK_BYTES);
  const padding = randomBytes(BLOCK_BYTES)
    .toString('base64')
    .slice(0, paddingLength);
  const cipher = createCipheriv(getAlgorithm(key), key, ZERO_IV).setAutoPadding(
    false,
  );
  const hex =
    cipher.update(`${padding}|${content}`, 'latin1', 'hex') +
    cipher.final('hex');
  return hex.toUpperCase();
}

export function decryptContent(hex: string, key: Buffer): string {
  if (!/^([0-9A-F]{32})+$/i.test(hex)) {
    throw new Error(
      'The encrypted content is not whole AES blocks in hexadecimal.',
    );
  }
  const decipher = createDecipheriv(
    getAlgorithm(key),
    key,
    ZERO_IV,
  ).setAutoPadding(false);
  const padded =
    decipher.update(hex, 'hex', 'latin1') + decipher.final('latin1');
  return padded.replace(PADDING_PATTERN, '');
}
