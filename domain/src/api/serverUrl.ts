import { z } from 'zod';

// Parsed with a pattern because Hermes's URL constructor accepts any string.
const SERVER_URL_PATTERN =
  /^(https?):\/\/([a-z0-9](?:[a-z0-9.-]*[a-z0-9])?|\[[0-9a-f:]+\])(?::\d{1,5})?$/;
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

function normalizeServerUrl(text: string): string {
  const address = text.trim().toLowerCase().replace(/\/+$/, '');
  return address.includes('://') ? address : `https://${address}`;
}

function isEncryptedOrLoopback(url: string): boolean {
  const [, scheme, host = ''] = SERVER_URL_PATTERN.exec(url) ?? [];
  return scheme === 'https' || LOOPBACK_HOST_PATTERN.test(host);
}

/** A server's origin without a trailing slash. A bare host name gets `https://`. */
export const serverUrlSchema = z
  .string('Enter an address like lintel.example.com.')
  .max(300, { error: 'That address is too long.', abort: true })
  .overwrite(normalizeServerUrl)
  .regex(SERVER_URL_PATTERN, {
    error: 'Enter an address like lintel.example.com, with no path.',
    abort: true,
  })
  .refine(
    isEncryptedOrLoopback,
    'Use https://. Plain http:// works only for localhost.',
  );
