import { isQRIBAN, isValidIBAN } from 'ibantools';

/** Removes whitespace, dots and hyphens, and converts to upper case. */
export function normalizeIban(text: string): string {
  return text.replace(/[\s.-]/g, '').toUpperCase();
}

export function formatIban(text: string): string {
  return normalizeIban(text).replace(/.{4}(?!$)/g, '$& ');
}

export function isValidIban(text: string): boolean {
  return isValidIBAN(normalizeIban(text));
}

export function isQrIban(text: string): boolean {
  return isQRIBAN(normalizeIban(text));
}
