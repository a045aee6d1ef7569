import type { Language } from './languages';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;

/** Formats `sizeBytes` as "412 KB", "1.2 MB" or "2 GB". A non-empty file is at least "1 KB". */
export function formatFileSize(sizeBytes: number, language: Language): string {
  // French counts in octets.
  const [kilobyteUnit, megabyteUnit, gigabyteUnit] =
    language === 'fr' ? ['Ko', 'Mo', 'Go'] : ['KB', 'MB', 'GB'];

  if (sizeBytes >= 1000 * MEGABYTE) {
    return `${Number((sizeBytes / GIGABYTE).toFixed(1))} ${gigabyteUnit}`;
  }
  if (sizeBytes >= 1000 * KILOBYTE) {
    return `${Number((sizeBytes / MEGABYTE).toFixed(1))} ${megabyteUnit}`;
  }
  return `${Math.ceil(sizeBytes / KILOBYTE)} ${kilobyteUnit}`;
}
