import { parseWebLink } from './webLinks';

it.each([
  ['https://shop.example/bill?id=1', 'shop.example'],
  [' HTTP://Shop.Example:8080 ', 'shop.example'],
  ['https://shop.example/@bank.example', 'shop.example'],
])('reads the host of %s', (address, expected) => {
  expect(parseWebLink(address)?.host).toBe(expected);
});

it.each([
  'couvert://invitation/abc',
  'file:///data/document.pdf',
  'tel:0900123456',
  'https://bank.example@shop.example',
  'https://bank.example:1@shop.example',
  'https://shop.example\\.bank.example',
  'https://b\u0430nk.example',
])('refuses %s', address => {
  expect(parseWebLink(address)).toBeNull();
});
