import { Buffer } from 'buffer';

import type { PickedFile } from '../../src/services/types';
import { createAppStore } from '../../src/store/store';
import {
  addUploads,
  INITIAL_TRANSFER_STATE,
  type QueuedUpload,
} from '../../src/store/uploadQueueSlice';
import { storeDescriptor } from '../../src/sync/uploadFiles';
import { JPEG_BYTES, type TestServices } from '../createTestServices';
import type { MockServer } from '../mockServer';
import { ACCOUNT_ID, USER_ID } from './accounts';
import { buildDocument } from './documents';

/** Leaves a one-page scan on the device, as Save does in an earlier run of the app. */
export async function storeQueuedScan(
  { files, keyValueStore }: TestServices,
  { clientId = 'client-1', ...overrides }: Partial<QueuedUpload> = {},
) {
  const path = `uploads/${clientId}-part-0` as const;
  const upload: QueuedUpload = {
    clientId,
    userId: USER_ID,
    accountId: ACCOUNT_ID,
    name: 'Household policy',
    sizeBytes: 1000,
    content: { source: 'scan', pages: [{ path, rotation: 0 }] },
    ...INITIAL_TRANSFER_STATE,
    ...overrides,
  };
  await files.writeBytes(path, JPEG_BYTES);
  await storeDescriptor(files, upload);
  createAppStore(keyValueStore).dispatch(addUploads([upload]));
}

export async function createPickedFile(
  { files }: TestServices,
  fileName: string,
  sizeBytes = 1000,
): Promise<PickedFile> {
  const path = `temporary/${fileName}` as const;
  await files.writeBytes(path, Buffer.from(`content of ${fileName}`));
  return { path, fileName, sizeBytes, mimeType: null };
}

/** Returns the account id and the form fields of each upload request. `file` is in base64. */
export function getUploadRequests(
  server: MockServer,
): Record<string, string>[] {
  return server
    .getRequests('post', '/documents')
    .map(({ accountId = '', body }) => ({
      accountId,
      ...Object.fromEntries(body as Iterable<[string, string]>),
    }));
}

/** Confirms each upload request by its client id, as the API does. */
export function acceptUploads(server: MockServer) {
  server.respond('get', '/documents/{document_id}', buildDocument());
  server.respond('post', '/documents', ({ body }) => ({
    ...buildDocument(),
    clientId: Object.fromEntries(body as Iterable<[string, string]>).clientId,
  }));
}
