import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

/** Connections share the bandwidth in slices of this duration, or of one packet if that takes longer. */
const SLICE_MS = 10;
const PACKET_BYTES = 1460;
/** Lets a sender run slightly ahead, so that late timers do not lower the rate. */
const TIMER_SLACK_MS = 10;

interface LinkShape {
  roundTripMs: number;
  /** From the side that connects. */
  uploadBitsPerSec: number;
  downloadBitsPerSec: number;
}

interface ShapedLink {
  url: string;
  /** Changes apply to open connections too. */
  shape: LinkShape;
  /** While disconnected, the link drops every connection. */
  setConnected(isConnected: boolean): void;
  close(): Promise<void>;
}

type Direction = 'uploadBitsPerSec' | 'downloadBitsPerSec';

/** A TCP proxy on loopback with a delay and a bandwidth limit. It models neither loss nor slow start. */
export async function startShapedLink(
  targetPort: number,
  initialShape: Partial<LinkShape> = {},
): Promise<ShapedLink> {
  const shape: LinkShape = {
    roundTripMs: 0,
    uploadBitsPerSec: Infinity,
    downloadBitsPerSec: Infinity,
    ...initialShape,
  };
  const busyUntilMs = { uploadBitsPerSec: 0, downloadBitsPerSec: 0 };
  const sockets = new Set<Socket>();
  let isConnected = true;

  async function forwardBytes(
    source: Socket,
    target: Socket,
    direction: Direction,
  ): Promise<void> {
    let delivery: Promise<unknown> = Promise.resolve();
    for await (const chunk of source) {
      const sliceBytes = Math.max(
        PACKET_BYTES,
        Math.round((shape[direction] * SLICE_MS) / 8000),
      );
      for (let offset = 0; offset < chunk.length; offset += sliceBytes) {
        const slice = chunk.subarray(offset, offset + sliceBytes);
        const nowMs = performance.now();
        const sentMs =
          Math.max(busyUntilMs[direction], nowMs) +
          (slice.length * 8000) / shape[direction];
        busyUntilMs[direction] = sentMs;
        const arrival = delay(sentMs - nowMs + shape.roundTripMs / 2);
        delivery = Promise.all([delivery, arrival]).then(() =>
          target.write(slice),
        );
        if (sentMs - nowMs > TIMER_SLACK_MS) {
          await delay(sentMs - nowMs - TIMER_SLACK_MS);
        }
      }
    }
    await delivery;
    target.end();
  }

  const server = createServer({ noDelay: true }, async client => {
    const upstream = connect({
      port: targetPort,
      host: '127.0.0.1',
      noDelay: true,
    });
    const destroyBoth = (): void =>
      [client, upstream].forEach(socket => socket.destroy());
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on('error', destroyBoth).on('close', () => sockets.delete(socket));
    }
    if (!isConnected) {
      destroyBoth();
    }
    await delay(shape.roundTripMs); // The TCP handshake.
    forwardBytes(client, upstream, 'uploadBitsPerSec').catch(destroyBoth);
    forwardBytes(upstream, client, 'downloadBitsPerSec').catch(destroyBoth);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setConnected(value: boolean): void {
    isConnected = value;
    if (!isConnected) {
      sockets.forEach(socket => socket.destroy());
    }
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    shape,
    setConnected,
    async close() {
      setConnected(false);
      await once(server.close(), 'close');
    },
  };
}
