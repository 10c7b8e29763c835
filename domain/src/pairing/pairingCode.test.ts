import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  formatPairingCode,
  formatPairingQrText,
  generatePairingCode,
  pairingCodeSchema,
} from './pairingCode';

const CODE = '000G40R40M30E209185GR38E1YZ0';

describe('pairingCodeSchema', () => {
  it('accepts a generated code', () => {
    const code = generatePairingCode();

    expect(pairingCodeSchema.parse(code)).toBe(code);
  });

  it.each([
    ['the QR text', formatPairingQrText(CODE)],
    ['dashes', formatPairingCode(CODE)],
    ['lower case', CODE.toLowerCase()],
    [
      'spaces and a line end',
      ` ${formatPairingCode(CODE).replaceAll('-', ' ')}\r\n`,
    ],
    ['en dashes', formatPairingCode(CODE).replaceAll('-', '–')],
    ['O for 0 and l for 1', CODE.replaceAll('0', 'O').replaceAll('1', 'l')],
  ])('reads %s', (_description, text) => {
    expect(pairingCodeSchema.parse(text)).toBe(CODE);
  });

  it('names a wrong length', () => {
    expect(() => pairingCodeSchema.parse(CODE.slice(1))).toThrow(/28 letters/);
  });

  it('names a typing error', () => {
    expect(() => pairingCodeSchema.parse(`Z${CODE.slice(1)}`)).toThrow(/typo/);
  });

  it('refuses arbitrary text without throwing', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'binary', maxLength: 40 }),
        text => !pairingCodeSchema.safeParse(text).success,
      ),
    );
  });
});
