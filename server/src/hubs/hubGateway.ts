import {
  CLOSE_CODE,
  type HubToServerMessage,
  hubToServerMessageSchema,
  parseSocketMessage,
} from '@lintel/domain';
import pLimit, { type LimitFunction } from 'p-limit';
import type { WebSocket } from 'ws';
import { userChanged } from '../core/changes';
import type { Context } from '../core/context';
import { HubConnection } from './hubConnection';
import {
  findHubConfig,
  type HubConnectionKey,
  markHubConnected,
  markHubDisconnected,
} from './hubQueries';
import { publishHubDisconnects } from './serverRegistryService';

type ReportType = 'status' | 'event';
type ReportHandler<Type extends ReportType> = (
  connection: HubConnection,
  message: Extract<HubToServerMessage, { type: Type }>,
) => Promise<void>;

/** The hub sockets that this server holds. */
export class HubGateway {
  /** Caps connect and disconnect work at half the pool, so a mass reconnect leaves room for requests. */
  readonly limitConnectionWork;
  /** Keeps the pool's queue short, so that a burst of reports does not time out users' requests. */
  private readonly reportLimits: Record<ReportType, LimitFunction>;
  private readonly connections = new Map<string, HubConnection>();
  private readonly handlers = new Map<
    ReportType,
    (connection: HubConnection, message: never) => Promise<void>
  >();
  /** Disconnects that could not be stored because PostgreSQL was unreachable. */
  private readonly failedDisconnects: HubConnectionKey[] = [];
  private isClosed = false;

  constructor(private readonly context: Context) {
    const poolSize = context.config.DATABASE_POOL_SIZE;
    this.limitConnectionWork = pLimit(Math.floor(poolSize / 2));
    this.reportLimits = {
      status: pLimit(Math.ceil(poolSize / 2)),
      event: pLimit(poolSize),
    };
  }

  get connectionCount(): number {
    return this.connections.size;
  }

  findConnection(hubId: string): HubConnection | undefined {
    return this.connections.get(hubId);
  }

  handleMessage<Type extends ReportType>(
    type: Type,
    handler: ReportHandler<Type>,
  ): void {
    this.handlers.set(type, handler);
  }

  acceptSocket(socket: WebSocket, hubId: string): void {
    if (this.isClosed) {
      socket.terminate();
      return;
    }
    const connection = new HubConnection(hubId, socket, this.context.logger);
    this.connections.get(hubId)?.socket.close(CLOSE_CODE.replaced);
    this.connections.set(hubId, connection);
    socket.on('message', data =>
      this.receiveMessage(connection, data.toString()),
    );
    socket.on('close', () => this.removeConnection(connection));
    connection.stateQueue.enqueue(() =>
      this.limitConnectionWork(() => this.storeConnect(connection)),
    );
  }

  pushConfig(hubId: string): void {
    const connection = this.connections.get(hubId);
    connection?.stateQueue.enqueue(() => this.sendConfig(connection));
  }

  pushAllConfigs(): void {
    for (const connection of this.connections.values()) {
      connection.stateQueue.enqueue(() =>
        this.limitConnectionWork(() => this.sendConfig(connection)),
      );
    }
  }

  /** Resolves when the status reports that are queued now have all been started. */
  waitForStatusBacklog(): Promise<void> {
    return this.reportLimits.status(() => {});
  }

  async retryFailedDisconnects(): Promise<void> {
    await this.limitConnectionWork.map(this.failedDisconnects.splice(0), key =>
      this.storeDisconnect(key),
    );
  }

  disconnectAll(): void {
    this.connections.forEach(({ socket }) => socket.terminate());
  }

  /** Leaves the rows to `unregisterServer`, which updates them in one statement. */
  async close(): Promise<void> {
    this.isClosed = true;
    const queues = [...this.connections.values()].flatMap(
      ({ stateQueue, eventQueue }) => [stateQueue, eventQueue],
    );
    this.disconnectAll();
    await Promise.all(queues.map(queue => queue.waitUntilIdle()));
  }

  private receiveMessage(connection: HubConnection, text: string): void {
    connection.isAwaitingPong = false;
    const message = parseSocketMessage(hubToServerMessageSchema, text);
    if (!message) {
      connection.socket.close(CLOSE_CODE.invalidMessage);
    } else if (message.type === 'status' || message.type === 'event') {
      const queue =
        message.type === 'status'
          ? connection.stateQueue
          : connection.eventQueue;
      queue.enqueue(() =>
        this.reportLimits[message.type](() =>
          this.handlers.get(message.type)?.(connection, message as never),
        ),
      );
    } else {
      connection.receiveReply(message);
    }
  }

  private async storeConnect(connection: HubConnection): Promise<void> {
    const { db, bus, serverId } = this.context;
    // A socket that closed while it was queued must not take the row from its successor.
    if (connection.socket.readyState !== connection.socket.OPEN) {
      return;
    }
    const hub = await markHubConnected(db, connection, serverId);
    await this.sendConfig(connection);
    if (hub?.ownerId) {
      bus.publish(userChanged, { userId: hub.ownerId, topics: ['hubs'] });
    }
  }

  private async sendConfig(connection: HubConnection): Promise<void> {
    const { db, clock } = this.context;
    const config = await findHubConfig(db, connection.hubId);
    if (config) {
      connection.sendMessage({
        type: 'config',
        serverTime: clock.now().toISOString(),
        ...config,
      });
    } else {
      connection.socket.close(CLOSE_CODE.unauthenticated);
    }
  }

  private removeConnection(connection: HubConnection): void {
    connection.abortCommands();
    if (this.connections.get(connection.hubId) === connection) {
      this.connections.delete(connection.hubId);
    }
    connection.stateQueue.enqueue(() =>
      this.limitConnectionWork(() => this.storeDisconnect(connection)),
    );
  }

  private async storeDisconnect({
    hubId,
    connectionId,
  }: HubConnectionKey): Promise<void> {
    const { db, bus, clock } = this.context;
    if (this.isClosed) {
      return;
    }
    try {
      publishHubDisconnects(
        bus,
        await markHubDisconnected(db, { hubId, connectionId }, clock.now()),
      );
    } catch {
      this.failedDisconnects.push({ hubId, connectionId });
    }
  }
}
