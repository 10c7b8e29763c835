import {
  buildRoutePath,
  type Route,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
  routes,
  type Routes,
  type User,
} from '@lintel/domain';
import type { MailCatcher } from '../mail/mailCatcher';

export interface RawRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  binaryBody?: Uint8Array;
  headers?: Record<string, string>;
}

/** Calls the server's declared routes from Node, for seeds, tests and benchmarks. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly token?: string,
  ) {}

  /** Resolves for every status. */
  send(routeName: RouteName, request: RawRequest = {}): Promise<Response> {
    const route: Route = routes[routeName];
    return fetch(this.serverUrl + buildRoutePath(route, request), {
      method: route.method,
      headers: {
        'Content-Type': route.binaryBody ?? 'application/json',
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...request.headers,
      },
      body: request.binaryBody ?? JSON.stringify(request.body),
    });
  }

  /** Throws unless the call succeeds and the response matches the route's schema. */
  async call<Name extends RouteName>(
    routeName: Name,
    request?: RouteRequest<Routes[Name]> &
      Pick<RawRequest, 'binaryBody' | 'headers'>,
  ): Promise<RouteResponse<Routes[Name]>> {
    const route: Route = routes[routeName];
    const response = await this.send(routeName, request);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${routeName} answered ${response.status}: ${text}`);
    }
    return route.response?.parse(JSON.parse(text)) as RouteResponse<
      Routes[Name]
    >;
  }
}

export class UserClient extends ApiClient {
  constructor(
    serverUrl: string,
    override readonly token: string,
    readonly user: User,
  ) {
    super(serverUrl, token);
  }
}

/** Signs in as a user does: requests a code and reads it from the mail. */
export async function signInByMail(
  serverUrl: string,
  mail: MailCatcher,
  email: string,
  headers?: Record<string, string>,
): Promise<UserClient> {
  const client = new ApiClient(serverUrl);
  await client.call('requestSignInCode', { body: { email }, headers });
  const { token, user } = await client.call('verifySignInCode', {
    body: { email, code: mail.getSignInCode(email) },
    headers,
  });
  return new UserClient(serverUrl, token, user);
}
