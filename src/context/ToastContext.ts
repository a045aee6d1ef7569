import { createContext, useContext } from 'react';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastControls {
  /** Reports that an action succeeded. */
  showToast: (message: string, action?: ToastAction) => void;
  /** Reports something that is neither a success nor a failure. */
  showInfoToast: (message: string, action?: ToastAction) => void;
  /** Shows `error` itself if it is a string, and otherwise its translated message. */
  showErrorToast: (error: unknown) => void;
  hideToast: () => void;
  /** Keeps toasts off the buttons of a sheet while `isSheetOpen` is true. */
  setIsSheetOpen: (isSheetOpen: boolean) => void;
  /** Keeps toasts above a bottom bar of `height` until the returned function is called. */
  registerBottomBar: (height: number) => () => void;
}

export const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  const controls = useContext(ToastContext);
  if (!controls) {
    throw new Error('useToast requires a ToastProvider ancestor.');
  }
  return controls;
}
