import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The upload in flight. Unlike the queue, this state is not persisted. */
interface UploadProgress {
  clientId: string | null;
  percent: number;
}

const initialState: UploadProgress = { clientId: null, percent: 0 };

export const uploadProgressSlice = createSlice({
  name: 'uploadProgress',
  initialState,
  reducers: {
    setUploadProgress: (_state, { payload }: PayloadAction<UploadProgress>) =>
      payload,
    clearUploadProgress: () => initialState,
  },
  selectors: {
    /** Returns null unless the upload `clientId` is in flight. */
    selectUploadPercent: (state, clientId: string) =>
      state.clientId === clientId ? state.percent : null,
  },
});

export const { setUploadProgress, clearUploadProgress } =
  uploadProgressSlice.actions;

export const { selectUploadPercent } = uploadProgressSlice.selectors;
