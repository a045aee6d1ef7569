import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';

import { useTheme } from '../../theme/ThemeProvider';
import type { TextColor } from '../../theme/themes';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** A decorative glyph. The enclosing control provides the accessible name. */
export function Icon({ name, size = 22, color = 'primary' }: IconProps) {
  const { textColors } = useTheme();

  return (
    <Ionicons aria-hidden name={name} size={size} color={textColors[color]} />
  );
}
