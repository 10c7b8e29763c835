import { on, once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const LOOPBACK_HOST = '127.0.0.1';
const READ_BUFFER_BYTES = 512 * 1024;

interface LoopbackPipe {
  writer: Socket;
  /** Each chunk is overwritten when the next one is requested. */
  chunks: AsyncIterable<Buffer>;
}

function connectReader(port: number): Socket {
  const buffer = Buffer.alloc(READ_BUFFER_BYTES);
  const reader: Socket = connect({
    host: LOOPBACK_HOST,
    port,
    onread: {
      buffer,
      callback(byteCount) {
        reader.emit('chunk', buffer.subarray(0, byteCount));
        // Pauses the socket until the chunk has been consumed.
        return false;
      },
    },
  });
  return reader;
}

async function* readChunks(
  reader: Socket,
  chunkEvents: AsyncIterable<Buffer[]>,
): AsyncGenerator<Buffer> {
  try {
    for await (const [chunk] of chunkEvents) {
      yield chunk!;
      reader.resume();
    }
  } finally {
    reader.destroy();
  }
}

/**
 * A pipe for a child process's raw video. The stream of an ordinary pipe allocates a buffer for
 * every read, which causes a full garbage collection every few frames. Node can read into one
 * buffer (`onread`) only on a socket that it connects itself.
 */
export async function openLoopbackPipe(): Promise<LoopbackPipe> {
  const server = createServer({ noDelay: true, pauseOnConnect: true });
  server.maxConnections = 1;
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  try {
    const reader = connectReader((server.address() as AddressInfo).port);
    const chunkEvents = on(reader, 'chunk', { close: ['close'] });
    const [[writer]] = await Promise.all([
      once(server, 'connection') as Promise<[Socket]>,
      once(reader, 'connect'),
    ]);
    if (
      writer.remoteAddress !== reader.localAddress ||
      writer.remotePort !== reader.localPort
    ) {
      writer.destroy();
      reader.destroy();
      throw new Error('Another process connected to the loopback pipe.');
    }
    return { writer, chunks: readChunks(reader, chunkEvents) };
  } finally {
    server.close();
  }
}
