import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

const MAX_SSID_BYTES = 32;
// eslint-disable-next-line no-control-regex -- The pattern exists to reject control characters.
const PRINTABLE_PATTERN = /^[^\u0000-\u001f\u007f]*$/;
/** Empty for an open network, a WPA passphrase, or a raw pre-shared key. */
const PASSWORD_PATTERN = /^(|.{8,63}|[0-9a-f]{64})$/i;

/** Neither field is trimmed, because spaces are significant in both. */
export const wifiCredentialsSchema = z.object({
  ssid: z
    .string()
    .min(1, 'Enter the name of your Wi-Fi network.')
    .regex(PRINTABLE_PATTERN, 'Enter the name on one line.')
    .refine(
      ssid => utf8ToBytes(ssid).length <= MAX_SSID_BYTES,
      'That name is too long for a Wi-Fi network.',
    ),
  password: z
    .string()
    .regex(PRINTABLE_PATTERN, 'Enter the password on one line.')
    .regex(PASSWORD_PATTERN, 'A Wi-Fi password has 8 to 63 characters.'),
});
export type WifiCredentials = z.infer<typeof wifiCredentialsSchema>;
