import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import type { TextColor, Tone } from '../../theme/themes';
import { getToneAppearance } from '../../theme/toneAppearance';

export interface TileAppearanceProps {
  tone: Tone;
  shape: 'circle' | 'square';
  size: number;
  isSolid: boolean;
}

interface TileProps extends TileAppearanceProps {
  children: (textColor: TextColor) => ReactNode;
}

/** The decorative shape behind `Avatar` and `IconTile`. */
export function Tile({ tone, shape, size, isSolid, children }: TileProps) {
  const theme = useTheme();
  const { containerStyle, textColor } = getToneAppearance(theme, tone, isSolid);
  const borderRadius =
    shape === 'circle' ? size / 2 : Math.min(size * 0.3, theme.radii.lg);

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        containerStyle,
        { width: size, height: size, borderRadius },
      ]}
    >
      {children(textColor)}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
