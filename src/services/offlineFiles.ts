import { z } from 'zod';

import { parseJson } from '../utils/parseJson';
import { getDirectory } from './filePaths';
import type {
  DeviceServices,
  FilePath,
  KeyValueStore,
  StoredFile,
} from './types';

type Storage = Pick<DeviceServices, 'files' | 'keyValueStore'>;

export type OfflineFileExtension = 'pdf' | 'jpg' | 'png' | 'webp';

interface Partition {
  indexKey: string;
  maxFileCount: number;
  maxSizeBytes: number;
}

const MEGABYTE = 1024 * 1024;

// Separate limits keep a scroll through thumbnails from evicting opened documents.
const DOCUMENTS: Partition = {
  indexKey: 'offlineDocuments',
  maxFileCount: 100,
  maxSizeBytes: 200 * MEGABYTE,
};
const PAGE_IMAGES: Partition = {
  indexKey: 'offlinePageImages',
  maxFileCount: 300,
  maxSizeBytes: 50 * MEGABYTE,
};
const IMAGES: Partition = {
  indexKey: 'offlineImages',
  maxFileCount: 300,
  maxSizeBytes: 20 * MEGABYTE,
};

const PAGE_IMAGE_PATH = /_pages_\d+_image/;

const indexSchema = z
  .array(
    z.object({
      path: z.templateLiteral(['offline/', z.string()]),
      sizeBytes: z.number(),
    }),
  )
  .catch([]);

function selectPartition(path: FilePath): Partition {
  if (path.endsWith('.pdf')) {
    return DOCUMENTS;
  }
  return PAGE_IMAGE_PATH.test(path) ? PAGE_IMAGES : IMAGES;
}

/** Returns the files of `partition`, most recently used first. */
function readIndex(
  { keyValueStore }: Pick<Storage, 'keyValueStore'>,
  partition: Partition,
): StoredFile[] {
  return indexSchema.parse(
    parseJson(keyValueStore.getItem(partition.indexKey)),
  );
}

async function recordUseAndEvict(
  storage: Storage,
  partition: Partition,
  usedFile: StoredFile,
) {
  const otherFiles = readIndex(storage, partition).filter(
    ({ path }) => path !== usedFile.path,
  );
  const retainedFiles = [usedFile];
  const evictedFiles = [];
  let totalBytes = usedFile.sizeBytes;
  for (const file of otherFiles) {
    totalBytes += file.sizeBytes;
    if (
      totalBytes <= partition.maxSizeBytes &&
      retainedFiles.length < partition.maxFileCount
    ) {
      retainedFiles.push(file);
    } else {
      evictedFiles.push(file);
    }
  }
  storage.keyValueStore.setItem(
    partition.indexKey,
    JSON.stringify(retainedFiles),
  );
  await Promise.all(
    evictedFiles.map(({ path }) => storage.files.deletePath(path)),
  );
}

/** Returns what the paths of all cached files at or below `apiPath` start with. */
export function getOfflinePathPrefix(
  accountId: string,
  apiPath: string,
): `offline/${string}` {
  return `offline/${accountId}/${apiPath.replace(/[^\w-]/g, '_')}`;
}

/** Each `version` has its own path, because the native image loaders cache by URI. */
export function getOfflinePath(
  accountId: string,
  apiPath: string,
  extension: OfflineFileExtension,
  version = 0,
): FilePath {
  const suffix = version > 0 ? `_v${version}` : '';
  return `${getOfflinePathPrefix(accountId, apiPath)}${suffix}.${extension}`;
}

/** Returns the indexed PDFs, most recently used first. */
export function listOfflinePdfPaths(keyValueStore: KeyValueStore): FilePath[] {
  return readIndex({ keyValueStore }, DOCUMENTS).map(({ path }) => path);
}

/**
 * Ensures that the cache holds `path`, and evicts the least recently used files.
 * On a cache miss, `download` must write the file and resolve to its size in bytes.
 */
export async function cacheOfflineFile(
  storage: Storage,
  path: FilePath,
  download: () => Promise<number>,
) {
  const partition = selectPartition(path);
  const indexedFile = readIndex(storage, partition).find(
    file => file.path === path,
  );
  const isCached = indexedFile && (await storage.files.hasFile(path));
  const usedFile = isCached
    ? indexedFile
    : { path, sizeBytes: await download() };
  await recordUseAndEvict(storage, partition, usedFile);
}

/** Erases the cached and temporary files of `accountId`, or all of them if it is omitted. */
export async function eraseOfflineFiles(storage: Storage, accountId?: string) {
  const directory = getDirectory('offline', accountId);
  for (const partition of [DOCUMENTS, PAGE_IMAGES, IMAGES]) {
    const otherFiles = readIndex(storage, partition).filter(
      ({ path }) => !path.startsWith(`${directory}/`),
    );
    storage.keyValueStore.setItem(
      partition.indexKey,
      JSON.stringify(otherFiles),
    );
  }
  await storage.files.deletePath(directory);
  await storage.files.deletePath(getDirectory('temporary', accountId));
}
