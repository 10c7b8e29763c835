import { createHmac, createSecretKey, timingSafeEqual } from 'node:crypto';

/** `purpose` separates uses of the key: a value signed for one is invalid for all others. */
export interface Signer {
  computeMac(purpose: string, text: string): string;
  /** Returns a URL-safe token. Its claims are readable by the holder. */
  signClaims(purpose: string, claims: unknown, expiresAt: Date): string;
  /** Returns null when the token is forged or expired. */
  verifyClaims<Claims>(
    purpose: string,
    token: string,
    now: Date,
  ): Claims | null;
}

export function equalsInConstantTime(
  actual: string,
  expected: string,
): boolean {
  const [actualBytes, expectedBytes] = [
    Buffer.from(actual),
    Buffer.from(expected),
  ];
  return (
    actualBytes.length === expectedBytes.length &&
    timingSafeEqual(actualBytes, expectedBytes)
  );
}

export function createSigner(secret: string): Signer {
  const key = createSecretKey(secret, 'utf8');
  const computeMac = (purpose: string, text: string): string =>
    createHmac('sha256', key).update(`${purpose}\n${text}`).digest('base64url');

  return {
    computeMac,
    signClaims(purpose, claims, expiresAt) {
      const payload = Buffer.from(
        JSON.stringify([expiresAt.getTime(), claims]),
      ).toString('base64url');
      return `${payload}.${computeMac(purpose, payload)}`;
    },
    verifyClaims<Claims>(purpose: string, token: string, now: Date) {
      const [payload = ''] = token.split('.');
      if (
        !equalsInConstantTime(
          token,
          `${payload}.${computeMac(purpose, payload)}`,
        )
      ) {
        return null;
      }
      const [expiresAtMs, claims] = JSON.parse(
        Buffer.from(payload, 'base64url').toString(),
      ) as [number, Claims];
      return now.getTime() < expiresAtMs ? claims : null;
    },
  };
}
