import { useContext, useEffect } from 'react';

import { UnsavedChangesContext } from '../context/SheetContext';

/** Asks for confirmation before the enclosing sheet is dismissed while `hasUnsavedChanges` is true. */
export function useSheetDiscardGuard(hasUnsavedChanges: boolean): void {
  const setHasUnsavedChanges = useContext(UnsavedChangesContext);

  useEffect(() => {
    setHasUnsavedChanges?.(hasUnsavedChanges);
    return () => setHasUnsavedChanges?.(false);
  }, [hasUnsavedChanges, setHasUnsavedChanges]);
}
