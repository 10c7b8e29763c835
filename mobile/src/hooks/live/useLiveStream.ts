import type { LiveSession } from '@lintel/domain';
import { useEffect, useReducer } from 'react';
import { liveService } from '../../api/services/liveService';
import {
  getStreamStatus,
  INITIAL_STREAM_STATE,
  reduceStreamState,
  type PlayerEvent,
  type StreamStatus,
} from '../../utils/live/streamState';
import { getRetryDelayMs } from '../../utils/retryDelay';
import { useApiCall } from '../useApiCall';

export interface LiveStream {
  status: StreamStatus;
  /** Null between attempts, so that each attempt mounts a new player at the live edge. */
  session: LiveSession | null;
  /** Set when the latest failure was the session request's. */
  error: unknown;
  onPlayerEvent(event: PlayerEvent): void;
  restart(): void;
}

/** Holds a live session while `isEnabled`, and replaces it after every failure. */
export function useLiveStream(
  deviceId: string,
  isEnabled: boolean,
): LiveStream {
  const startSession = useApiCall(liveService.endpoints.startLiveSession);
  const [state, dispatch] = useReducer(reduceStreamState, INITIAL_STREAM_STATE);
  const { phase, options, failureCount } = state;

  useEffect(() => {
    if (!isEnabled) {
      dispatch({ type: 'restarted' });
    }
  }, [isEnabled]);

  useEffect(() => {
    if (!isEnabled || phase !== 'requesting') {
      return undefined;
    }
    let isCurrent = true;
    startSession({ params: { deviceId }, body: options }).then(
      session => isCurrent && dispatch({ type: 'sessionIssued', session }),
      (error: unknown) =>
        isCurrent && dispatch({ type: 'requestFailed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [deviceId, isEnabled, options, phase, startSession]);

  useEffect(() => {
    if (phase !== 'waitingToRetry') {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatch({ type: 'retryDue' }),
      getRetryDelayMs(failureCount - 1),
    );
    return () => clearTimeout(timer);
  }, [failureCount, phase]);

  return {
    status: getStreamStatus(state),
    session: state.session,
    error: state.lastError,
    onPlayerEvent: dispatch,
    restart: () => dispatch({ type: 'restarted' }),
  };
}
