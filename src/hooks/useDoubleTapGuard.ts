import { useIsFocused } from '@react-navigation/native';
import { useContext, useLayoutEffect, useState } from 'react';

import { OpenSheetIdsContext } from '../context/SheetContext';

/** Exceeds the interval of a slow double tap, and is too short for reading a confirmation. */
const ACTIVATION_DELAY_MS = 600;

/**
 * Returns true while a press on a control could be the second half of a double tap: just after the
 * control has mounted, changed its `label`, been enabled, or been uncovered by a sheet or a screen.
 */
export function useDoubleTapGuard(
  label: string | undefined,
  isDisabled: boolean,
): boolean {
  const topSheetId = useContext(OpenSheetIdsContext).at(-1);
  const isScreenFocused = useIsFocused();
  const [isGuarded, setIsGuarded] = useState(true);

  useLayoutEffect(() => {
    setIsGuarded(true);
    const timer = setTimeout(() => setIsGuarded(false), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [label, isDisabled, topSheetId, isScreenFocused]);

  return isGuarded;
}
