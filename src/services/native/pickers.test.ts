import {
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';

import { initializeI18n } from '../../i18n/initializeI18n';
import { pickers } from './pickers';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { allFiles: '*/*' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(async () => [
    { status: 'success', localUri: 'file:///cache/document' },
  ]),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    ls: async () => ['rn_image_picker_lib_temp_1c2d.jpg'],
    unlink: jest.fn(),
    exists: async () => false,
    mkdir: jest.fn(),
    mv: jest.fn(),
    stat: async () => ({ size: 1 }),
  },
}));

beforeAll(() => initializeI18n('en'));
afterEach(() => jest.useRealTimers());

it('returns an empty result when the user cancels', async () => {
  jest
    .mocked(pick)
    .mockRejectedValue(
      Object.assign(new Error(), { code: 'OPERATION_CANCELED' }),
    );

  expect(await pickers.pickFiles()).toEqual({
    files: [],
    unreadableFileNames: [],
  });
});

it('offers files with any extension', async () => {
  jest.mocked(pick).mockResolvedValue([{} as DocumentPickerResponse]);

  await pickers.pickFiles();

  expect(pick).toHaveBeenLastCalledWith(
    expect.objectContaining({ type: ['*/*'] }),
  );
});

it('names a file that cannot be copied and returns the others', async () => {
  const documents = [{ name: 'Cloud.pdf' }, { name: 'Local.pdf' }];
  jest
    .mocked(pick)
    .mockResolvedValue(
      documents as [DocumentPickerResponse, DocumentPickerResponse],
    );
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValueOnce([
      { status: 'error', sourceUri: '', copyError: 'Offline' },
    ]);

  expect(await pickers.pickFiles()).toMatchObject({
    files: [{ fileName: 'Local.pdf' }],
    unreadableFileNames: ['Cloud.pdf'],
  });
});

it('names photos by date and number', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') });
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [
      { uri: 'file:///tmp/8F3A.png', fileName: '8F3A.png', fileSize: 1 },
    ],
  });

  expect((await pickers.pickPhotos()).files).toMatchObject([
    { fileName: 'Photo 09.01.2027 (1).png' },
  ]);
});

it('names a photo that failed to load and returns the others', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') });
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [
      { uri: 'file:///tmp/1C2D.jpg', fileName: '1C2D.jpg' },
      { uri: 'file:///tmp/8F3A.png', fileName: '8F3A.png', fileSize: 1 },
    ],
  });

  expect(await pickers.pickPhotos()).toMatchObject({
    files: [{ fileName: 'Photo 09.01.2027 (2).png' }],
    unreadableFileNames: ['Photo 09.01.2027 (1).jpg'],
  });
});

it('deletes the second copy that Android makes of a photo', async () => {
  jest.mocked(BlobUtil.fs.unlink).mockClear();
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [
      { uri: 'file:///cache/rn_image_picker_lib_temp_8f3a.jpg', fileSize: 1 },
    ],
  });

  await pickers.pickPhotos();

  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith(
    '/cache/rn_image_picker_lib_temp_1c2d.jpg',
  );
});

it('rejects when the photo library reports an error', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });

  await expect(pickers.pickPhotos()).rejects.toThrow('errorCode=others');
});
