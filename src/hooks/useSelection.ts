import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useHardwareBack } from './useHardwareBack';

/** Holds the multi-selection of a list. `selectedIds` is null outside selection mode. */
export function useSelection() {
  const { haptics } = useServices();
  const [selectedIds, setSelectedIds] = useState<readonly string[] | null>(
    null,
  );
  const startSelection = useCallback(() => setSelectedIds([]), []);
  const endSelection = useCallback(() => setSelectedIds(null), []);
  const toggleSelection = useCallback(
    (id: string) => {
      haptics.playFeedback('selection');
      setSelectedIds(ids =>
        ids?.includes(id)
          ? ids.filter(otherId => otherId !== id)
          : [...(ids ?? []), id],
      );
    },
    [haptics],
  );
  const extendSelection = useCallback(
    (addedIds: string[]) =>
      setSelectedIds(ids => [...new Set([...(ids ?? []), ...addedIds])]),
    [],
  );
  useHardwareBack(useIsFocused() && selectedIds !== null, endSelection);

  return {
    selectedIds,
    startSelection,
    endSelection,
    toggleSelection,
    extendSelection,
  };
}

export type Selection = ReturnType<typeof useSelection>;
