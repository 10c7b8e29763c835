import { errorResponseSchema } from '@lintel/domain';
import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';
import type { ApiError } from '../utils/errors';

const DEFAULT_TIMEOUT_MS = 8000;

export function createHttpClient(adapter?: AxiosAdapter): AxiosInstance {
  return axios.create({
    adapter,
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
}

export function convertToApiError(error: unknown): ApiError {
  const { code, request, response } = axios.isAxiosError(error) ? error : {};
  // React Native on Android reports OkHttp's call timeout as a network error with this text.
  if (
    code === 'ETIMEDOUT' ||
    (!response && request?.responseText === 'timeout')
  ) {
    return {
      reason: 'timeout',
      message: 'The server took too long to answer.',
      status: null,
    };
  }
  if (!response) {
    return {
      reason: 'unreachable',
      message: 'Can’t reach the server. Check your connection.',
      status: null,
    };
  }
  // A body in another format comes from a proxy or a captive portal.
  const details = errorResponseSchema.safeParse(response.data).data?.error ?? {
    reason: 'unreachable' as const,
    message: 'The Lintel server is not answering at this address.',
  };
  return { ...details, status: response.status };
}
