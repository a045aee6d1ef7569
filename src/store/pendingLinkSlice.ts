import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppLink } from '../navigation/appLinks';

interface PendingLinkState {
  link: AppLink | null;
}

const initialState: PendingLinkState = { link: null };

/** Holds a deep link across sign-in and account selection, which remount the navigator. */
export const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  initialState,
  reducers: {
    linkReceived(state, action: PayloadAction<AppLink>) {
      state.link = action.payload;
    },
    linkHandled(state) {
      state.link = null;
    },
  },
});

export const { linkReceived, linkHandled } = pendingLinkSlice.actions;
