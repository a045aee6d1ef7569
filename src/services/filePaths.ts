import { v4 as createUuid } from 'uuid';

import type { FileArea, FilePath } from './types';

/** 80 UTF-16 code units stay below the file systems' limit of 255 UTF-8 bytes. */
const MAX_FILE_NAME_LENGTH = 80;

/** Returns the extension of `fileName` with its dot, or '' if it has none. */
export function getExtension(fileName: string): string {
  return /\.[a-z][a-z0-9]{1,4}$/i.exec(fileName)?.[0] ?? '';
}

export function getStem(fileName: string): string {
  return fileName.slice(0, fileName.length - getExtension(fileName).length);
}

/** Shortens `fileName` and replaces the characters that are special in a path or a URI. */
function sanitizeFileName(fileName: string): string {
  const extension = getExtension(fileName);
  const stem = getStem(fileName)
    .normalize()
    .slice(0, MAX_FILE_NAME_LENGTH - extension.length)
    .replace(/[^\p{L}\p{N} .,()&+'-]+/gu, '_')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || '_'}${extension}`;
}

/** Returns the directory of `accountId` in `area`, or `area` itself if it is omitted. */
export function getDirectory(area: FileArea, accountId?: string): FilePath {
  return accountId ? `${area}/${accountId}` : area;
}

/**
 * Returns a path that ends in `fileName`, in a new temporary directory.
 * With `accountId`, the file is erased together with that account's cached files.
 */
export function createTemporaryPath(
  fileName: string,
  accountId?: string,
): FilePath {
  return `${getDirectory('temporary', accountId)}/${createUuid()}/${sanitizeFileName(fileName)}`;
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}
