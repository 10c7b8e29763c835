import {
  type AppToServerMessage,
  appToServerMessageSchema,
  changeTopicSchema,
  CLOSE_CODE,
  parseSocketMessage,
  SECOND_MS,
} from '@lintel/domain';
import type { WebSocket } from 'ws';
import { findUserCaller } from '../access/accessQueries';
import type { Context } from '../core/context';
import { MultiMap } from '../core/multiMap';
import { hashToken } from '../core/tokens';
import { SocketQueue } from '../http/socketQueue';
import { AppConnection } from './appConnection';
import { touchSession } from './appQueries';

const AUTHENTICATION_TIMEOUT_MS = 10 * SECOND_MS;

type MessageType = AppToServerMessage['type'];
type MessageHandler<Type extends MessageType> = (
  connection: AppConnection,
  message: Extract<AppToServerMessage, { type: Type }>,
) => Promise<void>;

/** The app sockets that this server holds. */
export class AppGateway {
  private readonly connections = new Set<AppConnection>();
  private readonly connectionsByUser = new MultiMap<string, AppConnection>();
  private readonly connectionsByLocation = new MultiMap<
    string,
    AppConnection
  >();
  private readonly handlers = new Map<
    MessageType,
    (connection: AppConnection, message: never) => Promise<void>
  >();

  constructor(private readonly context: Context) {}

  get connectionCount(): number {
    return this.connections.size;
  }

  listConnections(): AppConnection[] {
    return [...this.connections];
  }

  listUserConnections(userId: string): AppConnection[] {
    return this.connectionsByUser.get(userId);
  }

  listLocationConnections(locationId: string): AppConnection[] {
    return this.connectionsByLocation.get(locationId);
  }

  handleMessage<Type extends MessageType>(
    type: Type,
    handler: MessageHandler<Type>,
  ): void {
    this.handlers.set(type, handler);
  }

  acceptSocket(socket: WebSocket): void {
    const queue = new SocketQueue(socket, this.context.logger);
    const timer = setTimeout(
      () => socket.terminate(),
      AUTHENTICATION_TIMEOUT_MS,
    );
    let connection: AppConnection | null = null;

    socket.on('message', data =>
      queue.enqueue(async () => {
        const message = parseSocketMessage(
          appToServerMessageSchema,
          data.toString(),
        );
        if (message && connection) {
          await this.dispatchMessage(connection, message);
        } else if (
          message?.type === 'authenticate' &&
          socket.readyState === socket.OPEN
        ) {
          connection = await this.authenticate(socket, queue, message);
          clearTimeout(timer);
        } else {
          socket.close(CLOSE_CODE.invalidMessage);
        }
      }),
    );
    socket.on('close', () => clearTimeout(timer));
  }

  grantLocation(userId: string, locationId: string): void {
    for (const connection of this.listUserConnections(userId)) {
      this.subscribeToLocation(connection, locationId);
      connection.sendChange(changeTopicSchema.options);
    }
  }

  revokeLocation(userId: string, locationId: string): void {
    for (const connection of this.listUserConnections(userId)) {
      // Queued, so that it follows an authentication that read the membership just before.
      connection.queue.enqueue(() => {
        connection.locationIds.delete(locationId);
        this.connectionsByLocation.delete(locationId, connection);
        connection.sendChange(changeTopicSchema.options);
      });
    }
  }

  /** Without `sessionId`, closes the sockets of all the user's sessions. */
  revokeSessions(userId: string, sessionId?: string): void {
    for (const { caller, socket } of this.listUserConnections(userId)) {
      if (!sessionId || caller.sessionId === sessionId) {
        socket.close(CLOSE_CODE.unauthenticated);
      }
    }
  }

  sendHeartbeats(): void {
    this.connections.forEach(connection => connection.sendHeartbeatIfDue());
  }

  private async dispatchMessage(
    connection: AppConnection,
    message: AppToServerMessage,
  ): Promise<void> {
    await this.handlers.get(message.type)?.(connection, message as never);
  }

  private async authenticate(
    socket: WebSocket,
    queue: SocketQueue,
    { token, lowPower }: { token: string; lowPower?: boolean },
  ): Promise<AppConnection | null> {
    const { db, clock } = this.context;
    const caller = await findUserCaller(db, hashToken(token));
    if (!caller || socket.readyState !== socket.OPEN) {
      socket.close(CLOSE_CODE.unauthenticated);
      return null;
    }
    // Registered before the session is read again, so that no revocation falls in between.
    const connection = new AppConnection(caller, socket, queue, lowPower);
    this.connections.add(connection);
    this.connectionsByUser.add(caller.userId, connection);
    socket.on('pong', () => (connection.isAwaitingPong = false));
    socket.on('close', () =>
      queue.enqueue(() => this.removeConnection(connection)),
    );

    const session = await touchSession(db, caller.sessionId, clock.now());
    if (!session) {
      socket.close(CLOSE_CODE.unauthenticated);
      return null;
    }
    session.locationIds.forEach(locationId =>
      this.subscribeToLocation(connection, locationId),
    );
    connection.sendMessage({ type: 'ready' });
    return connection;
  }

  private subscribeToLocation(
    connection: AppConnection,
    locationId: string,
  ): void {
    connection.locationIds.add(locationId);
    this.connectionsByLocation.add(locationId, connection);
  }

  private async removeConnection(connection: AppConnection): Promise<void> {
    this.connections.delete(connection);
    this.connectionsByUser.delete(connection.caller.userId, connection);
    connection.locationIds.forEach(locationId =>
      this.connectionsByLocation.delete(locationId, connection),
    );
    if (connection.isForeground) {
      await this.dispatchMessage(connection, {
        type: 'presence',
        foreground: false,
        watchedLocationIds: [],
      });
    }
  }
}
