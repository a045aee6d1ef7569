import { utf8Encode } from 'pdf-lib';
import { z } from 'zod';

import { createTemporaryPath } from '../services/filePaths';
import type {
  FilePath,
  FileStore,
  NamedFile,
  StoredFile,
} from '../services/types';
import type { QueuedUpload, ScanDraft } from '../store/uploadQueueSlice';
import { parseJson } from '../utils/parseJson';
import { writeScanPdf } from './scanPdf';

/**
 * An upload or draft has a descriptor, its parts and, once a scan was sent or shared, the merged
 * PDF. A part is a page of a scan, or the one file of any other upload.
 */
const UPLOAD_PATH_PATTERN =
  /^uploads\/(.+)-(?:descriptor|merged|part-(\d+)(?:\.jpg)?)$/;

/** Lets `recoverUploads` rebuild a queue entry. `mimeType` is null for a scan. */
const descriptorSchema = z.object({
  userId: z.string(),
  accountId: z.string(),
  name: z.string(),
  mimeType: z.string().nullable(),
});

export type UploadDescriptor = z.infer<typeof descriptorSchema>;

function getDescriptorPath(clientId: string): FilePath {
  return `uploads/${clientId}-descriptor`;
}

function getPartPath(clientId: string, index: number): FilePath {
  return `uploads/${clientId}-part-${index}`;
}

async function listUploadFiles(files: FileStore) {
  return (await files.listFiles('uploads')).flatMap(path => {
    const [, clientId, partIndex = -1] = UPLOAD_PATH_PATTERN.exec(path) ?? [];
    return clientId ? { path, clientId, partIndex: Number(partIndex) } : [];
  });
}

export async function listStoredClientIds(files: FileStore): Promise<string[]> {
  const uploadFiles = await listUploadFiles(files);
  return [...new Set(uploadFiles.map(({ clientId }) => clientId))];
}

/** Returns the parts of `clientId` in the order in which they were stored. */
export async function listPartPaths(
  files: FileStore,
  clientId: string,
): Promise<FilePath[]> {
  return (await listUploadFiles(files))
    .filter(file => file.clientId === clientId && file.partIndex >= 0)
    .sort((left, right) => left.partIndex - right.partIndex)
    .map(({ path }) => path);
}

export async function storeDescriptor(
  files: FileStore,
  entry: QueuedUpload | ScanDraft,
) {
  const { clientId, userId, accountId, name } = entry;
  const mimeType =
    'content' in entry && entry.content.source === 'upload'
      ? entry.content.mimeType
      : null;
  const descriptor: UploadDescriptor = { userId, accountId, name, mimeType };
  await files.writeBytes(
    getDescriptorPath(clientId),
    utf8Encode(JSON.stringify(descriptor), false),
  );
}

/** Returns undefined if the descriptor is missing or unreadable. */
export async function readDescriptor(
  files: FileStore,
  clientId: string,
): Promise<UploadDescriptor | undefined> {
  const path = getDescriptorPath(clientId);
  const json = (await files.hasFile(path)) ? await files.readText(path) : null;
  return descriptorSchema.safeParse(parseJson(json)).data;
}

/** Copies `sourcePath` to permanent storage. It stays intact, so a failed save can be repeated. */
export async function storePickedFile(
  files: FileStore,
  upload: QueuedUpload,
  sourcePath: FilePath,
) {
  await storeDescriptor(files, upload);
  await files.copyFile(sourcePath, getPartPath(upload.clientId, 0));
}

/** Moves `image` to permanent storage, as the next part of the draft `clientId`. */
export async function storeScanPage(
  files: FileStore,
  clientId: string,
  image: StoredFile,
): Promise<StoredFile> {
  const partCount = (await listPartPaths(files, clientId)).length;
  // On iOS, `Image` can take a file without an extension for a PNG asset.
  const path: FilePath = `uploads/${clientId}-part-${partCount}.jpg`;
  await files.moveFile(image.path, path);
  return { ...image, path };
}

/** Returns the file to send or share. The first call for a scan merges its pages. */
export async function prepareUploadFile(
  files: FileStore,
  { clientId, name, content }: QueuedUpload,
): Promise<NamedFile> {
  if (content.source === 'upload') {
    return {
      path: getPartPath(clientId, 0),
      fileName: name,
      mimeType: content.mimeType,
    };
  }

  const path: FilePath = `uploads/${clientId}-merged`;
  if (!(await files.hasFile(path))) {
    // The rename keeps a partial PDF from being sent after a process kill.
    const partialPath = createTemporaryPath('scan.pdf');
    await writeScanPdf(files, content.pages, partialPath);
    await files.moveFile(partialPath, path);
  }
  return { path, fileName: `${name}.pdf`, mimeType: 'application/pdf' };
}

export async function deleteUploadFiles(files: FileStore, clientId: string) {
  const descriptorPath = getDescriptorPath(clientId);
  const contentFiles = (await listUploadFiles(files)).filter(
    file => file.clientId === clientId && file.path !== descriptorPath,
  );
  await Promise.all(contentFiles.map(({ path }) => files.deletePath(path)));
  // The descriptor is deleted last, so that a process kill leaves no file without an owner.
  await files.deletePath(descriptorPath);
}
