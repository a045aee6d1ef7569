import { JpegEmbedder, PageSizes } from 'pdf-lib';

import type { FilePath, FileStore } from '../services/types';
import type { PageImage } from '../store/uploadQueueSlice';
import { createPdfWriter } from './pdfWriter';

const [, A4_HEIGHT_POINTS] = PageSizes.A4;

/** A compressed page has no metadata, so its frame header is near the start. */
const JPEG_HEADER_BYTES = 32 * 1024;

/** The catalog and the page tree come first, then the page, content and image of each page. */
function getPageObjectNumber(pageIndex: number): number {
  return 3 + 3 * pageIndex;
}

/**
 * Merges JPEG pages into the PDF `destination`. The file store copies the images, because base64
 * in JavaScript would block the thread for seconds.
 */
export async function writeScanPdf(
  files: FileStore,
  pages: PageImage[],
  destination: FilePath,
) {
  const writer = await createPdfWriter(files, destination);
  const pageReferences = pages.map(
    (_, index) => `${getPageObjectNumber(index)} 0 R`,
  );
  await writer.appendDictionary('/Type /Catalog /Pages 2 0 R');
  await writer.appendDictionary(
    `/Type /Pages /Count ${pages.length} /Kids [${pageReferences.join(' ')}]`,
  );

  for (const [index, { path, rotation }] of pages.entries()) {
    const image = await JpegEmbedder.for(
      await files.readFirstBytes(path, JPEG_HEADER_BYTES),
    );
    const scale = A4_HEIGHT_POINTS / Math.max(image.width, image.height);
    const width = (image.width * scale).toFixed(4);
    const height = (image.height * scale).toFixed(4);
    const objectNumber = getPageObjectNumber(index);
    await writer.appendDictionary(
      `/Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}] /Rotate ${rotation} ` +
        `/Contents ${objectNumber + 1} 0 R /Resources << /XObject << /Scan ${objectNumber + 2} 0 R >> >>`,
    );
    await writer.appendTextStream(`q ${width} 0 0 ${height} 0 0 cm /Scan Do Q`);
    await writer.appendFileStream(
      `/Type /XObject /Subtype /Image /Filter /DCTDecode /Width ${image.width} /Height ${image.height} ` +
        `/ColorSpace /${image.colorSpace} /BitsPerComponent ${image.bitsPerComponent}`,
      path,
    );
  }
  await writer.appendTrailer();
}
