import { resolveApiUrl } from './apiUrl';

it('removes a trailing slash', () => {
  expect(resolveApiUrl('https://api.couvert.example/', false)).toBe(
    'https://api.couvert.example',
  );
});

it.each(['', 'http://api.couvert.example'])(
  'refuses %p in a release build',
  url => {
    expect(() => resolveApiUrl(url, false)).toThrow(
      'COUVERT_API_URL must start with https://',
    );
  },
);

it('accepts HTTP in a debug build', () => {
  expect(resolveApiUrl('http://laptop.local:8000', true)).toBe(
    'http://laptop.local:8000',
  );
});

it('defaults to the development server in a debug build', () => {
  expect(resolveApiUrl('', true)).toBe('http://localhost:8000');
});
