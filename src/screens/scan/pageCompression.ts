import type {
  CompressionOptions,
  DeviceServices,
  FilePath,
  StoredFile,
} from '../../services/types';

const TARGET_PAGE_BYTES = 400 * 1024;

/** At 2,600 pixels, an A4 page that fills the frame has about 200 dpi. */
const PREFERRED_COMPRESSION: CompressionOptions = {
  maxEdgePixels: 2600,
  quality: 55,
};

const STRONGER_COMPRESSIONS: CompressionOptions[] = [
  { maxEdgePixels: 2400, quality: 40 },
  { maxEdgePixels: 2200, quality: 25 },
];

/**
 * Replaces the photo at `photoPath` with the least compressed JPEG within `TARGET_PAGE_BYTES`.
 * The strongest compression is accepted at any size, because legibility matters more.
 */
export async function compressPage(
  { files, imageCompressor }: Pick<DeviceServices, 'files' | 'imageCompressor'>,
  photoPath: FilePath,
): Promise<StoredFile> {
  let image = await imageCompressor.compressImage(
    photoPath,
    PREFERRED_COMPRESSION,
  );
  for (const options of STRONGER_COMPRESSIONS) {
    if (image.sizeBytes <= TARGET_PAGE_BYTES) {
      break;
    }
    await files.deletePath(image.path);
    image = await imageCompressor.compressImage(photoPath, options);
  }
  await files.deletePath(photoPath);
  return image;
}
