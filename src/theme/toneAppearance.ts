import type { ViewStyle } from 'react-native';

import type { TextColor, Theme, Tone } from './themes';

type ToneAppearance = {
  containerStyle: ViewStyle;
  textColor: TextColor;
};

/**
 * Returns a background and a text colour with sufficient contrast.
 * `isSolid` applies to `accent` and `danger` only; the other fills are too light for white text.
 */
export function getToneAppearance(
  theme: Theme,
  tone: Tone,
  isSolid: boolean,
): ToneAppearance {
  if (isSolid && (tone === 'accent' || tone === 'danger')) {
    return {
      containerStyle: { backgroundColor: theme.tones[tone].fill },
      textColor: 'onFill',
    };
  }
  return {
    containerStyle: {
      backgroundColor: theme.tones[tone].tint,
      borderColor: theme.colors.border,
      borderWidth: tone === 'neutral' ? 1 : 0,
    },
    textColor: tone,
  };
}
