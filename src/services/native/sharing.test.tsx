import { sharing } from './sharing';

const mockOpen = jest.fn();

jest.mock('react-native-share', () =>
  jest.requireActual('react-native-share/src'),
);
jest.mock('react-native-share/src/codegenSpec/NativeRNShare', () => ({
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: (options: object) => mockOpen(options),
}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/Caches' } },
}));

function shareBill() {
  return sharing.shareFile('temporary/Zürich.pdf', 'application/pdf');
}

it('shares the file from the cache directory', async () => {
  mockOpen.mockResolvedValueOnce({ success: true, message: 'OK' });

  await shareBill();

  expect(JSON.stringify(mockOpen.mock.lastCall)).toContain(
    'file:///Caches/couvert/temporary/Z%C3%BCrich.pdf',
  );
});

it('resolves when the user cancels', async () => {
  mockOpen.mockResolvedValueOnce({ success: false, message: 'CANCELED' });

  await expect(shareBill()).resolves.toBeUndefined();
});

it('rejects when the share sheet fails', async () => {
  mockOpen.mockRejectedValueOnce(new Error('activityError'));

  await expect(shareBill()).rejects.toThrow('activityError');
});
