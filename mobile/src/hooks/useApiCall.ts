import type {
  SerializedError,
  ThunkAction,
  UnknownAction,
} from '@reduxjs/toolkit';
import { useCallback } from 'react';
import type { RootState, ThunkExtra } from '../store/store';
import type { ApiError } from '../utils/errors';
import { useAppDispatch } from './useStore';

/** The part of an RTK Query result that screens use. `QueryContent` renders it. */
export interface QueryResult<Data> {
  data?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

interface MutationEndpoint<Request, Response> {
  initiate(
    request: Request,
    options: { track: boolean },
  ): ThunkAction<
    { unwrap(): Promise<Response> },
    RootState,
    ThunkExtra,
    UnknownAction
  >;
}

const SESSION_ENDED_ERROR: ApiError = {
  reason: 'unauthenticated',
  message: 'Sign in again.',
  status: null,
};

/** Only the end of the session aborts a mutation. */
function replaceAbortError(error: SerializedError): Promise<never> {
  return Promise.reject(
    error.name === 'AbortError' ? SESSION_ENDED_ERROR : error,
  );
}

/** Returns a stable function that runs a mutation. It rejects with an `ApiError`. */
export function useApiCall<Request, Response>(
  endpoint: MutationEndpoint<Request, Response>,
): (request: Request) => Promise<Response> {
  const dispatch = useAppDispatch();
  return useCallback(
    request =>
      dispatch(endpoint.initiate(request, { track: false }))
        .unwrap()
        .catch(replaceAbortError),
    [dispatch, endpoint],
  );
}
