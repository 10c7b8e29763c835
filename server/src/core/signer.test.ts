import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createSigner } from './signer';

const signer = createSigner('k'.repeat(32));
const NOW = new Date(1000);
const EXPIRY = new Date(2000);
const token = signer.signClaims('purpose', { id: 'abc' }, EXPIRY);

it('returns the signed claims', () => {
  expect(signer.verifyClaims('purpose', token, NOW)).toEqual({ id: 'abc' });
});

it('refuses a token at its expiry', () => {
  expect(signer.verifyClaims('purpose', token, EXPIRY)).toBeNull();
});

it('refuses a token that was signed for another purpose', () => {
  expect(signer.verifyClaims('other', token, NOW)).toBeNull();
});

it('refuses a token with any character replaced', () => {
  fc.assert(
    fc.property(
      fc.nat(token.length - 1),
      fc.string({ unit: 'binary', maxLength: 2 }),
      (index, replacement) => {
        const altered =
          token.slice(0, index) + replacement + token.slice(index + 1);
        fc.pre(altered !== token);
        return signer.verifyClaims('purpose', altered, NOW) === null;
      },
    ),
  );
});
