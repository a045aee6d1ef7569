import { decodeFromBase64, encodeToBase64 } from 'pdf-lib';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { createTemporaryPath, getParentDirectory } from '../filePaths';
import type { FilePath, FileStore, StoredFile } from '../types';
import { getErrorCode } from './errorCodes';

const { fs } = BlobUtil;

export const PERMANENT_DIRECTORY = `${fs.dirs.DocumentDir}/couvert`;

/** react-native-share's FileProvider serves only files below the cache directory. */
const CACHE_DIRECTORY = `${fs.dirs.CacheDir}/couvert`;

/** Limits the memory and the time on the JavaScript thread that one base64 string takes. */
const WRITE_CHUNK_BYTES = 48 * 1024;

function resolvePath(path: FilePath): string {
  return `${path.startsWith('uploads') ? PERMANENT_DIRECTORY : CACHE_DIRECTORY}/${path}`;
}

function toFileUri(absolutePath: string): string {
  return `file://${encodeURI(absolutePath)}`;
}

async function createDirectory(absolutePath: string) {
  try {
    await fs.mkdir(absolutePath);
  } catch (error) {
    if (getErrorCode(error) !== 'EEXIST') {
      throw error;
    }
  }
}

/** Returns the absolute path for a new file. On iOS, `cp` and `mv` refuse an existing one. */
export async function prepareDestination(path: FilePath): Promise<string> {
  await createDirectory(getParentDirectory(resolvePath(path)));
  await files.deletePath(path);
  return resolvePath(path);
}

export const files: FileStore = {
  getUri: path => toFileUri(resolvePath(path)),
  hasFile: path => fs.exists(resolvePath(path)),
  async listFiles(directory) {
    const fileNames = (await files.hasFile(directory))
      ? await fs.ls(resolvePath(directory))
      : [];
    return fileNames.map((fileName): FilePath => `${directory}/${fileName}`);
  },
  getSizeBytes: async path => (await fs.stat(resolvePath(path))).size,
  readText: path => fs.readFile(resolvePath(path), 'utf8'),
  readBase64: path => fs.readFile(resolvePath(path), 'base64'),
  async readFirstBytes(path, byteCount) {
    const slicePath = createTemporaryPath('slice');
    const destination = await prepareDestination(slicePath);
    await fs.slice(resolvePath(path), destination, 0, byteCount);
    const bytes = decodeFromBase64(await files.readBase64(slicePath));
    await files.deletePath(slicePath);
    return bytes;
  },
  async writeBytes(path, bytes) {
    const absolutePath = await prepareDestination(path);
    for (let offset = 0; offset < bytes.length; offset += WRITE_CHUNK_BYTES) {
      const chunk = bytes.subarray(offset, offset + WRITE_CHUNK_BYTES);
      await fs.appendFile(absolutePath, encodeToBase64(chunk), 'base64');
    }
  },
  async copyFile(source, destination) {
    await fs.cp(resolvePath(source), await prepareDestination(destination));
  },
  async moveFile(source, destination) {
    await fs.mv(resolvePath(source), await prepareDestination(destination));
  },
  async deletePath(path) {
    if (await files.hasFile(path)) {
      await fs.unlink(resolvePath(path));
    }
  },
  async downloadFile({ url, headers, destination, signal, onProgress }) {
    // The library creates the directories, so no `await` lets an abort pass unnoticed.
    const task = BlobUtil.config({
      path: resolvePath(destination),
      followRedirect: false,
    }).fetch('GET', url, headers);
    let isPending = true;
    task.progress(async (reportedBytes, totalBytes) => {
      // Without a Content-Length, the library reports 0 bytes until the download ends.
      const receivedBytes =
        totalBytes < 0
          ? await files.getSizeBytes(destination).catch(() => reportedBytes)
          : reportedBytes;
      if (isPending) {
        onProgress(receivedBytes);
      }
    });
    signal.addEventListener('abort', () => task.cancel());
    try {
      const response = (await task).info();
      return { status: response.status, headers: response.headers };
    } finally {
      isPending = false;
    }
  },
  appendToForm(form, fieldName, { path, fileName, mimeType }) {
    form.append(fieldName, {
      uri: files.getUri(path),
      name: fileName,
      type: mimeType,
    });
  },
};

/** Moves the file that a native library wrote to `fileUri` into the `temporary` area. */
export async function importFile(
  fileUri: string,
  fileName: string,
): Promise<StoredFile> {
  const path = createTemporaryPath(fileName);
  await fs.mv(
    decodeURIComponent(fileUri.replace('file://', '')),
    await prepareDestination(path),
  );
  return { path, sizeBytes: await files.getSizeBytes(path) };
}

/** Deletes the previous run's temporary files and keeps the permanent ones out of iOS backups. */
export async function initializeFiles() {
  await Promise.all([
    files.deletePath('temporary'),
    createDirectory(PERMANENT_DIRECTORY),
  ]);
  if (Platform.OS === 'ios') {
    // The library adds the `file://` scheme.
    await BlobUtil.ios.excludeFromBackupKey(PERMANENT_DIRECTORY);
  }
}
