import { buildRoutePath, type RouteName, routes } from '@lintel/domain';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import { AxiosError, type AxiosResponse } from 'axios';
import type { RootState, ThunkExtra } from '../store/store';
import { sessionEnded } from '../store/slices/sessionSlice';
import { upsellOpened } from '../store/slices/upsellSlice';
import type { ApiError } from '../utils/errors';
import { convertToApiError } from './client';

export interface ApiRequest {
  routeName: RouteName;
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: { locationId?: string };
  timeoutMs?: number;
}

/** A captive portal answers 200 with HTML, which must not reach the cache. */
function assertJsonResponse(response: AxiosResponse): void {
  if (typeof response.data !== 'object') {
    throw new AxiosError(
      'Response body is not JSON',
      AxiosError.ERR_BAD_RESPONSE,
      response.config,
      response.request,
      response,
    );
  }
}

export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { routeName, params, query, body, timeoutMs },
  api,
) => {
  const { httpClient, services } = api.extra as ThunkExtra;
  const getState = api.getState as () => RootState;
  const { credentials } = getState().session;
  const route = routes[routeName];

  try {
    const response = await httpClient.request({
      baseURL:
        credentials?.serverUrl ??
        getState().preferences.serverUrl ??
        services.defaultServerUrl ??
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
    if (!('response' in route)) {
      return { data: null };
    }
    assertJsonResponse(response);
    return { data: response.data };
  } catch (cause) {
    const error = convertToApiError(cause);
    const { status, reason } = error;
    services.crashReporter.recordFailedCall({ routeName, status, reason });

    // Concurrent 401s end the session once, and a late one cannot end its successor.
    const isCurrentSession =
      credentials !== null && credentials === getState().session.credentials;
    if (isCurrentSession && status === 401) {
      api.dispatch(sessionEnded('expired'));
    }
    if (isCurrentSession && reason === 'entitlement') {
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
