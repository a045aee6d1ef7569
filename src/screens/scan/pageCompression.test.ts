import { createTestServices } from '../../../test/createTestServices';
import { compressPage } from './pageCompression';

it.each([
  [[400, 300, 200], 400],
  [[401, 300, 200], 300],
  [[900, 700, 500], 500],
])(
  'chooses, from successive results of %p KB, the one of %i KB',
  async (sizes, expectedSize) => {
    const services = createTestServices();
    for (const size of sizes) {
      services.imageCompressor.compressImage.mockResolvedValueOnce({
        path: `temporary/${size}`,
        sizeBytes: size * 1024,
      });
    }

    const image = await compressPage(services, 'temporary/photo.jpg');

    expect(image.path).toBe(`temporary/${expectedSize}`);
  },
);

it('deletes the full-resolution photo', async () => {
  const services = createTestServices();
  await services.files.writeBytes('temporary/photo.jpg', new Uint8Array(1));

  await compressPage(services, 'temporary/photo.jpg');

  expect(await services.files.hasFile('temporary/photo.jpg')).toBe(false);
});
