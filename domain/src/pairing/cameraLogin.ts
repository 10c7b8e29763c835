import { z } from 'zod';

const ADDRESS_HINT =
  'Enter an address like 192.168.1.20 or rtsp://192.168.1.20/stream.';

// Parsed with patterns because Hermes's URL constructor accepts any string.
const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:\/\//i;
const ALLOWED_SCHEME_PATTERN = /^(rtsps?|https?):\/\//;
const ADDRESS_PATTERN =
  /^\w+:\/\/([a-z0-9]([\w.-]*[a-z0-9])?|\[[0-9a-f:]+\])(:\d{1,5})?([/?][!-~]*)?$/i;

function normalizeCameraAddress(text: string): string {
  const address = text.trim();
  return SCHEME_PATTERN.test(address)
    ? address
        .replace(SCHEME_PATTERN, scheme => scheme.toLowerCase())
        .replace(/^onvif:/, 'http:')
    : `http://${address}`;
}

/** An RTSP stream, or an ONVIF device service over HTTP. A bare host name means ONVIF. */
export const cameraAddressSchema = z
  .string(ADDRESS_HINT)
  .max(500, { error: 'That address is too long.', abort: true })
  .overwrite(normalizeCameraAddress)
  .regex(ALLOWED_SCHEME_PATTERN, {
    error: 'Lintel takes only rtsp://, rtsps:// and ONVIF addresses.',
    abort: true,
  })
  .refine(address => !address.includes('@'), {
    error:
      'Take the user name and password out of the address, and enter them below.',
    abort: true,
  })
  .regex(ADDRESS_PATTERN, ADDRESS_HINT);

export const cameraLoginSchema = z.object({
  address: cameraAddressSchema,
  username: z
    .string()
    .trim()
    .max(64, 'Keep the user name to 64 characters or fewer.')
    // Digest and WS-Security headers carry the user name without escaping.
    .regex(
      /^[\w .@+$!#%*=~-]*$/,
      'A camera user name has only letters, digits and simple punctuation.',
    ),
  password: z.string().max(64, 'Keep the password to 64 characters or fewer.'),
});
export type CameraLogin = z.infer<typeof cameraLoginSchema>;
