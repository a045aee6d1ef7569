import {
  formatAmount,
  formatMoney,
  formatRoundedAmount,
  formatSignedAmount,
  isAmbiguousAmount,
  parseAmount,
  toCents,
} from './money';

describe('parseAmount', () => {
  it.each([
    ['80', '80.00'],
    ['80.5', '80.50'],
    ['80,50', '80.50'],
    ['80.–', '80.00'],
    ['80.--', '80.00'],
    ['.30', '0.30'],
    ['007.50', '7.50'],
    ["1'234.50", '1234.50'],
    ['1’234.50', '1234.50'],
    ['1’234', '1234.00'],
    ['1 234,50', '1234.50'],
    ['1\u202F234,50', '1234.50'],
    ['1,234.50', '1234.50'],
    ['1.234,50', '1234.50'],
    ['1.234,–', '1234.00'],
    [' CHF 999’999.99 ', '999999.99'],
    ['Fr. 80.-', '80.00'],
  ])('parses %j as %s', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  it.each([
    '',
    '.',
    '.–',
    'abc',
    '-80',
    '1e3',
    '12 34',
    '1.2.3',
    '0.125',
    '1,234',
    '1.234',
  ])('rejects %j', text => {
    expect(parseAmount(text)).toBeNull();
  });

  it('accepts the symbol of the given currency', () => {
    expect(parseAmount('80,50 €', 'EUR')).toBe('80.50');
  });

  it('rejects the symbol of another currency', () => {
    expect(parseAmount('EUR 80.50', 'CHF')).toBeNull();
  });
});

describe('isAmbiguousAmount', () => {
  it.each([
    ['1,234', true],
    ['12.345', true],
    ['CHF 1,234', true],
    ['0.125', false],
    ['1’234', false],
    ['1,23', false],
  ])('classifies %j as %s', (text, expected) => {
    expect(isAmbiguousAmount(text)).toBe(expected);
  });
});

describe('formatAmount', () => {
  it.each([
    ['0', '0.00'],
    ['80.5', '80.50'],
    ['1234.50', '1’234.50'],
    ['999999999.99', '999’999’999.99'],
    ['-1064.90', '−1’064.90'],
  ])('formats %s as %s', (amount, expected) => {
    expect(formatAmount(amount)).toBe(expected);
  });
});

it('formats money with the currency first and no line break after it', () => {
  expect(formatMoney('1234.5', 'CHF')).toBe('CHF\u00A01’234.50');
});

it('formats a credit with a plus sign', () => {
  expect(formatSignedAmount('300.00')).toBe('+300.00');
});

it.each([
  ['1646.80', '1’647'],
  ['999999.99', '1.0M'],
])('rounds %s to the chart label %s', (amount, expected) => {
  expect(formatRoundedAmount(amount)).toBe(expected);
});

it('converts to cents without a floating-point error', () => {
  expect(toCents('1.15')).toBe(115);
});
