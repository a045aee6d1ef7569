import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsContentHidden } from '../context/AppLockContext';

/** Has the screen reader speak `message` whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const isContentHidden = useIsContentHidden();
  const announceMessage = useEffectEvent((text: string) => {
    if (!isContentHidden) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  });

  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}
