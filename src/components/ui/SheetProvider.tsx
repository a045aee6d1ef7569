import { PortalProvider } from '@gorhom/portal';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  OpenSheetIdsContext,
  SheetHostContext,
  type DiscardRequest,
  type SheetHost,
} from '../../context/SheetContext';
import { useToast } from '../../context/ToastContext';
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
  const { setIsSheetOpen } = useToast();
  const isSheetOpen = openSheetIds.length > 0;

  useLayoutEffect(() => {
    setIsSheetOpen(isSheetOpen);
    return () => setIsSheetOpen(false);
  }, [setIsSheetOpen, isSheetOpen]);

  const [host] = useState((): SheetHost => {
    const closeHandlers = new Set<() => void>();
    let unsavedCount = 0;

    return {
      registerSheet: sheetId => {
        setOpenSheetIds(ids => [...ids, sheetId]);
        return () => setOpenSheetIds(ids => ids.filter(id => id !== sheetId));
      },
      confirmDiscard: setDiscardRequest,
      registerUnsavedChanges: () => {
        unsavedCount += 1;
        return () => {
          unsavedCount -= 1;
        };
      },
      confirmLeave: onLeave =>
        unsavedCount > 0
          ? setDiscardRequest({ onDiscard: onLeave })
          : onLeave(),
      registerUnchangedSheet: onClose => {
        closeHandlers.add(onClose);
        return () => closeHandlers.delete(onClose);
      },
      closeUnchangedSheets: () => closeHandlers.forEach(onClose => onClose()),
    };
  });

  return (
    <SheetHostContext value={host}>
      <OpenSheetIdsContext value={openSheetIds}>
        <PortalProvider>
          <View
            aria-hidden={isSheetOpen}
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
