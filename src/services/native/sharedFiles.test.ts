import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { createMemoryFileStore } from '../../../test/createMemoryFileStore';
import { initializeI18n } from '../../i18n/initializeI18n';
import { listSharedFiles } from '../sharedFiles';
import type { FilePath } from '../types';
import { createSharedFiles } from './sharedFiles';

const INBOX = '/documents/Inbox';
const mockFiles = createMemoryFileStore();
const mockInboxPaths = new Set<string>();

jest.mock('./files', () => ({
  get files() {
    return mockFiles;
  },
  prepareDestination: async (path: string) => path,
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { DocumentDir: '/documents' },
    exists: async (path: string) =>
      [...mockInboxPaths].some(inboxPath => inboxPath.startsWith(path)),
    ls: async () => [...mockInboxPaths].map(path => path.split('/').at(-1)),
    mv: jest.fn(async (source: string, destination: FilePath) => {
      mockInboxPaths.delete(source);
      await mockFiles.writeBytes(destination, Uint8Array.of(1, 2, 3));
    }),
    unlink: async (path: string) => mockInboxPaths.delete(path),
  },
}));

const crashReporter = { recordError: console.error };

function waitForShare(sharedFiles = createSharedFiles(crashReporter)) {
  return new Promise<void>(resolve => sharedFiles.subscribe(resolve));
}

function openUrl(url: string) {
  jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url });
}

beforeAll(() => initializeI18n('en'));
beforeEach(() => mockFiles.deletePath('shared'));

describe('on iOS', () => {
  it('imports every document of a cold start', async () => {
    mockInboxPaths.add(`${INBOX}/Zürich #1.pdf`).add(`${INBOX}/Dentist.jpg`);

    await waitForShare();

    expect(await listSharedFiles(mockFiles)).toMatchObject([
      { fileName: 'Zürich #1.pdf', sizeBytes: 3, isReadable: true },
      { fileName: 'Dentist.jpg', sizeBytes: 3, isReadable: true },
    ]);
  });

  it('imports only the inbox, whatever file a URL names', async () => {
    const share = waitForShare();
    mockInboxPaths.add(`${INBOX}/Rent.pdf`);

    openUrl('file:///documents/couvert/mmkv');
    await share;

    expect(await listSharedFiles(mockFiles)).toMatchObject([
      { fileName: 'Rent.pdf' },
    ]);
  });

  it('names a document that cannot be moved, and empties the inbox', async () => {
    mockInboxPaths.add(`${INBOX}/Rent.pdf`);
    jest.mocked(BlobUtil.fs.mv).mockRejectedValueOnce(new Error('ENOENT'));

    await waitForShare();

    expect(await listSharedFiles(mockFiles)).toMatchObject([
      { fileName: 'Rent.pdf', isReadable: false },
    ]);
    expect(mockInboxPaths.size).toBe(0);
  });
});

describe('on Android', () => {
  const PATH = 'shared/1799636400000-7d9f';

  function writeDescriptor(json: string) {
    return mockFiles.writeBytes(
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
    await mockFiles.writeBytes(PATH, Uint8Array.of(1, 2));
    await writeDescriptor(
      '{"fileName":"..\\/Rent","mimeType":"application\\/pdf"}',
    );

    expect(await listSharedFiles(mockFiles)).toEqual([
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

    expect(await listSharedFiles(mockFiles)).toMatchObject([
      { fileName: 'Document', isReadable: false },
    ]);
  });

  it('omits a file whose descriptor is still being written', async () => {
    await mockFiles.writeBytes(PATH, Uint8Array.of(1, 2));
    await writeDescriptor('');

    expect(await listSharedFiles(mockFiles)).toEqual([]);
  });
});
