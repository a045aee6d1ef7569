import { useRef, useState } from 'react';
import type { ViewProps } from 'react-native';

/**
 * Gesture Handler recognises a swipe outside React Native's responder system, where the same touch
 * can still end as a press. After `cancelPress`, the view with `responderProps` takes over that touch.
 */
export function usePressCancellation() {
  const isCancelled = useRef(false);
  const [isResponder, setIsResponder] = useState(false);

  const responderProps: ViewProps = {
    pointerEvents: isResponder ? 'box-only' : 'auto',
    onStartShouldSetResponderCapture: () => {
      isCancelled.current = false;
      return false;
    },
    onMoveShouldSetResponderCapture: () => isCancelled.current,
    onResponderGrant: () => setIsResponder(true),
    onResponderRelease: () => setIsResponder(false),
    onResponderTerminate: () => setIsResponder(false),
  };

  function cancelPress() {
    isCancelled.current = true;
  }

  return { cancelPress, responderProps };
}
