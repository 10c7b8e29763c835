import type { LiveOptions, LiveSession } from '@lintel/domain';

const STALLS_BEFORE_LOW_QUALITY = 2;
const FAILURES_BEFORE_ERROR = 3;

interface StreamState {
  phase: 'requesting' | 'loading' | 'playing' | 'buffering' | 'waitingToRetry';
  session: LiveSession | null;
  options: LiveOptions;
  /** Failures since video last played. */
  failureCount: number;
  stallCount: number;
  lastError: unknown;
}

export type PlayerEvent = {
  type: 'playing' | 'buffering' | 'stalled' | 'playerFailed';
};

type StreamEvent =
  | PlayerEvent
  | { type: 'sessionIssued'; session: LiveSession }
  | { type: 'requestFailed'; error: unknown }
  | { type: 'retryDue' | 'restarted' };

/** Retries continue in every status, `failed` included. */
export type StreamStatus = 'connecting' | 'live' | 'reconnecting' | 'failed';

export const INITIAL_STREAM_STATE: StreamState = {
  phase: 'requesting',
  session: null,
  options: { supportsH265: true, quality: 'auto' },
  failureCount: 0,
  stallCount: 0,
  lastError: null,
};

function recordFailure(state: StreamState, lastError: unknown): StreamState {
  return {
    ...state,
    phase: 'waitingToRetry',
    session: null,
    failureCount: state.failureCount + 1,
    lastError,
  };
}

export function reduceStreamState(
  state: StreamState,
  event: StreamEvent,
): StreamState {
  switch (event.type) {
    case 'restarted':
      return INITIAL_STREAM_STATE;
    case 'retryDue':
      return { ...state, phase: 'requesting' };
    case 'sessionIssued':
      return { ...state, phase: 'loading', session: event.session };
    case 'requestFailed':
      return recordFailure(state, event.error);
    default:
      // A failed player can emit more events before it unmounts.
      return state.session ? reducePlayerEvent(state, event) : state;
  }
}

function reducePlayerEvent(
  state: StreamState,
  { type }: PlayerEvent,
): StreamState {
  switch (type) {
    case 'playing':
      return { ...state, phase: 'playing', failureCount: 0 };
    case 'buffering':
      return { ...state, phase: 'buffering' };
    case 'stalled': {
      const stallCount = state.stallCount + 1;
      const quality = stallCount >= STALLS_BEFORE_LOW_QUALITY ? 'low' : 'auto';
      return {
        ...recordFailure(state, null),
        stallCount,
        options: { ...state.options, quality },
      };
    }
    case 'playerFailed': {
      // Error codes differ by player, so any failure before the first frame may be the decoder's.
      const supportsH265 =
        state.options.supportsH265 && state.phase !== 'loading';
      return {
        ...recordFailure(state, null),
        options: { ...state.options, supportsH265 },
      };
    }
  }
}

export function getStreamStatus({
  phase,
  failureCount,
}: StreamState): StreamStatus {
  if (phase === 'playing') {
    return 'live';
  }
  if (failureCount >= FAILURES_BEFORE_ERROR) {
    return 'failed';
  }
  return failureCount > 0 || phase === 'buffering'
    ? 'reconnecting'
    : 'connecting';
}
