import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import type { TextColor } from '../../theme/themes';
import {
  fontWeights,
  maxFontScales,
  typography,
  type FontWeight,
  type TextVariant,
} from '../../theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  weight,
  color = 'primary',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { textColors } = useTheme();

  return (
    <Text
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={
        variant === 'micro' ? maxFontScales.bar : maxFontScales.content
      }
      style={[
        styles[variant],
        { color: textColors[color], textAlign: align },
        weight && { fontWeight: fontWeights[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(typography);
