import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiErrorCode } from '../api/ApiError';

export type UploadContent =
  | { source: 'upload'; mimeType: string }
  /** `pageRotations` has the clockwise rotation of each page, in degrees. */
  | { source: 'scan'; pageRotations: number[] };

export interface QueuedUpload {
  /** The idempotency key: the server stores one document per `clientId`. */
  clientId: string;
  userId: string;
  accountId: string;
  /** The title of a scan, or the name of a picked file. */
  name: string;
  sizeBytes: number;
  content: UploadContent;
  failureCount: number;
  errorCode: ApiErrorCode | null;
  /** Epoch milliseconds, or null if the upload is not retried automatically. */
  nextAttemptAt: number | null;
}

type UploadFailure = Pick<
  QueuedUpload,
  'clientId' | 'errorCode' | 'nextAttemptAt'
>;

export const INITIAL_RETRY_STATE = {
  failureCount: 0,
  errorCode: null,
  nextAttemptAt: 0,
};

const initialState: { uploads: QueuedUpload[] } = { uploads: [] };

export const uploadQueueSlice = createSlice({
  name: 'uploadQueue',
  initialState,
  reducers: {
    addUploads(state, { payload: uploads }: PayloadAction<QueuedUpload[]>) {
      state.uploads.push(...uploads);
    },
    recordUploadFailure(
      state,
      { payload: failure }: PayloadAction<UploadFailure>,
    ) {
      const upload = state.uploads.find(
        ({ clientId }) => clientId === failure.clientId,
      );
      if (upload) {
        Object.assign(upload, failure, {
          failureCount: upload.failureCount + 1,
        });
      }
    },
    retryUpload(state, { payload }: PayloadAction<string>) {
      const upload = state.uploads.find(({ clientId }) => clientId === payload);
      if (upload) {
        Object.assign(upload, INITIAL_RETRY_STATE);
      }
    },
    resetBackoff(state) {
      for (const upload of state.uploads) {
        if (upload.nextAttemptAt !== null) {
          upload.nextAttemptAt = 0;
        }
      }
    },
    removeUpload(state, { payload }: PayloadAction<string>) {
      state.uploads = state.uploads.filter(
        ({ clientId }) => clientId !== payload,
      );
    },
    removeUserUploads(state, { payload }: PayloadAction<string>) {
      state.uploads = state.uploads.filter(({ userId }) => userId !== payload);
    },
  },
  selectors: {
    selectUploads: state => state.uploads,
    selectUserUploads: (state, userId: string) =>
      state.uploads.filter(upload => upload.userId === userId),
  },
});

export const {
  addUploads,
  recordUploadFailure,
  retryUpload,
  resetBackoff,
  removeUpload,
  removeUserUploads,
} = uploadQueueSlice.actions;

export const { selectUploads, selectUserUploads } = uploadQueueSlice.selectors;
