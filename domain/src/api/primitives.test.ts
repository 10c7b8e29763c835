import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTextSchema, emailSchema, normalizeText } from './primitives';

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

it('removes a direction override, which would reverse the text after a name', () => {
  expect(normalizeText('Ana\u202e')).toBe('Ana');
});

it('keeps the joiners of emoji and of Persian words', () => {
  const text = '👩\u200d🚒 می\u200cروم';
  expect(normalizeText(text)).toBe(text);
});

it.each(['\u200b', '\u200d \u200c', '\u3164'])(
  'refuses the invisible name %j',
  name => {
    expect(
      createTextSchema('a name', 40).safeParse(name).error?.issues,
    ).toMatchObject([{ message: 'Enter a name.' }]);
  },
);

it('accepts an email address that was pasted with invisible marks', () => {
  expect(emailSchema.parse('\u202aAna@example.com\u202c\u200b ')).toBe(
    'ana@example.com',
  );
});
