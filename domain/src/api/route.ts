import type { z } from 'zod';

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/**
 * The server's router enforces the access level before it calls a handler.
 * For `member` and `owner` it resolves the location from the first id among the
 * path parameters, or from `body.locationId` when the path has none.
 * For `signedUrl` the handler verifies a signature in the path.
 */
export type AccessLevel =
  | 'public'
  | 'signedUrl'
  | 'user'
  | 'member'
  | 'owner'
  | 'hub'
  | 'agent'
  | 'operator';

export interface Route {
  method: HttpMethod;
  /** OpenAPI style: `/locations/{locationId}`. */
  path: string;
  summary: string;
  access: AccessLevel;
  /** Answers 403 `entitlement` unless the location's owner is entitled. */
  requiresPlan?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Content type of a request body that is not JSON. */
  binaryBody?: string;
  response?: z.ZodType;
  /** Content type of a response that the handler writes itself. */
  binaryResponse?: string;
  /** Defaults to 200, or 204 when the route has no response. */
  status?: number;
}

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a client sends. */
export type RouteRequest<R extends Route> = {
  [Part in RequestPart & keyof R]: z.input<R[Part]>;
};

/** What a handler receives after validation. */
export type ParsedRouteRequest<R extends Route> = {
  [Part in RequestPart & keyof R]: z.output<R[Part]>;
};

export type RouteResponse<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']>
  : void;

interface UrlParts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
}

/** Returns the path and query string of a request. Undefined query values are omitted. */
export function buildRoutePath(
  route: Route,
  { params = {}, query = {} }: UrlParts = {},
): string {
  const path = route.path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const queryString = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return queryString ? `${path}?${queryString}` : path;
}
