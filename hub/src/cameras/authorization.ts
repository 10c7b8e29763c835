import { hash, randomBytes } from 'node:crypto';
import type { Credentials } from './credentials';

const HASH_ALGORITHMS = new Map([
  ['SHA-256', 'sha256'],
  ['MD5', 'md5'],
]);

interface AuthorizationRequest {
  method: string;
  uri: string;
  /** How many requests have used the challenge's nonce, including this one. */
  nonceCount?: number;
  clientNonce?: string;
}

type DigestChallenge = Partial<Record<string, string>>;

function parseDigestChallenge(challenge: string): DigestChallenge {
  const parameters = challenge.matchAll(/\b(\w+)=(?:"([^"]*)"|([^\s,]*))/g);
  return Object.fromEntries(
    [...parameters].map(([, name = '', quoted, token]) => [
      name.toLowerCase(),
      quoted ?? token,
    ]),
  );
}

function buildDigestAuthorization(
  { realm, nonce, opaque, qop, algorithm }: DigestChallenge,
  hashAlgorithm: string,
  { username, password }: Credentials,
  request: AuthorizationRequest,
): string {
  const { method, uri, nonceCount = 1 } = request;
  const cnonce = request.clientNonce ?? randomBytes(8).toString('hex');
  const nc = nonceCount.toString(16).padStart(8, '0');
  const hashFields = (...fields: (string | undefined)[]): string =>
    hash(hashAlgorithm, fields.join(':'));
  const response = hashFields(
    hashFields(username, realm, password),
    nonce,
    ...(qop ? [nc, cnonce, 'auth'] : []),
    hashFields(method, uri),
  );
  return [
    `Digest username="${username}", realm="${realm}", nonce="${nonce}"`,
    `uri="${uri}", response="${response}"`,
    algorithm && `algorithm=${algorithm}`,
    opaque !== undefined && `opaque="${opaque}"`,
    qop && `qop=auth, nc=${nc}, cnonce="${cnonce}"`,
  ]
    .filter(Boolean)
    .join(', ');
}

/**
 * Answers the strongest of the WWW-Authenticate `challenges` of an RTSP or HTTP
 * response (RFC 7616, RFC 7617). Returns undefined when it supports none.
 */
export function buildAuthorization(
  challenges: string[],
  credentials: Credentials,
  request: AuthorizationRequest,
): string | undefined {
  const digestChallenges = challenges
    .filter(challenge => /^digest /i.test(challenge))
    .map(parseDigestChallenge);
  for (const [name, hashAlgorithm] of HASH_ALGORITHMS) {
    const challenge = digestChallenges.find(
      ({ algorithm = 'MD5' }) => algorithm.toUpperCase() === name,
    );
    if (challenge) {
      return buildDigestAuthorization(
        challenge,
        hashAlgorithm,
        credentials,
        request,
      );
    }
  }
  const { username, password } = credentials;
  return challenges.some(challenge => /^basic/i.test(challenge))
    ? `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`
    : undefined;
}
