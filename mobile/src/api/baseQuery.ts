import {
  buildRoutePath,
  type Route,
  type RouteName,
  routes,
} from '@lintel/domain';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import { AxiosError, type AxiosResponse } from 'axios';
import type { StoredSession } from '../services';
import { selectServerUrl } from '../store/selectors';
import type { RootState, ThunkExtra } from '../store/store';
import { sessionRejected } from '../store/slices/sessionSlice';
import { upsellOpened } from '../store/slices/upsellSlice';
import type { ApiError } from '../utils/errors';
import { convertToApiError } from './client';

export interface ApiRequest {
  routeName: RouteName;
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: { locationId?: string };
  timeoutMs?: number;
  /** Defaults to the current session. */
  session?: StoredSession;
}

/** A captive portal or a proxy can answer 200 with HTML, which must not count as success. */
function assertBodyType(route: Route, response: AxiosResponse): void {
  const isExpectedType = route.response
    ? typeof response.data === 'object'
    : !response.data;
  if (!isExpectedType) {
    throw new AxiosError(
      `Unexpected response body type for ${route.path}`,
      AxiosError.ERR_BAD_RESPONSE,
      response.config,
      response.request,
      response,
    );
  }
}

export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { routeName, params, query, body, timeoutMs, session },
  api,
) => {
  const { httpClient, services } = api.extra as ThunkExtra;
  const getState = api.getState as () => RootState;
  const credentials = session ?? getState().session.credentials;
  const route: Route = routes[routeName];

  try {
    const response = await httpClient.request({
      baseURL:
        credentials?.serverUrl ??
        selectServerUrl(getState(), services) ??
        undefined,
      method: route.method,
      url: buildRoutePath(route, { params, query }),
      headers: credentials
        ? { Authorization: `Bearer ${credentials.token}` }
        : {},
      data: body,
      timeout: timeoutMs,
      signal: api.signal,
    });
    assertBodyType(route, response);
    return { data: route.response ? response.data : null };
  } catch (cause) {
    const error = convertToApiError(cause);
    const { status, reason } = error;
    services.crashReporter.recordFailedCall({ routeName, status, reason });

    if (credentials && status === 401) {
      api.dispatch(sessionRejected(credentials));
    }
    if (reason === 'entitlement') {
      api.dispatch(
        upsellOpened({
          locationId: params?.locationId ?? body?.locationId,
          deviceId: params?.deviceId,
        }),
      );
    }
    return { error };
  }
};
