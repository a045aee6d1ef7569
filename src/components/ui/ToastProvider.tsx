import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useState,
  type ReactNode,
} from 'react';

import type { LabeledAction } from './TextLink';
import { Toast, type ToastContent } from './Toast';

type ToastControls = {
  showToast: (message: string, action?: LabeledAction) => void;
  /** Shows `error` itself if it is a string, and otherwise its translated message. */
  showErrorToast: (error: unknown) => void;
  hideToast: () => void;
  /** Keeps toasts above a bottom bar of `height` until the returned function is called. */
  registerBottomBar: (height: number) => () => void;
};

const ToastContext = createContext<ToastControls | null>(null);

/** Shows one toast at a time above `children`. A new toast replaces the current one. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [content, setContent] = useState<ToastContent | null>(null);
  const [bottomBars, setBottomBars] = useState<{ height: number }[]>([]);
  const hideToast = useCallback(() => setContent(null), []);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (message, action) => setContent({ message, action }),
      showErrorToast: error => setContent({ message: error, isError: true }),
      hideToast,
      registerBottomBar: height => {
        const bar = { height };
        setBottomBars(bars => [...bars, bar]);
        return () => setBottomBars(bars => bars.filter(other => other !== bar));
      },
    }),
    [hideToast],
  );

  return (
    <ToastContext value={controls}>
      {children}
      {content && (
        <Toast
          content={content}
          bottomBarHeight={bottomBars.at(-1)?.height}
          onHide={hideToast}
        />
      )}
    </ToastContext>
  );
}

export function useToast(): ToastControls {
  const controls = useContext(ToastContext);
  if (!controls) {
    throw new Error('useToast requires a ToastProvider ancestor.');
  }
  return controls;
}
