import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  SheetHostContext,
  type DiscardRequest,
  type SheetContent,
  type SheetHost,
} from '../../context/SheetContext';
import { DiscardSheet } from './DiscardSheet';
import { SheetFrame } from './SheetFrame';

type SheetEntry = { id: string; isOpen: boolean; content: SheetContent };

interface SheetProviderProps {
  children: ReactNode;
}

/**
 * Renders every `BottomSheet` above `children` and hides what lies behind the top one from screen
 * readers. A closed sheet keeps its last content until its exit animation ends.
 */
export function SheetProvider({ children }: SheetProviderProps) {
  const [sheets, setSheets] = useState<SheetEntry[]>([]);
  const [discardRequest, setDiscardRequest] = useState<DiscardRequest | null>(
    null,
  );
  const topSheet = sheets.filter(sheet => sheet.isOpen).at(-1);

  const host = useMemo<SheetHost>(
    () => ({
      showSheet: (id, content) =>
        setSheets(current =>
          upsertSheet(current, { id, content, isOpen: true }),
        ),
      hideSheet: id =>
        setSheets(current =>
          current.map(sheet =>
            sheet.id === id ? { ...sheet, isOpen: false } : sheet,
          ),
        ),
      confirmDiscard: setDiscardRequest,
    }),
    [],
  );

  function removeSheet(id: string) {
    setSheets(current => current.filter(sheet => sheet.id !== id));
  }

  return (
    <SheetHostContext value={host}>
      <View
        aria-hidden={topSheet !== undefined}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      <DiscardSheet request={discardRequest} onChange={setDiscardRequest} />
      {sheets.map(sheet => (
        <SheetFrame
          key={sheet.id}
          {...sheet.content}
          isOpen={sheet.isOpen}
          isOnTop={sheet === topSheet}
          onExited={() => removeSheet(sheet.id)}
        />
      ))}
    </SheetHostContext>
  );
}

function upsertSheet(sheets: SheetEntry[], entry: SheetEntry): SheetEntry[] {
  return sheets.some(sheet => sheet.id === entry.id)
    ? sheets.map(sheet => (sheet.id === entry.id ? entry : sheet))
    : [...sheets, entry];
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
