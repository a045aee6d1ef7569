import { Circle, G, Path, Rect } from 'react-native-svg';

import { artworkColors } from './artworkColors';

const {
  deepBlue,
  brandBlue,
  blue,
  lightBlue,
  paleBlue,
  paper,
  paperEdge,
  textLine,
} = artworkColors;

export const ILLUSTRATION_WIDTH = 240;
export const ILLUSTRATION_HEIGHT = 180;

/** The dots around the disc of every illustration. */
export const illustrationDots = (
  <G fill={paleBlue}>
    <Circle cx={22} cy={56} r={5} />
    <Circle cx={30} cy={142} r={3} />
    <Circle
      cx={216}
      cy={40}
      r={7}
      fill="none"
      stroke={paleBlue}
      strokeWidth={2.5}
    />
  </G>
);

export const illustrations = {
  camera: (
    <G>
      <Rect x={96} y={44} width={48} height={26} rx={9} fill={deepBlue} />
      <Rect x={56} y={58} width={128} height={88} rx={16} fill={blue} />
      <Circle cx={120} cy={102} r={31} fill={paper} />
      <Circle cx={120} cy={102} r={22} fill={deepBlue} />
      <Circle cx={112} cy={94} r={6} fill={paleBlue} />
      <Rect x={68} y={70} width={14} height={8} rx={4} fill={paleBlue} />
    </G>
  ),
  documents: (
    <G>
      <G transform="rotate(-10 100 100)">
        <Rect x={64} y={42} width={84} height={108} rx={8} fill={blue} />
      </G>
      <G transform="rotate(8 140 100)">
        <Rect x={94} y={40} width={84} height={108} rx={8} fill={paleBlue} />
      </G>
      <Rect
        x={78}
        y={32}
        width={86}
        height={116}
        rx={8}
        fill={paper}
        stroke={paperEdge}
        strokeWidth={1.5}
      />
      <Rect x={90} y={46} width={30} height={6} rx={3} fill={brandBlue} />
      <Path
        d="M92.5 62.5h57M92.5 73.5h48M92.5 84.5h39M92.5 102.5h57M92.5 113.5h35"
        stroke={textLine}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </G>
  ),
  mail: (
    <G>
      <Path d="M58 84 120 40l62 44v50H58z" fill={deepBlue} />
      <Rect
        x={76}
        y={30}
        width={88}
        height={90}
        rx={8}
        fill={paper}
        stroke={paperEdge}
        strokeWidth={1.5}
      />
      <Rect x={88} y={44} width={30} height={6} rx={3} fill={brandBlue} />
      <Path
        d="M90.5 60.5h59M90.5 71.5h50M90.5 82.5h41"
        stroke={textLine}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path
        d="M58 84l62 38 62-38v62a10 10 0 0 1-10 10H68a10 10 0 0 1-10-10z"
        fill={blue}
      />
      <Path
        d="M61 153l52-37a12 12 0 0 1 14 0l52 37a10 10 0 0 1-7 3H68a10 10 0 0 1-7-3z"
        fill={lightBlue}
      />
    </G>
  ),
};

export type IllustrationName = keyof typeof illustrations;
