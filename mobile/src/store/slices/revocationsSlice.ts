import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredSession } from '../../services';

/** Signed-out sessions that their server has yet to revoke. Only the SessionStore persists them. */
const initialState: StoredSession[] = [];

export const revocationsSlice = createSlice({
  name: 'revocations',
  initialState,
  reducers: {
    revocationsRestored(sessions, action: PayloadAction<StoredSession[]>) {
      sessions.push(...action.payload);
    },
    revocationDeferred(sessions, action: PayloadAction<StoredSession>) {
      sessions.push(action.payload);
    },
    revocationCompleted: (sessions, action: PayloadAction<StoredSession>) =>
      sessions.filter(({ token }) => token !== action.payload.token),
  },
});

export const { revocationsRestored, revocationDeferred, revocationCompleted } =
  revocationsSlice.actions;
