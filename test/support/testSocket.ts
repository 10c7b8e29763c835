import { EventEmitter, once } from 'node:events';
import {
  APP_SOCKET_PATH,
  type AppToServerMessage,
  type ServerToAppMessage,
  serverToAppMessageSchema,
} from '@lintel/domain';
import { WebSocket } from 'ws';
import type { z } from 'zod';

const MESSAGE_TIMEOUT_MS = 15_000;

/** A WebSocket client that validates and records what it receives. */
export class TestSocket<Incoming extends { type: string }, Outgoing> {
  readonly messages: Incoming[] = [];
  /** Resolves to the close code. */
  readonly closed: Promise<number>;
  private readonly emitter = new EventEmitter();

  constructor(
    readonly socket: WebSocket,
    schema: z.ZodType<Incoming>,
  ) {
    this.closed = new Promise(resolve => socket.on('close', resolve));
    socket.on('error', () => {});
    socket.on('message', data => {
      const message = schema.parse(JSON.parse(data.toString()));
      this.messages.push(message);
      this.emitter.emit('message', message);
    });
  }

  onMessage(listener: (message: Incoming) => void) {
    this.emitter.on('message', listener);
  }

  send(message: Outgoing) {
    this.socket.send(JSON.stringify(message));
  }

  listMessages<Type extends Incoming['type']>(type: Type) {
    return this.messages.filter(
      (message): message is Extract<Incoming, { type: Type }> =>
        message.type === type,
    );
  }

  /** Also matches messages that arrived before the call. */
  async waitForMessage<Type extends Incoming['type']>(
    type: Type,
    matches: (message: Extract<Incoming, { type: Type }>) => boolean = () =>
      true,
  ) {
    const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
    for (;;) {
      const message = this.listMessages(type).find(matches);
      if (message) {
        return message;
      }
      await once(this.emitter, 'message', { signal }).catch(() => {
        throw new Error(
          `No matching "${type}" message within ${MESSAGE_TIMEOUT_MS} ms`,
        );
      });
    }
  }

  async close() {
    this.socket.close();
    await this.closed;
  }
}

export type TestAppSocket = TestSocket<ServerToAppMessage, AppToServerMessage>;

/** Not yet authenticated. */
export async function openAppSocket(serverUrl: string): Promise<TestAppSocket> {
  const app: TestAppSocket = new TestSocket(
    new WebSocket(serverUrl + APP_SOCKET_PATH),
    serverToAppMessageSchema,
  );
  await once(app.socket, 'open');
  return app;
}

export async function connectApp({
  serverUrl,
  token,
}: {
  serverUrl: string;
  token: string;
}) {
  const app = await openAppSocket(serverUrl);
  app.send({ type: 'authenticate', token });
  await app.waitForMessage('ready');
  return app;
}
