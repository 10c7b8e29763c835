import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import {
  formatRtspMessage,
  INTERLEAVED_MARKER,
  RtspParser,
} from '../../hub/src/cameras/rtsp/rtspMessage';

const VIDEO_CHANNEL = 0;
const RTP_TIMESTAMP_OFFSET = 4;

/** Sits in front of a simulated camera's RTSP port and corrupts its stream as real cameras do. */
export async function startRtpFaultProxy(streamUrl: string) {
  const faults = { timeOffsetSec: 0, dropsAudio: false };
  const url = new URL(streamUrl);
  const cameraPort = Number(url.port);

  async function* applyFaults(chunks: AsyncIterable<Buffer>) {
    const parser = new RtspParser();
    for await (const chunk of chunks) {
      for (const item of parser.parseChunk(chunk)) {
        if (!('packet' in item)) {
          item.headers.delete('content-length');
          const headers = [...item.headers].map(([name, [value]]) => [
            name,
            value,
          ]);
          yield formatRtspMessage(
            item.startLine,
            Object.fromEntries(headers),
            item.body,
          );
        } else if (item.channel === VIDEO_CHANNEL || !faults.dropsAudio) {
          const { channel, packet } = item;
          const offset =
            faults.timeOffsetSec * (channel === VIDEO_CHANNEL ? 90_000 : 8000);
          packet.writeUInt32BE(
            (packet.readUInt32BE(RTP_TIMESTAMP_OFFSET) + offset) >>> 0,
            RTP_TIMESTAMP_OFFSET,
          );
          yield Buffer.concat([
            Buffer.of(
              INTERLEAVED_MARKER,
              channel,
              packet.length >> 8,
              packet.length,
            ),
            packet,
          ]);
        }
      }
    }
  }

  const server = createServer(client => {
    pipeline(
      client,
      connect(cameraPort, '127.0.0.1'),
      applyFaults,
      client,
      () => undefined,
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.port = String((server.address() as AddressInfo).port);
  return { url: url.href, faults, close: () => void server.close() };
}
