import { Icon, type IconName } from './Icon';
import { Tile, type TileAppearanceProps } from './Tile';

interface IconTileProps extends Partial<TileAppearanceProps> {
  icon: IconName;
}

export function IconTile({
  icon,
  tone = 'accent',
  shape = 'square',
  size = 40,
  isSolid = false,
}: IconTileProps) {
  return (
    <Tile shape={shape} size={size} tone={tone} isSolid={isSolid}>
      {textColor => (
        <Icon
          name={icon}
          size={Math.round(size * 0.35 + 6)}
          color={textColor}
        />
      )}
    </Tile>
  );
}
