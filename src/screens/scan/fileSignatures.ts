/** A PDF may have this many bytes before its header. */
export const SIGNATURE_BYTE_COUNT = 1024;

const IMAGE_SIGNATURES = [
  ['\xff\xd8\xff', 'image/jpeg'],
  ['\x89PNG', 'image/png'],
  ['II*\0', 'image/tiff'],
  ['MM\0*', 'image/tiff'],
] as const;
const HEIC_SIGNATURE = /^.{4}ftyp(.{4}){0,8}he[iv][cxms]/s;
/** A ZIP archive whose first entry belongs to an Office package. */
const OFFICE_SIGNATURE =
  /^PK.{28}(\[Content_Types\]|(_rels|docProps|customXml|word|xl)\/)/s;
const UTF16_SIGNATURE = /^(\xff\xfe|\xfe\xff)/;

/**
 * Returns the MIME type of the file that starts with `firstBytes`, or null if it cannot be
 * supported. Whether an Office package is a DOCX or an XLSX file is left to the server.
 */
export function detectMimeType(firstBytes: Uint8Array): string | null {
  const start = String.fromCharCode(...firstBytes);
  const image = IMAGE_SIGNATURES.find(([prefix]) => start.startsWith(prefix));
  if (image) {
    return image[1];
  }
  if (HEIC_SIGNATURE.test(start)) {
    return 'image/heic';
  }
  if (start.startsWith('PK\x03\x04')) {
    return OFFICE_SIGNATURE.test(start) ? 'application/octet-stream' : null;
  }
  if (start.includes('%PDF-')) {
    return 'application/pdf';
  }
  const isText = UTF16_SIGNATURE.test(start) || !start.includes('\0');
  return isText ? 'text/plain' : null;
}
