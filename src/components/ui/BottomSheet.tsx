import { useId, useLayoutEffect } from 'react';

import { useSheetHost, type SheetContent } from '../../context/SheetContext';

/** The props with which a screen controls any sheet. */
export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
}

interface BottomSheetProps extends SheetProps, SheetContent {}

/**
 * A modal sheet. `SheetProvider` renders `children` above the navigator, one commit after this
 * component, so the state of a text input belongs in a child. Children remount on each opening.
 */
export function BottomSheet({ isOpen, ...content }: BottomSheetProps) {
  return isOpen ? <SheetPortal {...content} /> : null;
}

function SheetPortal(content: SheetContent) {
  const sheetId = useId();
  const { showSheet, hideSheet } = useSheetHost();

  useLayoutEffect(
    () => showSheet(sheetId, content),
    [showSheet, sheetId, content],
  );
  useLayoutEffect(() => () => hideSheet(sheetId), [hideSheet, sheetId]);

  return null;
}
