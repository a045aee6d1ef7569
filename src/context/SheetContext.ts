import { createContext, useContext } from 'react';

export interface DiscardPrompt {
  title: string;
  body: string;
}

export interface DiscardRequest {
  prompt?: DiscardPrompt;
  onDiscard: () => void;
}

export interface SheetHost {
  /** Marks the sheet `sheetId` as open until the returned function is called. */
  registerSheet: (sheetId: string) => () => void;
  confirmDiscard: (request: DiscardRequest) => void;
  /** Records that a screen or sheet has unsaved changes, until the returned function is called. */
  registerUnsavedChanges: () => () => void;
  /** Calls `onLeave`, after a confirmation if any screen or sheet has unsaved changes. */
  confirmLeave: (onLeave: () => void) => void;
  /** Has `closeUnchangedSheets` call `onClose`, until the returned function is called. */
  registerUnchangedSheet: (onClose: () => void) => () => void;
  /** Closes the open sheets that have no unsaved changes. */
  closeUnchangedSheets: () => void;
}

export const SheetHostContext = createContext<SheetHost | null>(null);

/** The ids of the open sheets. The last one is on top. */
export const OpenSheetIdsContext = createContext<string[]>([]);

export interface EnclosingSheet {
  id: string;
  setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void;
}

/** Null outside the content of a sheet. */
export const EnclosingSheetContext = createContext<EnclosingSheet | null>(null);

export function useSheetHost(): SheetHost {
  const host = useContext(SheetHostContext);
  if (!host) {
    throw new Error('useSheetHost requires a SheetProvider ancestor.');
  }
  return host;
}
