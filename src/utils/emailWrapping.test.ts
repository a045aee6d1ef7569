import { Dimensions } from 'react-native';
import { allowEmailWrapping } from './emailWrapping';

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
}

describe('allowEmailWrapping', () => {
  beforeEach(() => setFontScale(1));

  it('returns a short address unchanged', () => {
    expect(allowEmailWrapping('lena@mail.example')).toBe('lena@mail.example');
  });

  it('inserts zero-width spaces after the dots of the local part and before the domain', () => {
    expect(allowEmailWrapping('marie.antoinette.vonallmen@mail.example')).toBe(
      'marie.\u200Bantoinette.\u200Bvonallmen\u200B@mail.example',
    );
  });

  it('lets a row title wrap that would fit as text', () => {
    expect(allowEmailWrapping('mia.vonallmen@mail.example', 'rowTitle')).toBe(
      'mia.\u200Bvonallmen\u200B@mail.example',
    );
  });

  it('lets a short address wrap at a large font scale', () => {
    setFontScale(2);

    expect(allowEmailWrapping('lena@mail.example')).toBe(
      'lena\u200B@mail.example',
    );
  });
});
