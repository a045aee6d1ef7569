import type { UseMutationResult } from '@tanstack/react-query';
import { useSheetCompletion } from '../../hooks/useSheetCompletion';
import { useSheetFailure } from '../../hooks/useSheetFailure';
import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';

interface MutationSheetProps extends Omit<
  ConfirmSheetProps,
  'onConfirm' | 'isPending' | 'error'
> {
  mutation: UseMutationResult<unknown, unknown, void>;
  successMessage: string;
  onSuccess?: () => void;
}

/** A confirmation that runs `mutation` and closes when it succeeds. */
export function MutationSheet({
  mutation,
  successMessage,
  onSuccess,
  onClose,
  ...sheetProps
}: MutationSheetProps) {
  const { error, reportFailure, clearFailure, closeSheet } =
    useSheetFailure(onClose);
  const completeSheet = useSheetCompletion(closeSheet, successMessage);

  // Refreshed data can unmount the sheet, which would drop an `onSuccess` option of `mutate`.
  function runMutation() {
    clearFailure();
    mutation.mutateAsync().then(() => {
      completeSheet();
      onSuccess?.();
    }, reportFailure);
  }

  return (
    <ConfirmSheet
      onClose={closeSheet}
      onConfirm={runMutation}
      isPending={mutation.isPending}
      error={error}
      {...sheetProps}
    />
  );
}
