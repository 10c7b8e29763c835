import { hash, randomUUID } from 'node:crypto';
import type { CameraContext } from './cameraContext';

const REALM = 'Simulated camera';
const NONCE = randomUUID();

/** RTSP servers commonly omit `qop`, and HTTP servers commonly require it. */
export const RTSP_CHALLENGE = `Digest realm="${REALM}", nonce="${NONCE}"`;
export const HTTP_CHALLENGE = `${RTSP_CHALLENGE}, qop="auth"`;

function hashFields(...fields: (string | undefined)[]): string {
  return hash('md5', fields.join(':'));
}

export function isDigestValid(
  { username, password }: CameraContext,
  method: string,
  authorization = '',
): boolean {
  const getField = (name: string): string | undefined =>
    new RegExp(`\\b${name}="?([^",]*)`).exec(authorization)?.[1];
  const qopFields = getField('qop')
    ? ['nc', 'cnonce', 'qop'].map(getField)
    : [];
  const expected = hashFields(
    hashFields(username, REALM, password),
    NONCE,
    ...qopFields,
    hashFields(method, getField('uri')),
  );
  return getField('response') === expected;
}
