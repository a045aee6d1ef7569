const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;

/** Formats `sizeBytes` as "412 KB", "1.2 MB" or "2 GB". A non-empty file is at least "1 KB". */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes >= 1000 * MEGABYTE) {
    return `${Number((sizeBytes / GIGABYTE).toFixed(1))} GB`;
  }
  if (sizeBytes >= 1000 * KILOBYTE) {
    return `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`;
  }
  return `${Math.ceil(sizeBytes / KILOBYTE)} KB`;
}
