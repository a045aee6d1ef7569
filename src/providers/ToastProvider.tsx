import { useCallback, useMemo, useState, type ReactNode } from 'react';

import { Toast, type ToastContent } from '../components/ui/Toast';
import { ToastContainer } from '../components/ui/ToastContainer';
import { ToastContext, type ToastControls } from '../context/ToastContext';

interface ToastProviderProps {
  children: ReactNode;
}

/** Shows one toast at a time above `children`. A new toast replaces the current one. */
export function ToastProvider({ children }: ToastProviderProps) {
  const [content, setContent] = useState<ToastContent | null>(null);
  const [bottomBars, setBottomBars] = useState<{ height: number }[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hideToast = useCallback(() => setContent(null), []);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (message, action) =>
        setContent({ kind: 'success', message, action }),
      showInfoToast: (message, action) =>
        setContent({ kind: 'info', message, action }),
      showErrorToast: error => setContent({ kind: 'error', message: error }),
      hideToast,
      setIsSheetOpen,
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
        <ToastContainer
          bottomBarHeight={bottomBars.at(-1)?.height}
          isSheetOpen={isSheetOpen}
        >
          <Toast content={content} onHide={hideToast} />
        </ToastContainer>
      )}
    </ToastContext>
  );
}
