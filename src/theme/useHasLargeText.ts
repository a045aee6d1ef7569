import { useWindowDimensions } from 'react-native';

import { maxFontScales } from './tokens';

/** Whether the system font scale is so large that side-by-side content must stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > maxFontScales.bar;
}
