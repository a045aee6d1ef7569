import ImageResizer from '@bam.tech/react-native-image-resizer';

import type { ImageCompressor } from '../types';
import { files, importFile } from './files';

const ROTATION_DEGREES = 0;
const OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

export const imageCompressor: ImageCompressor = {
  async compressImage(source, { maxEdgePixels, quality }) {
    // The library applies the EXIF orientation to the pixels on both platforms.
    const { uri } = await ImageResizer.createResizedImage(
      files.getUri(source),
      maxEdgePixels,
      maxEdgePixels,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return importFile(uri, 'page.jpg');
  },
};
