import fc from 'fast-check';
import { expect, test } from 'vitest';
import { wrapFrame } from './frame';
import { decodeMessage, encodeMessage } from './message';

const messages = fc.record({
  token: fc.constantFrom('SIA-DCS', 'NULL', 'ACK', 'DUH'),
  sequenceNumber: fc.integer({ min: 0, max: 9999 }),
  routing: fc.stringMatching(/^(R[0-9A-F]{1,6})?L[0-9A-F]{1,6}$/),
  account: fc.stringMatching(/^[0-9A-F]{3,16}$/),
  data: fc.stringMatching(/^[#|/\w]{0,40}$/),
  timestamp: fc.nat().map(seconds => new Date(seconds * 1000)),
});

const keys = fc
  .constantFrom(16, 24, 32)
  .chain(length => fc.uint8Array({ minLength: length, maxLength: length }))
  .map(bytes => Buffer.from(bytes));

test('encodes a known frame', () => {
  const frame = encodeMessage({
    token: 'SIA-DCS',
    sequenceNumber: 1,
    routing: 'R0L0',
    account: '1234',
    data: '#1234|Nri1/PA001',
    timestamp: new Date('2027-01-07T18:58:11Z'),
  });
  expect(frame).toBe(
    '\n4983003C"SIA-DCS"0001R0L0#1234[#1234|Nri1/PA001]_18:58:11,01-07-2027\r',
  );
});

test('decodes what it encodes, plain and with each key length', () => {
  fc.assert(
    fc.property(
      messages,
      fc.option(keys, { nil: undefined }),
      (message, key) => {
        expect(decodeMessage(encodeMessage(message, key), key)).toEqual({
          ...message,
          encrypted: key !== undefined,
        });
      },
    ),
  );
});

test('refuses a frame in which any byte of the body has changed', () => {
  fc.assert(
    fc.property(
      messages,
      fc.nat(),
      fc.integer({ min: 1, max: 255 }),
      (message, offset, mask) => {
        const bytes = Buffer.from(encodeMessage(message), 'latin1');
        const body = bytes.subarray(9, -1);
        body[offset % body.length]! ^= mask;
        expect(() => decodeMessage(bytes.toString('latin1'))).toThrow(/frame/);
      },
    ),
  );
});

test('refuses a message that was encrypted with another key', () => {
  fc.assert(
    fc.property(messages, keys, keys, (message, key, otherKey) => {
      fc.pre(!key.equals(otherKey));
      expect(() =>
        decodeMessage(encodeMessage(message, key), otherKey),
      ).toThrow('does not decrypt');
    }),
  );
});

test('names the cause when a well-framed body is not a message', () => {
  fc.assert(
    fc.property(fc.string(), text => {
      expect(() => decodeMessage(wrapFrame(`x${text}`))).toThrow(
        'does not hold a SIA DC-09 message',
      );
    }),
  );
});

test.each(['R0L0A0', 'L0R0A0', 'R0L0#0'])(
  'reads the time from a NAK that is addressed as %s',
  address => {
    const frame = wrapFrame(`"NAK"0000${address}[]_23:59:58,12-31-2026`);
    expect(decodeMessage(frame)).toMatchObject({
      token: 'NAK',
      timestamp: new Date('2026-12-31T23:59:58Z'),
    });
  },
);

test('reads the first of two frames that arrive together', () => {
  const text =
    wrapFrame('"ACK"0001L0#1234[]') + wrapFrame('"ACK"0002L0#1234[]');
  expect(decodeMessage(text).sequenceNumber).toBe(1);
});

test('refuses a date that does not exist', () => {
  expect(() =>
    decodeMessage(wrapFrame('"NAK"0000R0L0A0[]_10:00:00,02-30-2027')),
  ).toThrow('is not a valid');
});
