import { useContext, useEffect } from 'react';

import { EnclosingSheetContext } from '../context/SheetContext';

/** Asks for confirmation before the enclosing sheet is dismissed while `hasUnsavedChanges` is true. */
export function useSheetDiscardGuard(hasUnsavedChanges: boolean): void {
  const sheet = useContext(EnclosingSheetContext);

  useEffect(() => {
    sheet?.setHasUnsavedChanges(hasUnsavedChanges);
    return () => sheet?.setHasUnsavedChanges(false);
  }, [hasUnsavedChanges, sheet]);
}
