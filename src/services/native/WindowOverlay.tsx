import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { WindowOverlayProps } from '../types';

/** iOS presents a picker or a share sheet in the app's window. On Android each is its own activity. */
export function WindowOverlay({ children }: WindowOverlayProps) {
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{children}</FullWindowOverlay>
  ) : (
    children
  );
}
