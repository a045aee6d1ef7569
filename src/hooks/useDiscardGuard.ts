import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useSheetHost, type DiscardPrompt } from '../context/SheetContext';

/**
 * Asks for confirmation before the screen is closed while `hasUnsavedChanges` is true.
 * Returns a function that disables the guard, for a screen that closes itself after saving.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  prompt?: DiscardPrompt,
  onDiscard?: () => void,
): () => void {
  const navigation = useNavigation();
  const { confirmDiscard, registerUnsavedChanges } = useSheetHost();
  const isLeaveAllowed = useRef(false);

  // An account switch unmounts the navigator, which `usePreventRemove` cannot prevent.
  useEffect(() => {
    if (hasUnsavedChanges) {
      return registerUnsavedChanges();
    }
  }, [hasUnsavedChanges, registerUnsavedChanges]);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isLeaveAllowed.current) {
      leaveScreen();
    } else {
      confirmDiscard({
        prompt,
        onDiscard() {
          onDiscard?.();
          leaveScreen();
        },
      });
    }
  });

  return useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);
}
