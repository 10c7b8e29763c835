import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isSessionChange } from './sessionSlice';

/** What the refused request referred to, which determines whose plan is missing. */
interface UpsellSubject {
  locationId?: string;
  deviceId?: string;
}

const initialState: { subject: UpsellSubject | null } = { subject: null };

export const upsellSlice = createSlice({
  name: 'upsell',
  initialState,
  reducers: {
    upsellOpened(state, action: PayloadAction<UpsellSubject>) {
      state.subject = action.payload;
    },
    upsellClosed: () => initialState,
  },
  extraReducers: builder =>
    builder.addMatcher(isSessionChange, () => initialState),
});

export const { upsellOpened, upsellClosed } = upsellSlice.actions;
