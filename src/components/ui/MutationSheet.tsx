import { noop, type UseMutationResult } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { useSheetCompletion } from '../../hooks/useSheetCompletion';
import { ConfirmSheet } from './ConfirmSheet';

interface MutationSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'isOpen' | 'onConfirm' | 'isPending' | 'error'
> {
  mutation: UseMutationResult<unknown, unknown, void>;
  successMessage: string;
}

/** A confirmation, open while mounted, that runs `mutation` and closes when it succeeds. */
export function MutationSheet({
  mutation,
  successMessage,
  ...sheetProps
}: MutationSheetProps) {
  const completeSheet = useSheetCompletion(sheetProps.onClose, successMessage);

  // Refreshed data can unmount the sheet, which would drop an `onSuccess` option of `mutate`.
  function runMutation() {
    mutation.mutateAsync().then(completeSheet, noop);
  }

  return (
    <ConfirmSheet
      isOpen
      onConfirm={runMutation}
      isPending={mutation.isPending}
      error={mutation.error}
      {...sheetProps}
    />
  );
}
