import fc from 'fast-check';
import { expect, it } from 'vitest';
import { normalizeText } from './primitives';

const anyText = fc.string({ unit: 'binary' });

it('composes accents and collapses whitespace', () => {
  expect(normalizeText(' Cafe\u0301 \r\n\u00a0Street\u0000')).toBe(
    'Café Street',
  );
});

it('leaves normalized text unchanged', () => {
  fc.assert(
    fc.property(
      anyText,
      text => normalizeText(normalizeText(text)) === normalizeText(text),
    ),
  );
});
