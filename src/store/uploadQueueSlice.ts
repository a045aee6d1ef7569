import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiErrorCode } from '../api/ApiError';
import type { FilePath, StoredFile } from '../services/types';

export interface PageImage {
  path: FilePath;
  /** Clockwise, in degrees. */
  rotation: number;
}

export type ScanPage = PageImage & StoredFile;

export type UploadContent =
  | { source: 'upload'; mimeType: string }
  | { source: 'scan'; pages: PageImage[]; hasDefaultName?: boolean };

/** `recovered` marks an upload that `recoverUploads` has rebuilt from its files. */
export type UploadErrorCode = ApiErrorCode | 'recovered';

interface QueueEntry {
  /** The idempotency key: the server stores one document per `clientId`. */
  clientId: string;
  userId: string;
  accountId: string;
  /** The title of a scan, or the name of a picked file. */
  name: string;
}

/** A scan that the user has not saved yet. */
export interface ScanDraft extends QueueEntry {
  pages: ScanPage[];
}

export interface QueuedUpload extends QueueEntry {
  sizeBytes: number;
  content: UploadContent;
  /** True once a transfer has begun that the API has not refused. */
  mayHaveArrived: boolean;
  failureCount: number;
  errorCode: UploadErrorCode | null;
  /** Epoch milliseconds, or null if the upload is not retried automatically. */
  nextAttemptAt: number | null;
}

type UploadFailure = Pick<
  QueuedUpload,
  'clientId' | 'errorCode' | 'mayHaveArrived' | 'nextAttemptAt'
>;

const INITIAL_RETRY_STATE = {
  failureCount: 0,
  errorCode: null,
  nextAttemptAt: 0,
};

export const INITIAL_TRANSFER_STATE = {
  ...INITIAL_RETRY_STATE,
  mayHaveArrived: false,
};

const initialState: { uploads: QueuedUpload[]; scanDrafts: ScanDraft[] } = {
  uploads: [],
  scanDrafts: [],
};

function omitEntries<Entry extends QueueEntry>(
  entries: Entry[],
  clientIds: string[],
): Entry[] {
  return entries.filter(({ clientId }) => !clientIds.includes(clientId));
}

/** Drafts and uploads share a slice, so that one write turns a draft into its upload. */
export const uploadQueueSlice = createSlice({
  name: 'uploadQueue',
  initialState,
  reducers: {
    addScanDraft(state, { payload: draft }: PayloadAction<ScanDraft>) {
      state.scanDrafts.push(draft);
    },
    updateScanDraft(state, { payload }: PayloadAction<ScanDraft>) {
      state.scanDrafts = state.scanDrafts.map(draft =>
        draft.clientId === payload.clientId ? payload : draft,
      );
    },
    /** Each upload replaces the entry with its client id. */
    addUploads(state, { payload: uploads }: PayloadAction<QueuedUpload[]>) {
      const clientIds = uploads.map(({ clientId }) => clientId);
      state.scanDrafts = omitEntries(state.scanDrafts, clientIds);
      state.uploads = [...omitEntries(state.uploads, clientIds), ...uploads];
    },
    recordTransferStart(state, { payload }: PayloadAction<string>) {
      const upload = state.uploads.find(({ clientId }) => clientId === payload);
      if (upload) {
        upload.mayHaveArrived = true;
      }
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
    removeEntry(state, { payload: clientId }: PayloadAction<string>) {
      state.uploads = omitEntries(state.uploads, [clientId]);
      state.scanDrafts = omitEntries(state.scanDrafts, [clientId]);
    },
  },
  selectors: {
    selectEntries: state => [...state.uploads, ...state.scanDrafts],
    selectUserUploads: (state, userId: string) =>
      state.uploads.filter(upload => upload.userId === userId),
    /** Omits a draft whose pages were all deleted. */
    selectUserScanDrafts: (state, userId: string) =>
      state.scanDrafts.filter(
        draft => draft.userId === userId && draft.pages.length > 0,
      ),
    selectScanDraft: (state, owner: Pick<QueueEntry, 'userId' | 'accountId'>) =>
      state.scanDrafts.find(
        ({ userId, accountId }) =>
          userId === owner.userId && accountId === owner.accountId,
      ),
  },
});

export const {
  addScanDraft,
  updateScanDraft,
  addUploads,
  recordTransferStart,
  recordUploadFailure,
  retryUpload,
  resetBackoff,
  removeEntry,
} = uploadQueueSlice.actions;

export const {
  selectEntries,
  selectUserUploads,
  selectUserScanDrafts,
  selectScanDraft,
} = uploadQueueSlice.selectors;
