import { Portal } from '@gorhom/portal';
import { noop } from '@tanstack/react-query';
import { useId, useLayoutEffect } from 'react';

import { useSheetHost } from '../../context/SheetContext';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

/** Every sheet is open while it is mounted. `onClose` must unmount it. */
export interface SheetProps {
  onClose: () => void;
}

/**
 * A modal sheet. Its portal renders `children` above the navigator, one commit after this
 * component, so the state of a text input belongs in a child.
 */
export function BottomSheet(frameProps: Omit<SheetFrameProps, 'sheetId'>) {
  const sheetId = useId();
  const { registerSheet } = useSheetHost();

  useLayoutEffect(() => registerSheet(sheetId), [registerSheet, sheetId]);

  // The frame outlives this component: it removes the portal when its exit animation ends.
  return (
    <Portal name={sheetId} handleOnUnmount={noop}>
      <SheetFrame key={sheetId} sheetId={sheetId} {...frameProps} />
    </Portal>
  );
}
