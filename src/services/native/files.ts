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

const PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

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
  async readFirstBytes(path, byteCount) {
    const slicePath = createTemporaryPath('slice');
    const destination = await prepareDestination(slicePath);
    await fs.slice(resolvePath(path), destination, 0, byteCount);
    const bytes = decodeFromBase64(await fs.readFile(destination, 'base64'));
    await files.deletePath(slicePath);
    return bytes;
  },
  async writeBytes(path, bytes) {
    await fs.writeFile(
      await prepareDestination(path),
      encodeToBase64(bytes),
      'base64',
    );
  },
  async appendText(path, text) {
    await fs.appendFile(resolvePath(path), text, 'utf8');
  },
  async appendFile(source, destination) {
    await fs.appendFile(resolvePath(destination), resolvePath(source), 'uri');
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

/** On Android, react-native-image-picker writes two copies of each photo and returns one. */
export async function deletePickerCopies() {
  const fileNames = await fs.ls(fs.dirs.CacheDir);
  await Promise.all(
    fileNames
      .filter(fileName => fileName.startsWith(PICKER_FILE_PREFIX))
      .map(fileName => fs.unlink(`${fs.dirs.CacheDir}/${fileName}`)),
  );
}

/** Deletes the previous run's temporary files and keeps the permanent ones out of iOS backups. */
export async function initializeFiles() {
  await Promise.all([
    files.deletePath('temporary'),
    deletePickerCopies(),
    createDirectory(PERMANENT_DIRECTORY),
  ]);
  if (Platform.OS === 'ios') {
    // The library adds the `file://` scheme.
    await BlobUtil.ios.excludeFromBackupKey(PERMANENT_DIRECTORY);
  }
}
