import querystring from 'node:querystring';
import {
  ERROR_STATUS,
  type Route,
  type RouteName,
  routes,
} from '@lintel/domain';
import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { BackendError } from './routeHandler';

export interface BackendCall {
  routeName: RouteName;
  serverUrl?: string;
  token?: string;
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
}

function parseCall(config: InternalAxiosRequestConfig): BackendCall {
  const [path = '', queryString = ''] = String(config.url).split('?');
  for (const [routeName, route] of Object.entries<Route>(routes)) {
    const pattern = route.path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
    const match = new RegExp(`^${pattern}$`).exec(path);
    if (match && route.method === config.method?.toUpperCase()) {
      return {
        routeName,
        serverUrl: config.baseURL,
        token: config.headers.Authorization?.toString().replace('Bearer ', ''),
        params: route.params?.parse({ ...match.groups }),
        query: route.query?.parse({ ...querystring.parse(queryString) }),
        body: route.body?.parse(JSON.parse(config.data)),
      } as BackendCall;
    }
  }
  throw new Error(`No route matches ${config.method} ${config.url}`);
}

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
): AxiosResponse {
  const data = JSON.stringify(body);
  return { config, status, statusText: '', headers: {}, data };
}

function convertToAxiosError(
  { reason, message, field }: BackendError,
  config: InternalAxiosRequestConfig,
): AxiosError {
  if (reason === 'timeout') {
    return new AxiosError(message, AxiosError.ETIMEDOUT, config);
  }
  if (reason === 'unreachable') {
    return new AxiosError(message, AxiosError.ERR_NETWORK, config);
  }
  const response = createResponse(config, ERROR_STATUS[reason], {
    error: { reason, message, field },
  });
  return new AxiosError(message, undefined, config, undefined, response);
}

/** Validates every request and response against the route's schemas. */
export function createHttpAdapter(
  handleCall: (call: BackendCall) => unknown,
): AxiosAdapter {
  return async config => {
    try {
      const call = parseCall(config);
      const route: Route = routes[call.routeName];
      const result = await handleCall(call);
      return createResponse(
        config,
        route.status ?? 200,
        route.response?.parse(result),
      );
    } catch (error) {
      if (error instanceof BackendError) {
        throw convertToAxiosError(error, config);
      }
      // The app reports any other rejection as a network failure, which would hide the cause.
      console.error(`${config.method} ${config.url} failed`, error);
      throw error;
    }
  };
}
