import { Buffer } from 'buffer';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { initializeI18n } from '../../i18n/initializeI18n';
import { listSharedFiles } from '../sharedFiles';
import { files } from './files';
import { createSharedFiles } from './sharedFiles';

const INBOX = '/documents/Inbox';

/** The content of each file, by its absolute path. */
const mockContents = new Map<string, Buffer>();

function mockDecodeBase64(base64: string): Buffer {
  return Buffer.from(base64, 'base64');
}

function mockListPaths(root: string): string[] {
  return [...mockContents.keys()].filter(
    path => path === root || path.startsWith(`${root}/`),
  );
}

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { DocumentDir: '/documents', CacheDir: '/caches' },
    mkdir: async () => {},
    exists: async (path: string) => mockListPaths(path).length > 0,
    ls: async (directory: string) =>
      mockListPaths(directory).map(path => path.split('/').at(-1)),
    stat: async (path: string) => ({ size: mockContents.get(path)?.length }),
    readFile: async (path: string) => mockContents.get(path)?.toString(),
    writeFile: async (path: string, base64: string) =>
      mockContents.set(path, mockDecodeBase64(base64)),
    mv: jest.fn(async (source: string, destination: string) => {
      mockContents.set(destination, mockContents.get(source)!);
      mockContents.delete(source);
    }),
    unlink: async (path: string) => mockContents.delete(path),
  },
}));

function addToInbox(fileName: string) {
  mockContents.set(`${INBOX}/${fileName}`, Buffer.from('abc'));
}

const crashReporter = { recordError: console.error };

function waitForShare(sharedFiles = createSharedFiles(crashReporter)) {
  return new Promise<void>(resolve => sharedFiles.subscribe(resolve));
}

function openUrl(url: string) {
  jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url });
}

beforeAll(() => initializeI18n('en'));
beforeEach(() => mockContents.clear());

describe('on iOS', () => {
  it('imports every document of a cold start', async () => {
    addToInbox('Zürich #1.pdf');
    addToInbox('Dentist.jpg');

    await waitForShare();

    expect(await listSharedFiles(files)).toMatchObject([
      { fileName: 'Zürich #1.pdf', sizeBytes: 3, isReadable: true },
      { fileName: 'Dentist.jpg', sizeBytes: 3, isReadable: true },
    ]);
  });

  it('imports only the inbox, whatever file a URL names', async () => {
    const share = waitForShare();
    addToInbox('Rent.pdf');

    openUrl('file:///documents/couvert/mmkv');
    await share;

    expect(await listSharedFiles(files)).toMatchObject([
      { fileName: 'Rent.pdf' },
    ]);
  });

  it('names a document that cannot be moved, and empties the inbox', async () => {
    addToInbox('Rent.pdf');
    jest.mocked(BlobUtil.fs.mv).mockRejectedValueOnce(new Error('ENOENT'));

    await waitForShare();

    expect(await listSharedFiles(files)).toMatchObject([
      { fileName: 'Rent.pdf', isReadable: false },
    ]);
    expect(mockListPaths(INBOX)).toEqual([]);
  });
});

describe('on Android', () => {
  const PATH = 'shared/1799636400000-7d9f';

  function writeDescriptor(json: string) {
    return files.writeBytes(
      `${PATH}-descriptor`,
      new TextEncoder().encode(json),
    );
  }

  it('reports the event of SharedFiles.kt', () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const listener = jest.fn();
    createSharedFiles(crashReporter).subscribe(listener);
    platform.restore();

    DeviceEventEmitter.emit('sharedFilesReceived', null);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reads the files that SharedFiles.kt writes', async () => {
    await files.writeBytes(PATH, Uint8Array.of(1, 2));
    await writeDescriptor(
      '{"fileName":"..\\/Rent","mimeType":"application\\/pdf"}',
    );

    expect(await listSharedFiles(files)).toEqual([
      {
        path: PATH,
        fileName: '../Rent',
        mimeType: 'application/pdf',
        sizeBytes: 2,
        isReadable: true,
      },
    ]);
  });

  it('names a refused URI that has no name', async () => {
    await writeDescriptor('{}');

    expect(await listSharedFiles(files)).toMatchObject([
      { fileName: 'Document', isReadable: false },
    ]);
  });

  it('omits a file whose descriptor is still being written', async () => {
    await files.writeBytes(PATH, Uint8Array.of(1, 2));
    await writeDescriptor('');

    expect(await listSharedFiles(files)).toEqual([]);
  });
});
