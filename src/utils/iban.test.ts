import {
  formatIban,
  formatReference,
  isQrIban,
  isValidIban,
  normalizeIban,
} from './iban';

it.each([
  'CH93 0076 2011 6238 5295 7',
  'ch9300762011623852957',
  ' CH93-0076-2011-6238-5295-7\n',
  'CH93\u00A00076\u200B2011 6238 5295 7',
  'IBAN: CH93 0076 2011 6238 5295 7',
])('normalises %j', text => {
  expect(normalizeIban(text)).toBe('CH9300762011623852957');
});

it('groups an IBAN in fours', () => {
  expect(formatIban('ch9300762011623852957')).toBe(
    'CH93 0076 2011 6238 5295 7',
  );
});

it.each([
  ['a Swiss IBAN', 'ch93 0076 2011 6238 5295 7', true],
  ['a German IBAN', 'DE89 3704 0044 0532 0130 00', true],
  ['a wrong check digit', 'CH93 0076 2011 6238 5295 8', false],
  ['a missing digit', 'CH93 0076 2011 6238 5295', false],
  ['an empty string', '', false],
])('validates %s', (_description, text, expected) => {
  expect(isValidIban(text)).toBe(expected);
});

it.each([
  ['CH44 3199 9123 0008 8901 2', true],
  ['CH93 0076 2011 6238 5295 7', false],
])('detects whether %s is a QR-IBAN', (text, expected) => {
  expect(isQrIban(text)).toBe(expected);
});

it.each([
  ['210000000003139471430009017', '21 00000 00003 13947 14300 09017'],
  ['rf18539007547034', 'RF18 5390 0754 7034'],
  [' Invoice 2027-14 ', 'Invoice 2027-14'],
])('formats the reference %j as %j', (text, expected) => {
  expect(formatReference(text)).toBe(expected);
});
