import {
  buildRoutePath,
  type ErrorResponse,
  errorResponseSchema,
  type Route,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
  routes,
  type Routes,
  SECOND_MS,
} from '@lintel/domain';
import { getSessionToken, setSessionToken } from './sessionToken';

export const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

/** An answer of the server, as opposed to a failure to reach it. */
export class ApiError extends Error {
  constructor(readonly details: ErrorResponse['error']) {
    super(details.message);
  }
}

export function hasErrorReason(
  error: unknown,
  reason: ApiError['details']['reason'],
): boolean {
  return error instanceof ApiError && error.details.reason === reason;
}

function throwConnectionError(): never {
  throw new Error(
    'The server did not answer. Check the connection and try again.',
  );
}

export async function callApi<Name extends RouteName>(
  routeName: Name,
  request: RouteRequest<Routes[Name]>,
  signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS),
): Promise<RouteResponse<Routes[Name]>> {
  const route: Route = routes[routeName];
  const token = getSessionToken();
  const response = await fetch(buildRoutePath(route, request), {
    method: route.method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: 'body' in request ? JSON.stringify(request.body) : undefined,
    signal,
  }).catch(throwConnectionError);

  if (response.ok) {
    return (route.response &&
      (await response.json().catch(throwConnectionError))) as RouteResponse<
      Routes[Name]
    >;
  }
  if (response.status === 401 && token === getSessionToken()) {
    setSessionToken(null);
  }
  // A proxy's error page is not in the API's format.
  const body = errorResponseSchema.safeParse(
    await response.json().catch(() => null),
  ).data;
  if (!body) {
    throwConnectionError();
  }
  throw new ApiError(body.error);
}
