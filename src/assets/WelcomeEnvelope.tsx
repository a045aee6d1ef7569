import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { artworkColors } from './artworkColors';

/** The artwork keeps its colours in both themes. */
const COLORS = {
  paper: artworkColors.paper,
  heading: '#1D283A',
  text: artworkColors.textLine,
  tableRow: '#EEF2F7',
  letterhead: '#0F8B74',
  back: '#7DB4FB',
  sides: artworkColors.paperEdge,
  front: '#E8F0FE',
};

const TEXT_LINES = [
  { x: 234, y: 84, width: 30 },
  { x: 234, y: 90, width: 26 },
  { x: 234, y: 96, width: 22 },
  { x: 131, y: 122, width: 46 },
  { x: 131, y: 131, width: 128 },
  { x: 131, y: 138, width: 120 },
  { x: 131, y: 145, width: 84 },
];

const TABLE_ROW_OFFSETS = [156, 168, 180];

/** An open envelope with a letter, scaled to fit its parent. */
export function WelcomeEnvelope() {
  return (
    <Svg
      viewBox="0 0 390 360"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      <Circle cx={195} cy={188} r={178} fill={COLORS.paper} opacity={0.06} />
      <Circle cx={195} cy={188} r={130} fill={COLORS.paper} opacity={0.08} />
      <Path d="M85 172 195 92 305 172V280H85Z" fill={COLORS.back} />
      <Rect
        x={115}
        y={46}
        width={160}
        height={220}
        rx={5}
        fill={COLORS.paper}
      />
      <Path d="m131 71 5-10 3 6 2-3 4 7Z" fill={COLORS.letterhead} />
      <Rect
        x={149}
        y={64}
        width={30}
        height={5}
        rx={2.5}
        fill={COLORS.letterhead}
      />
      <Rect
        x={131}
        y={108}
        width={68}
        height={5}
        rx={2.5}
        fill={COLORS.heading}
      />
      {TEXT_LINES.map(line => (
        <Rect key={line.y} {...line} height={3} rx={1.5} fill={COLORS.text} />
      ))}
      {TABLE_ROW_OFFSETS.map(y => (
        <Rect
          key={y}
          x={131}
          y={y}
          width={128}
          height={9}
          rx={2}
          fill={COLORS.tableRow}
        />
      ))}
      <Path
        d="M85 172 195 240 305 172V286a16 16 0 0 1-16 16H101a16 16 0 0 1-16-16Z"
        fill={COLORS.sides}
      />
      <Path
        d="M89 297 181 231a24 24 0 0 1 28 0l92 66a16 16 0 0 1-12 5H101a16 16 0 0 1-12-5Z"
        fill={COLORS.front}
      />
    </Svg>
  );
}
