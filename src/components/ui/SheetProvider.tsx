import { PortalProvider } from '@gorhom/portal';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  OpenSheetIdsContext,
  SheetHostContext,
  type DiscardRequest,
  type SheetHost,
} from '../../context/SheetContext';
import { DiscardSheet } from './DiscardSheet';

interface SheetProviderProps {
  children: ReactNode;
}

/** Renders every `BottomSheet` above `children`, which it hides from screen readers meanwhile. */
export function SheetProvider({ children }: SheetProviderProps) {
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  const [discardRequest, setDiscardRequest] = useState<DiscardRequest | null>(
    null,
  );

  const host = useMemo<SheetHost>(
    () => ({
      registerSheet: sheetId => {
        setOpenSheetIds(ids => [...ids, sheetId]);
        return () => setOpenSheetIds(ids => ids.filter(id => id !== sheetId));
      },
      confirmDiscard: setDiscardRequest,
    }),
    [],
  );

  return (
    <SheetHostContext value={host}>
      <OpenSheetIdsContext value={openSheetIds}>
        <PortalProvider>
          <View
            aria-hidden={openSheetIds.length > 0}
            collapsable={false}
            style={styles.content}
          >
            {children}
          </View>
          {discardRequest && (
            <DiscardSheet
              {...discardRequest}
              onClose={() => setDiscardRequest(null)}
            />
          )}
        </PortalProvider>
      </OpenSheetIdsContext>
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
