import type { FilePath } from '../../src/services/types';

const CACHE_NAME = 'files';

/** Mirrors Cache Storage, because `FileStore.getUri` and `appendToForm` are synchronous. */
const entries = new Map<FilePath, { blob: Blob; uri: string }>();

function addEntry(path: FilePath, blob: Blob) {
  entries.set(path, { blob, uri: URL.createObjectURL(blob) });
}

function getCacheKey(path: FilePath): string {
  return `/?${new URLSearchParams({ path })}`;
}

/** Loads the files of earlier page loads. */
export async function loadBlobs() {
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    const path = new URL(request.url).searchParams.get('path') as FilePath;
    const response = await cache.match(request);
    addEntry(path, await response!.blob());
  }
}

export function listBlobPaths(root: FilePath): FilePath[] {
  return [...entries.keys()].filter(
    path => path === root || path.startsWith(`${root}/`),
  );
}

export function getBlobUri(path: FilePath): string {
  return entries.get(path)?.uri ?? '';
}

export function readBlob(path: FilePath): Blob {
  const entry = entries.get(path);
  if (entry === undefined) {
    throw new Error(`File does not exist: path=${path}`);
  }
  return entry.blob;
}

export async function writeBlob(path: FilePath, blob: Blob) {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheKey(path), new Response(blob));
  addEntry(path, blob);
}

export async function deleteBlob(path: FilePath) {
  entries.delete(path);
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(getCacheKey(path));
}
