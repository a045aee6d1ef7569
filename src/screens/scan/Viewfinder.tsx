import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';
import { PHOTO_ASPECT_RATIO } from './scanPages';

// An A4 frame of 334 × 472 in a view box of 390 × 520.
const FRAME_PATH =
  'M40 24H350a12 12 0 0 1 12 12V484a12 12 0 0 1-12 12H40a12 12 0 0 1-12-12V36a12 12 0 0 1 12-12Z';
const CORNERS_PATH = [
  'M28 64V36a12 12 0 0 1 12-12H68',
  'M322 24H350a12 12 0 0 1 12 12V64',
  'M362 456V484a12 12 0 0 1-12 12H322',
  'M68 496H40a12 12 0 0 1-12-12V456',
].join('');

interface ViewfinderProps {
  children: ReactNode;
}

/**
 * Draws the edge frame over the camera view in `children`. That view has the shape of the photo:
 * a full-screen view would crop it, and a framed page would get a third of its pixels.
 */
export function Viewfinder({ children }: ViewfinderProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setWidth(Math.min(layout.width, layout.height * PHOTO_ASPECT_RATIO));
  }

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.area}>
      <View style={[styles.viewfinder, { width }]}>
        {children}
        <View style={styles.overlay}>
          <Svg width="100%" height="100%" viewBox="0 0 390 520" fill="none">
            <Path
              d={`M0 0H390V520H0Z${FRAME_PATH}`}
              fill={colors.cameraBackground}
              fillRule="evenodd"
              opacity={0.55}
            />
            <Path d={FRAME_PATH} stroke={colors.onFill} opacity={0.35} />
            <Path
              d={CORNERS_PATH}
              stroke={colors.cameraFrame}
              strokeWidth={4}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  viewfinder: { aspectRatio: PHOTO_ASPECT_RATIO },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
