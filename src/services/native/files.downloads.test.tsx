import { DeviceEventEmitter, NativeModules } from 'react-native';

import { files } from './files';

const EVENT_NAMES = [
  'Progress',
  'Progress-upload',
  'State',
  'Expire',
  'ServerPush',
];

// The library's JavaScript, with its patch, runs against this native module.
jest.mock('react-native-blob-util', () => {
  jest.requireActual('react-native').NativeModules.ReactNativeBlobUtil = {
    getConstants: () => ({ DocumentDir: '/Documents', CacheDir: '/Caches' }),
    addListener() {},
    removeListeners() {},
    enableProgressReport() {},
    cancelRequest() {},
    fetchBlobForm() {},
    fetchBlob: jest.fn(),
  };
  return jest.requireActual('react-native-blob-util');
});

function startDownload(signal = new AbortController().signal) {
  const download = files.downloadFile({
    url: 'https://api.couvert.test/documents/1/pdf',
    headers: {},
    destination: 'temporary/document.pdf',
    signal,
    onProgress() {},
  });
  return {
    download,
    completeRequest:
      NativeModules.ReactNativeBlobUtil.fetchBlob.mock.lastCall.at(-1),
  };
}

function listSubscribedEvents() {
  return EVENT_NAMES.filter(
    name => DeviceEventEmitter.listenerCount(`ReactNativeBlobUtil${name}`) > 0,
  );
}

it('returns the status and the headers of the response', async () => {
  const { download, completeRequest } = startDownload();

  completeRequest(null, 'path', '/document.pdf', {
    status: 404,
    headers: { Server: 'nginx' },
  });

  expect(await download).toEqual({ status: 404, headers: { Server: 'nginx' } });
});

it('rejects on a network error', async () => {
  const { download, completeRequest } = startDownload();

  completeRequest('Download interrupted.');

  await expect(download).rejects.toThrow('Download interrupted.');
});

it('leaves no listener after a download', async () => {
  const { download, completeRequest } = startDownload();

  completeRequest(null, 'path', '/document.pdf', { status: 200 });
  await download;

  expect(listSubscribedEvents()).toEqual([]);
});

it('leaves no listener after an abort', async () => {
  const controller = new AbortController();
  const { download } = startDownload(controller.signal);

  controller.abort();

  await expect(download).rejects.toThrow('canceled');
  expect(listSubscribedEvents()).toEqual([]);
});
