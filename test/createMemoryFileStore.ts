import { Buffer } from 'buffer';

import type {
  DownloadRequest,
  DownloadResponse,
  FilePath,
  FileStore,
} from '../src/services/types';

export function createMemoryFileStore() {
  const contents = new Map<FilePath, Buffer>();

  function readBytes(path: FilePath): Buffer {
    const bytes = contents.get(path);
    if (bytes === undefined) {
      throw new Error(`File does not exist: path=${path}`);
    }
    return bytes;
  }

  function appendBytes(path: FilePath, bytes: Buffer) {
    contents.set(path, Buffer.concat([readBytes(path), bytes]));
  }

  function listPaths(root: FilePath): FilePath[] {
    return [...contents.keys()].filter(
      path => path === root || path.startsWith(`${root}/`),
    );
  }

  const fileStore = {
    getUri: path => `file:///${path}`,
    hasFile: async path => contents.has(path),
    listFiles: async directory =>
      listPaths(directory).filter(
        path => path.lastIndexOf('/') === directory.length,
      ),
    getSizeBytes: async path => readBytes(path).length,
    readText: async path => readBytes(path).toString(),
    readFirstBytes: async (path, byteCount) =>
      new Uint8Array(readBytes(path).subarray(0, byteCount)),
    async writeBytes(path, bytes) {
      contents.set(path, Buffer.from(bytes));
    },
    appendText: async (path, text) => appendBytes(path, Buffer.from(text)),
    appendFile: async (source, destination) =>
      appendBytes(destination, readBytes(source)),
    async copyFile(source, destination) {
      contents.set(destination, readBytes(source));
    },
    async moveFile(source, destination) {
      contents.set(destination, readBytes(source));
      contents.delete(source);
    },
    async deletePath(root) {
      listPaths(root).forEach(path => contents.delete(path));
    },
    downloadFile: jest.fn(
      async ({
        url,
        destination,
      }: DownloadRequest): Promise<DownloadResponse> => {
        contents.set(destination, Buffer.from(`content of ${url}`));
        return { status: 200, headers: { 'X-Couvert-Method': 'GET' } };
      },
    ),
    appendToForm(form, fieldName, file) {
      form.append(fieldName, readBytes(file.path).toString('base64'));
    },
  } satisfies FileStore;

  return { ...fileStore, readBytes, listPaths };
}
