const THOUSANDS_SEPARATOR = '’';
const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00A0';
const MILLION = 1_000_000;

const CURRENCY_SYMBOL_PATTERNS = {
  CHF: /^(?:CHF|S?Fr\.?)|(?:CHF|S?Fr\.?)$/i,
  EUR: /^(?:EUR|€)|(?:EUR|€)$/i,
};

/** The Swiss notation for whole francs: "80.–" or "80.--". */
const ZERO_CENTS_PATTERN = /([.,])[-–—]{1,2}$/;

/** Each pattern captures the integer part and the decimal places. */
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^(\d{1,3}(?:['’‘`´\s]\d{3})+)(?:[.,](\d{0,2}))?$/,
  /^(\d{1,3}(?:,\d{3})+)\.(\d{0,2})$/,
  /^(\d{1,3}(?:\.\d{3})+),(\d{0,2})$/,
];

/** "1,234" can be read as one thousand or as one franc. */
const AMBIGUOUS_AMOUNT_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

export type Currency = keyof typeof CURRENCY_SYMBOL_PATTERNS;

/** Converts a decimal string with at most two decimal places to integer cents. */
export function toCents(amount: string): number {
  return Math.round(Number(amount) * 100);
}

function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+(?!\d))/g, THOUSANDS_SEPARATOR);
}

// Intl.NumberFormat is not used, because its de-CH separators vary by operating system.
export function formatAmount(amount: string): string {
  const cents = toCents(amount);
  const sign = cents < 0 ? MINUS_SIGN : '';
  return sign + groupThousands((Math.abs(cents) / 100).toFixed(2));
}

export function formatSignedAmount(amount: string): string {
  return (toCents(amount) > 0 ? '+' : '') + formatAmount(amount);
}

/** Returns at most seven characters, for a chart label. */
export function formatRoundedAmount(amount: string): string {
  const francs = Math.round(Number(amount));
  return francs < MILLION
    ? groupThousands(francs.toString())
    : `${(francs / MILLION).toFixed(1)}M`;
}

export function formatMoney(amount: string, currency: string): string {
  return currency + NO_BREAK_SPACE + formatAmount(amount);
}

function removeCurrencySymbol(text: string, currency: Currency): string {
  return text.trim().replace(CURRENCY_SYMBOL_PATTERNS[currency], '').trim();
}

/**
 * Parses a typed amount, such as "1'234.50", "1 234,50" or "Fr. 80.–", to a decimal string.
 * Returns null if `text` is malformed, is ambiguous or names another currency than `currency`.
 */
export function parseAmount(
  text: string,
  currency: Currency = 'CHF',
): string | null {
  const numeral = removeCurrencySymbol(text, currency).replace(
    ZERO_CENTS_PATTERN,
    '$1',
  );
  const match = AMOUNT_PATTERNS.map(pattern => pattern.exec(numeral)).find(
    Boolean,
  );
  if (!match || !/\d/.test(numeral)) {
    return null;
  }
  const [, integerPart = '', decimalPlaces = ''] = match;
  const integerDigits = integerPart.replace(/\D/g, '').replace(/^0+/, '');
  return `${integerDigits || '0'}.${decimalPlaces.padEnd(2, '0')}`;
}

export function isAmbiguousAmount(
  text: string,
  currency: Currency = 'CHF',
): boolean {
  return AMBIGUOUS_AMOUNT_PATTERN.test(removeCurrencySymbol(text, currency));
}
