import { allowEmailWrapping } from './accountTexts';

describe('allowEmailWrapping', () => {
  it('returns a short address unchanged', () => {
    expect(allowEmailWrapping('lena.b@mail.example')).toBe(
      'lena.b@mail.example',
    );
  });

  it('inserts zero-width spaces after the dots of the local part and before the domain', () => {
    expect(allowEmailWrapping('marie.antoinette.vonallmen@mail.example')).toBe(
      'marie.\u200Bantoinette.\u200Bvonallmen\u200B@mail.example',
    );
  });
});
