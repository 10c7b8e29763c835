import { type IncomingMessage, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { ERROR_STATUS } from '@lintel/domain';
import { type WebSocket, WebSocketServer } from 'ws';
import { ApiError } from '../core/errors';
import type { Logger } from '../core/logger';

interface SocketEndpoint<Caller> {
  /** Matches this path and any path below it. */
  path: string;
  maxMessageBytes: number;
  /** Throw an ApiError to refuse the upgrade. */
  authorize(request: IncomingMessage): Promise<Caller>;
  accept(socket: WebSocket, caller: Caller): void;
}

type UpgradeHandler = (
  request: IncomingMessage,
  stream: Duplex,
  head: Buffer,
) => Promise<void>;

/** Protocol errors are followed by `close`, which is where connections clean up. */
function ignoreError(): void {}

function refuseUpgrade(stream: Duplex, status: number): void {
  stream.end(
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`,
    () => stream.destroy(),
  );
}

/** Routes HTTP upgrade requests to WebSocket endpoints. */
export class SocketRouter {
  private readonly endpoints: {
    path: string;
    server: WebSocketServer;
    upgrade: UpgradeHandler;
  }[] = [];

  constructor(private readonly logger: Logger) {}

  addEndpoint<Caller>(endpoint: SocketEndpoint<Caller>): void {
    const server = new WebSocketServer({
      noServer: true,
      maxPayload: endpoint.maxMessageBytes,
    });
    const upgrade: UpgradeHandler = async (request, stream, head) => {
      const caller = await endpoint.authorize(request);
      server.handleUpgrade(request, stream, head, socket => {
        socket.on('error', ignoreError);
        endpoint.accept(socket, caller);
      });
    };
    this.endpoints.push({ path: endpoint.path, server, upgrade });
  }

  handleUpgrade(request: IncomingMessage, stream: Duplex, head: Buffer): void {
    stream.on('error', ignoreError);
    const [requestPath] = (request.url ?? '').split('?');
    const endpoint = this.endpoints.find(({ path }) =>
      `${requestPath}/`.startsWith(`${path}/`),
    );
    if (!endpoint) {
      refuseUpgrade(stream, ERROR_STATUS.notFound);
      return;
    }
    endpoint.upgrade(request, stream, head).catch((err: unknown) => {
      if (!(err instanceof ApiError)) {
        this.logger.error(
          { err, path: endpoint.path },
          'WebSocket upgrade failed',
        );
      }
      refuseUpgrade(
        stream,
        ERROR_STATUS[err instanceof ApiError ? err.reason : 'unavailable'],
      );
    });
  }

  /** Resolves after every socket has emitted `close`. */
  async close(): Promise<void> {
    for (const { server } of this.endpoints) {
      server.clients.forEach(socket => socket.terminate());
      await new Promise(resolve => server.close(resolve));
    }
  }
}
