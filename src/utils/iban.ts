import { isQRIBAN, isValidIBAN } from 'ibantools';

const QR_REFERENCE_PATTERN = /^\d{27}$/;
const CREDITOR_REFERENCE_PATTERN = /^RF\d{2}/;

function removeSeparators(text: string): string {
  return text.replace(/[\s.\u00AD\u200B-\u2015-]/g, '').toUpperCase();
}

function groupInFours(text: string): string {
  return text.replace(/.{4}(?!$)/g, '$& ');
}

/** Returns `text` in upper case, without separators and without a leading "IBAN" label. */
export function normalizeIban(text: string): string {
  return removeSeparators(text).replace(/^IBAN:?/, '');
}

export function formatIban(text: string): string {
  return groupInFours(normalizeIban(text));
}

export function isValidIban(text: string): boolean {
  return isValidIBAN(normalizeIban(text));
}

export function isQrIban(text: string): boolean {
  return isQRIBAN(normalizeIban(text));
}

/** Groups a QR reference or a creditor reference as on a payment slip. Free text is only trimmed. */
export function formatReference(text: string): string {
  const reference = removeSeparators(text);
  if (QR_REFERENCE_PATTERN.test(reference)) {
    return reference.replace(/\B(?=(\d{5})+$)/g, ' ');
  }
  return CREDITOR_REFERENCE_PATTERN.test(reference)
    ? groupInFours(reference)
    : text.trim();
}
