import { Buffer } from 'buffer';
import BlobUtil from 'react-native-blob-util';

import { createDeferred } from '../../../test/deferred';
import { files, importFile, initializeFiles } from './files';

jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  ios: { excludeFromBackupKey: jest.fn() },
  fs: {
    dirs: { DocumentDir: '/Documents', CacheDir: '/Caches' },
    exists: async () => false,
    mkdir: () => Promise.reject(Object.assign(new Error(), { code: 'EEXIST' })),
    ls: async () => ['couvert', 'rn_image_picker_lib_temp_8f3a.jpg'],
    unlink: jest.fn(),
    writeFile: jest.fn(),
    appendFile: jest.fn(),
    mv: jest.fn(),
    slice: jest.fn(),
    readFile: async () => 'JVBERg==',
    stat: async () => ({ size: 1 }),
  },
}));

it('keeps uploads outside the cache directory', () => {
  expect(files.getUri('uploads/page')).toBe(
    'file:///Documents/couvert/uploads/page',
  );
});

it('excludes the permanent directory from backups', async () => {
  await initializeFiles();

  expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith(
    '/Documents/couvert',
  );
});

it('percent-encodes a URI', () => {
  expect(files.getUri('temporary/Zürich 1.pdf')).toBe(
    'file:///Caches/couvert/temporary/Z%C3%BCrich%201.pdf',
  );
});

it('decodes the URI of an imported file', async () => {
  await importFile('file:///tmp/Z%C3%BCrich%201.pdf', 'Bill.pdf');

  expect(BlobUtil.fs.mv).toHaveBeenCalledWith(
    '/tmp/Zürich 1.pdf',
    expect.stringMatching(/\/Bill\.pdf$/),
  );
});

it("deletes the photo picker's copies of an earlier run", async () => {
  jest.mocked(BlobUtil.fs.unlink).mockClear();

  await initializeFiles();

  expect(jest.mocked(BlobUtil.fs.unlink).mock.calls).toEqual([
    ['/Caches/rn_image_picker_lib_temp_8f3a.jpg'],
  ]);
});

it('writes bytes as base64', async () => {
  await files.writeBytes('temporary/scan.pdf', Buffer.from('%PDF'));

  expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith(
    '/Caches/couvert/temporary/scan.pdf',
    'JVBERg==',
    'base64',
  );
});

it('appends a file by its path', async () => {
  await files.appendFile('uploads/page.jpg', 'temporary/scan.pdf');

  expect(BlobUtil.fs.appendFile).toHaveBeenCalledWith(
    '/Caches/couvert/temporary/scan.pdf',
    '/Documents/couvert/uploads/page.jpg',
    'uri',
  );
});

it('reads only a slice for the first bytes of a file', async () => {
  const bytes = await files.readFirstBytes('temporary/Beleg.dat', 4);

  expect(BlobUtil.fs.slice).toHaveBeenCalledWith(
    '/Caches/couvert/temporary/Beleg.dat',
    expect.any(String),
    0,
    4,
  );
  expect(Buffer.from(bytes).toString()).toBe('%PDF');
});

describe('downloadFile', () => {
  function startDownload() {
    const response = createDeferred<object>();
    const task = Object.assign(response.promise, { progress: jest.fn() });
    const finishTask = () =>
      response.resolve({ info: () => ({ status: 200 }) });
    (BlobUtil.config as jest.Mock).mockReturnValue({ fetch: () => task });
    const onProgress = jest.fn();
    const download = files.downloadFile({
      url: 'https://api.couvert.test/exports/1',
      headers: {},
      destination: 'temporary/export.zip',
      signal: new AbortController().signal,
      onProgress,
    });
    const [emitProgress] = task.progress.mock.calls[0];
    return { download, finishTask, emitProgress, onProgress };
  }

  it('reports the size of the file for a response without Content-Length', async () => {
    const { emitProgress, onProgress } = startDownload();

    await emitProgress(0, -1);

    expect(onProgress).toHaveBeenCalledWith(1);
  });

  it('ignores a progress event that arrives after the download', async () => {
    const { download, finishTask, emitProgress, onProgress } = startDownload();
    finishTask();
    await download;

    await emitProgress(100, 100);

    expect(onProgress).not.toHaveBeenCalled();
  });
});
