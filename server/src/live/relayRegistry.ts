import {
  CLOSE_CODE,
  hubToRelayMessageSchema,
  MAX_LIVE_STREAMS_PER_HUB,
  type StreamDescription,
} from '@lintel/domain';
import type { WebSocket } from 'ws';
import type { Context } from '../core/context';
import { MultiMap } from '../core/multiMap';
import { LiveRelay } from './liveRelay';
import { WaitList } from './waitList';

/** Covers a sub-stream's RTSP handshake and its first keyframe. */
const START_TIMEOUT_MS = 20_000;

export interface StreamReference {
  hubId: string;
  deviceId: string;
  streamId: string;
}

interface RelayConnection {
  relay?: LiveRelay;
}

/** The live streams that this server receives. A stream is found only under the hub that sent it. */
export class RelayRegistry {
  private readonly connections = new MultiMap<string, RelayConnection>();
  private readonly waiters = new WaitList();
  private readonly cacheUsage = { byteCount: 0 };

  constructor(private readonly context: Context) {}

  findRelay({
    hubId,
    deviceId,
    streamId,
  }: StreamReference): LiveRelay | undefined {
    return this.connections
      .get(hubId)
      .map(({ relay }) => relay)
      .find(
        relay =>
          relay?.description.streamId === streamId &&
          relay.description.deviceId === deviceId,
      );
  }

  waitForRelay(
    stream: StreamReference,
    timeoutMs: number,
  ): Promise<LiveRelay | undefined> {
    return this.waiters.waitFor(() => this.findRelay(stream), timeoutMs);
  }

  acceptSocket(socket: WebSocket, hubId: string): void {
    if (this.connections.get(hubId).length >= MAX_LIVE_STREAMS_PER_HUB) {
      socket.close(CLOSE_CODE.rateLimited);
      return;
    }

    const connection: RelayConnection = {};
    this.connections.add(hubId, connection);
    const startTimer = setTimeout(
      () => connection.relay ?? socket.terminate(),
      START_TIMEOUT_MS,
    );
    socket.on('close', () => {
      clearTimeout(startTimer);
      this.connections.delete(hubId, connection);
    });
    socket.on('message', (data: Buffer, isBinary) => {
      try {
        if (isBinary) {
          connection.relay?.receivePartBytes(data);
        } else {
          this.receiveText(socket, connection, data.toString());
        }
      } catch {
        socket.close(CLOSE_CODE.invalidMessage);
      }
    });
  }

  private receiveText(
    socket: WebSocket,
    connection: RelayConnection,
    text: string,
  ): void {
    const message = hubToRelayMessageSchema.parse(JSON.parse(text));
    if (message.type === 'start') {
      connection.relay ??= this.createRelay(socket, message);
      this.waiters.notify();
    } else {
      connection.relay?.receiveMessage(message);
    }
  }

  private createRelay(
    socket: WebSocket,
    description: StreamDescription,
  ): LiveRelay {
    return new LiveRelay(
      socket,
      description,
      this.cacheUsage,
      this.context.clock.now(),
    );
  }
}
