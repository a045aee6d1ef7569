import { createTemporaryPath } from '../../src/services/filePaths';
import type { ImageCompressor, StoredFile } from '../../src/services/types';
import { readBlob, writeBlob } from './blobStore';

export async function writeJpeg(
  image: ImageBitmap | HTMLCanvasElement,
  scale: number,
  quality: number,
): Promise<StoredFile> {
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: quality / 100,
  });
  const path = createTemporaryPath('image.jpg');
  await writeBlob(path, blob);
  return { path, sizeBytes: blob.size };
}

export const imageCompressor: ImageCompressor = {
  async compressImage(source, { maxEdgePixels, quality }) {
    const image = await createImageBitmap(readBlob(source));
    const scale = Math.min(
      1,
      maxEdgePixels / Math.max(image.width, image.height),
    );
    return writeJpeg(image, scale, quality);
  },
};
