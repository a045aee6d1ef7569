import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToast } from '../context/ToastContext';

/**
 * Positions toasts at the bottom while the screen is focused, above a bar of `barHeight` or else
 * the safe area inset.
 */
export function useBottomToasts(barHeight?: number): void {
  const insets = useSafeAreaInsets();
  const { registerBottomBar } = useToast();
  const height = barHeight ?? insets.bottom;

  useFocusEffect(
    useCallback(() => registerBottomBar(height), [registerBottomBar, height]),
  );
}
