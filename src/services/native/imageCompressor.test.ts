import ImageResizer from '@bam.tech/react-native-image-resizer';
import BlobUtil from 'react-native-blob-util';

import { imageCompressor } from './imageCompressor';

const OPTIONS = { maxEdgePixels: 2600, quality: 70 };

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({
    uri: 'file:///Caches/8F3A.JPEG',
  })),
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/Caches' },
    exists: async () => false,
    mkdir: jest.fn(),
    mv: jest.fn(),
    stat: async () => ({ size: 310_000 }),
  },
}));

it('scales down to a JPEG without metadata', async () => {
  await imageCompressor.compressImage('temporary/photo.jpg', OPTIONS);

  expect(ImageResizer.createResizedImage).toHaveBeenLastCalledWith(
    'file:///Caches/couvert/temporary/photo.jpg',
    2600,
    2600,
    'JPEG',
    70,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

it("moves the result out of the library's directory", async () => {
  const { path } = await imageCompressor.compressImage(
    'temporary/photo.jpg',
    OPTIONS,
  );

  expect(BlobUtil.fs.mv).toHaveBeenLastCalledWith(
    '/Caches/8F3A.JPEG',
    `/Caches/couvert/${path}`,
  );
});

it('rejects when the image cannot be decoded', async () => {
  jest
    .mocked(ImageResizer.createResizedImage)
    .mockRejectedValueOnce(new Error('Unable to load source image from path'));

  await expect(
    imageCompressor.compressImage('temporary/photo.jpg', OPTIONS),
  ).rejects.toThrow('Unable to load');
});
