import { degrees, PageSizes, PDFDocument } from 'pdf-lib';

import type { FileStore } from '../services/types';
import type { PageImage } from '../store/uploadQueueSlice';

const [, A4_HEIGHT_POINTS] = PageSizes.A4;

/** Merges JPEG pages into one PDF without re-encoding them. */
export async function createScanPdf(
  files: FileStore,
  pages: PageImage[],
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const { path, rotation } of pages) {
    const image = await pdf.embedJpg(await files.readBase64(path));
    const size = image.scaleToFit(A4_HEIGHT_POINTS, A4_HEIGHT_POINTS);
    const page = pdf.addPage([size.width, size.height]);
    page.drawImage(image, size);
    page.setRotation(degrees(rotation));
  }
  return pdf.save({ useObjectStreams: false });
}
