import {
  APP_SOCKET_PATH,
  type ChangeTopic,
  type Route,
  type RouteName,
  routes,
} from '@lintel/domain';
import { type BackendState, INITIAL_STATE, SESSION } from '../fixtures';
import { accountHandlers } from './accountHandlers';
import { caseHandlers } from './caseHandlers';
import { eventHandlers } from './eventHandlers';
import { type BackendCall, createHttpAdapter } from './httpAdapter';
import { locationHandlers } from './locationHandlers';
import { MemorySocket } from './memorySocket';
import {
  BackendError,
  type FailureReason,
  type RequestOf,
  type RouteHandler,
  type RouteHandlers,
} from './routeHandler';
import { routineHandlers } from './routineHandlers';

/** Serves the app's routes and sockets from a mutable copy of the fixtures. */
export class MemoryBackend {
  readonly state: BackendState = JSON.parse(JSON.stringify(INITIAL_STATE));
  readonly adapter = createHttpAdapter(call => this.handleCall(call));
  private readonly calls: BackendCall[] = [];
  private readonly sockets: MemorySocket[] = [];
  private failures: {
    matchesCall(call: BackendCall): boolean;
    error: BackendError;
  }[] = [];
  private readonly handlers: RouteHandlers = {
    ...accountHandlers,
    ...caseHandlers,
    ...eventHandlers,
    ...locationHandlers,
    ...routineHandlers,
  };

  overrideRoute<Name extends RouteName>(
    routeName: Name,
    handler: RouteHandler<Name>,
  ): void {
    Object.assign(this.handlers, { [routeName]: handler });
  }

  /** Oldest first, including the calls that failed. */
  getCalls<Name extends RouteName>(routeName: Name) {
    const calls = this.calls.filter(call => call.routeName === routeName);
    return calls as (BackendCall & RequestOf<Name>)[];
  }

  failRoute(
    routeName: RouteName,
    ...errorArguments: ConstructorParameters<typeof BackendError>
  ): void {
    this.failures.push({
      matchesCall: call => call.routeName === routeName,
      error: new BackendError(...errorArguments),
    });
  }

  failLocation(
    locationId: string,
    reason: FailureReason = 'unreachable',
  ): void {
    this.failures.push({
      matchesCall: call => this.findLocation(call)?.id === locationId,
      error: new BackendError(reason),
    });
  }

  failAllRoutes(reason: FailureReason = 'unreachable'): void {
    this.failures.push({
      matchesCall: () => true,
      error: new BackendError(reason),
    });
  }

  clearFailures(): void {
    this.failures = [];
  }

  acceptSocket(url: string): MemorySocket {
    const socket = new MemorySocket(url);
    this.sockets.push(socket);
    return socket;
  }

  /** The most recent socket whose URL contains `path`. */
  findSocket(path = APP_SOCKET_PATH): MemorySocket | undefined {
    return this.sockets.findLast(socket => socket.url.includes(path));
  }

  async emitChanged(...topics: ChangeTopic[]): Promise<void> {
    await this.findSocket()!.emitMessage({ type: 'changed', topics });
  }

  private findLocation({ params = {}, body = {} }: BackendCall) {
    const { devices, events, locations } = this.state;
    const locationId =
      params.locationId ??
      devices.find(({ id }) => id === params.deviceId)?.locationId ??
      events.find(({ id }) => id === params.eventId)?.locationId ??
      body.locationId;
    return locations.find(({ id }) => id === locationId);
  }

  private checkAccess(call: BackendCall): void {
    const route: Route = routes[call.routeName];
    const location = this.findLocation(call);
    if (route.access !== 'public' && call.token !== SESSION.token) {
      throw new BackendError('unauthenticated', 'Sign in again.');
    }
    if (route.access === 'owner' && location?.role === 'member') {
      throw new BackendError('role', 'Only an owner can do this.');
    }
    if (route.requiresPlan && location?.entitled === false) {
      throw new BackendError('entitlement', 'This needs a plan.');
    }
  }

  private handleCall(call: BackendCall): unknown {
    this.calls.push(call);
    const failure = this.failures.find(({ matchesCall }) => matchesCall(call));
    if (failure) {
      throw failure.error;
    }
    this.checkAccess(call);
    const handler = this.handlers[call.routeName];
    if (!handler) {
      throw new Error(`No handler for ${call.routeName}: use overrideRoute`);
    }
    return handler(call as never, this.state);
  }
}
