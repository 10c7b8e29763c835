import {
  createAction,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { StoredSession } from '../../services';

type SessionEndReason = 'signedOut' | 'expired';

/** Never passed to redux-persist: the token belongs in the SessionStore. */
interface SessionState {
  isRestored: boolean;
  credentials: StoredSession | null;
  /** The user's request to sign out or to delete the account is pending. */
  isEnding: boolean;
  endReason: SessionEndReason | null;
}

const initialState: SessionState = {
  isRestored: false,
  credentials: null,
  isEnding: false,
  endReason: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored(state, action: PayloadAction<StoredSession | null>) {
      state.isRestored = true;
      state.credentials = action.payload;
    },
    sessionStarted(state, action: PayloadAction<StoredSession>) {
      state.credentials = action.payload;
      state.endReason = null;
    },
    sessionEndRequested(state) {
      state.isEnding = true;
    },
    sessionEndFailed(state) {
      state.isEnding = false;
    },
    sessionEnded(state, action: PayloadAction<SessionEndReason>) {
      state.isEnding = false;
      state.credentials = null;
      state.endReason = action.payload;
    },
  },
});

export const {
  sessionRestored,
  sessionStarted,
  sessionEndRequested,
  sessionEndFailed,
  sessionEnded,
} = sessionSlice.actions;

/** The server no longer accepts the session's token. */
export const sessionRejected = createAction<StoredSession>(
  'session/sessionRejected',
);

/**
 * Matches the actions on which slices discard the account's data. The start of a
 * session is included in case the app was killed before the last cleanup was stored.
 */
export const isSessionChange = isAnyOf(sessionStarted, sessionEnded);
