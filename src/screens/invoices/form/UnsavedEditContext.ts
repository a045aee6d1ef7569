import { createContext, createRef } from 'react';

export interface UnsavedEditGuard {
  /** Calls `action` at once if the form is unchanged, or after the user discards the changes. */
  runAfterDiscard: (action: () => void) => void;
}

/** Holds the guard of the invoice form while that is mounted. */
export const UnsavedEditContext = createContext(createRef<UnsavedEditGuard>());
