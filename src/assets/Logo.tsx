import Svg, { G, Path, Rect } from 'react-native-svg';

import { artworkColors } from './artworkColors';

interface LogoProps {
  size: number;
  /** `bare` omits the blue background and crops to the mark. */
  shape?: 'square' | 'circle' | 'bare';
}

export function Logo({ size, shape = 'square' }: LogoProps) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={shape === 'bare' ? '200 200 624 624' : '0 0 1024 1024'}
    >
      {shape !== 'bare' && (
        <Rect
          width={1024}
          height={1024}
          rx={shape === 'circle' ? 512 : 228}
          fill={artworkColors.brandBlue}
        />
      )}
      <G strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M288 318H736L512 524Z"
          fill={artworkColors.paleBlue}
          stroke={artworkColors.paleBlue}
          strokeWidth={56}
        />
        <Path
          d="M788 428V392a96 96 0 0 0-96-96H332a96 96 0 0 0-96 96V632a96 96 0 0 0 96 96H692a96 96 0 0 0 96-96V596"
          fill="none"
          stroke={artworkColors.paper}
          strokeWidth={72}
        />
      </G>
    </Svg>
  );
}
