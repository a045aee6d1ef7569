import axios from 'axios';

import { getParentDirectory } from '../../src/services/filePaths';
import type { FileStore } from '../../src/services/types';
import {
  deleteBlob,
  getBlobUri,
  listBlobPaths,
  readBlob,
  writeBlob,
} from './blobStore';

export const files: FileStore = {
  getUri: getBlobUri,
  hasFile: async path => listBlobPaths(path).includes(path),
  listFiles: async directory =>
    listBlobPaths(directory).filter(
      path => getParentDirectory(path) === directory,
    ),
  getSizeBytes: async path => readBlob(path).size,
  readText: async path => readBlob(path).text(),
  readFirstBytes: async (path, byteCount) =>
    new Uint8Array(await readBlob(path).slice(0, byteCount).arrayBuffer()),
  writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
  appendText: async (path, text) =>
    writeBlob(path, new Blob([readBlob(path), text])),
  appendFile: async (source, destination) =>
    writeBlob(destination, new Blob([readBlob(destination), readBlob(source)])),
  copyFile: async (source, destination) =>
    writeBlob(destination, readBlob(source)),
  async moveFile(source, destination) {
    await writeBlob(destination, readBlob(source));
    await deleteBlob(source);
  },
  async deletePath(root) {
    await Promise.all(listBlobPaths(root).map(deleteBlob));
  },
  async downloadFile({ url, headers, destination, signal, onProgress }) {
    const response = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      validateStatus: null,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    await writeBlob(destination, response.data);
    return { status: response.status, headers: response.headers };
  },
  appendToForm(form, fieldName, { path, fileName, mimeType }) {
    form.append(
      fieldName,
      new File([readBlob(path)], fileName, { type: mimeType }),
    );
  },
};
