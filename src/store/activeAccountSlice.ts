import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ActiveAccountState {
  accountId: string | null;
}

const initialState: ActiveAccountState = { accountId: null };

export const activeAccountSlice = createSlice({
  name: 'activeAccount',
  initialState,
  reducers: {
    accountSelected(state, action: PayloadAction<string | null>) {
      state.accountId = action.payload;
    },
  },
});

export const { accountSelected } = activeAccountSlice.actions;
