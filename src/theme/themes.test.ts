import { darkTheme, lightTheme } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function computeLuminance(hexColor: string) {
  return LUMINANCE_WEIGHTS.reduce((luminance, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linearChannel =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearChannel;
  }, 0);
}

function computeContrast(...colors: [string, string]) {
  const luminances = colors.map(color => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme meets WCAG AA', (_name, { colors, tones, textColors }) => {
  it.each(['background', 'surface', 'surfaceMuted'] as const)(
    'for tertiary text on %s',
    surface => {
      expect(
        computeContrast(textColors.tertiary, colors[surface]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(Object.entries(tones))(
    'for text on the %s tint',
    (_tone, { tint, onTint }) => {
      expect(computeContrast(onTint, tint)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  it.each(['accent', 'danger'] as const)('for text on the %s fill', tone => {
    expect(
      computeContrast(textColors.onFill, tones[tone].fill),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('for the subtitle of a selected radio card', () => {
    expect(
      computeContrast(textColors.tertiary, tones.accent.tint),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
