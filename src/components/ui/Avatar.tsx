import type { Tone } from '../../theme/themes';
import { getInitials } from '../../utils/initials';
import { AppText } from './AppText';
import { Tile, type TileAppearanceProps } from './Tile';

const NAME_TONES = ['accent', 'info', 'success', 'warning'] as const;

interface AvatarProps extends Partial<TileAppearanceProps> {
  name: string;
}

function getNameTone(name: string): Tone {
  const checksum = Array.from(name).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return NAME_TONES[checksum % NAME_TONES.length] ?? 'accent';
}

/** Initials in a circle for a person, or in a rounded square for a company. */
export function Avatar({
  name,
  shape = 'circle',
  size = 40,
  isSolid = false,
  tone = isSolid ? 'accent' : getNameTone(name),
}: AvatarProps) {
  const fontSize = Math.round(size / 4 + 4);

  return (
    <Tile shape={shape} size={size} tone={tone} isSolid={isSolid}>
      {textColor => (
        <AppText
          allowFontScaling={false}
          weight="semibold"
          color={textColor}
          style={{ fontSize, lineHeight: fontSize * 1.25 }}
        >
          {getInitials(name)}
        </AppText>
      )}
    </Tile>
  );
}
