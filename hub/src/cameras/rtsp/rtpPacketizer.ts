import { randomInt } from 'node:crypto';
import { INTERLEAVED_HEADER_BYTES, INTERLEAVED_MARKER } from './rtspMessage';

export const RTP_HEADER_BYTES = 12;
const RTP_VERSION_2 = 0x80;
const MARKER_BIT = 0x80;

/** Returns one RTP packet (RFC 3550), framed for an RTSP connection. */
export type RtpPacketizer = (
  payload: Uint8Array,
  timestamp: number,
  marker: boolean,
) => Buffer;

export function createRtpPacketizer(
  channel: number,
  payloadType: number,
): RtpPacketizer {
  const ssrc = randomInt(2 ** 32);
  let packetCount = 0;
  return (payload, timestamp, marker) => {
    const framing = Buffer.alloc(INTERLEAVED_HEADER_BYTES);
    framing.writeUInt8(INTERLEAVED_MARKER, 0);
    framing.writeUInt8(channel & 0xff, 1);
    framing.writeUInt16BE(RTP_HEADER_BYTES + payload.length, 2);
    const header = Buffer.alloc(RTP_HEADER_BYTES);
    header.writeUInt8(RTP_VERSION_2, 0);
    header.writeUInt8((marker ? MARKER_BIT : 0) | (payloadType & 0x7f), 1);
    header.writeUInt16BE(packetCount++ % 2 ** 16, 2);
    header.writeUInt32BE(timestamp % 2 ** 32, 4);
    header.writeUInt32BE(ssrc, 8);
    return Buffer.concat([framing, header, payload]);
  };
}
