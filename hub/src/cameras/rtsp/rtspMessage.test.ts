import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createRtpPacketizer } from './rtpPacketizer';
import { formatRtspMessage, RtspParser } from './rtspMessage';

describe('RtspParser', () => {
  it('finds a message between packets wherever the bytes are split', () => {
    fc.assert(
      fc.property(
        fc.uint8Array(),
        fc.string({ unit: 'binary' }),
        fc.nat(),
        (payload, body, offset) => {
          const packet = createRtpPacketizer(2, 0)(payload, 0, false);
          const message = Buffer.from(
            formatRtspMessage('RTSP/1.0 200 OK', { CSeq: 7 }, body),
          );
          const bytes = Buffer.concat([packet, message, packet]);
          const splitIndex = offset % bytes.length;
          const parser = new RtspParser();

          const items = [
            ...parser.parseChunk(bytes.subarray(0, splitIndex)),
            ...parser.parseChunk(bytes.subarray(splitIndex)),
          ];

          expect(items).toMatchObject([
            { channel: 2 },
            { body },
            { channel: 2 },
          ]);
        },
      ),
    );
  });

  it('keeps repeated headers in any letter case', () => {
    const text =
      'RTSP/1.0 401 Unauthorized\r\nWWW-Authenticate: a\r\nwww-authenticate:b\r\n\r\n';

    const [message] = new RtspParser().parseChunk(Buffer.from(text));

    expect(message.headers.get('www-authenticate')).toEqual(['a', 'b']);
  });

  it('refuses a message that never ends', () => {
    expect(() =>
      new RtspParser().parseChunk(Buffer.alloc(200_000, 'a')),
    ).toThrow(/exceeds/);
  });
});
