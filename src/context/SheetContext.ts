import { createContext, useContext, type ReactNode } from 'react';

export type SheetContent = {
  title: string;
  subtitle?: string;
  /** Hides the title row. `title` remains the accessible name. */
  isHeaderHidden?: boolean;
  onClose: () => void;
  children: ReactNode;
};

export type DiscardPrompt = { title: string; body: string };

export type DiscardRequest = { prompt?: DiscardPrompt; onDiscard: () => void };

export type SheetHost = {
  /** Opens the sheet `sheetId`, or updates its content if it is open. */
  showSheet: (sheetId: string, content: SheetContent) => void;
  hideSheet: (sheetId: string) => void;
  confirmDiscard: (request: DiscardRequest) => void;
};

export const SheetHostContext = createContext<SheetHost | null>(null);

/** Lets the content of a sheet report unsaved changes to its frame. */
export const UnsavedChangesContext = createContext<
  ((hasUnsavedChanges: boolean) => void) | null
>(null);

/** Lets `SheetFooter` set the pinned footer of its `SheetBody`. */
export const SheetFooterContext = createContext<
  ((footer: ReactNode) => void) | null
>(null);

export function useSheetHost(): SheetHost {
  const host = useContext(SheetHostContext);
  if (!host) {
    throw new Error('useSheetHost requires a SheetProvider ancestor.');
  }
  return host;
}
