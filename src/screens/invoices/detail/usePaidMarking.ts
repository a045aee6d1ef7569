import { useTranslation } from 'react-i18next';

import { useSetMarkedPaid } from '../../../api/invoiceMutations';
import { useToast } from '../../../context/ToastContext';

/** Changes an invoice's status without a payment, and reports the result by a toast. */
export function usePaidMarking(invoiceId: string) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const marking = useSetMarkedPaid(invoiceId);

  // Undo can run after the screen has closed, when the callbacks of `mutate` no longer fire.
  function markUnpaid() {
    marking
      .mutateAsync(false)
      .then(
        () => showToast(t('invoices.actions.markedUnpaid')),
        showErrorToast,
      );
  }

  function markPaid() {
    const undoAction = { label: t('common.undo'), onPress: markUnpaid };
    marking
      .mutateAsync(true)
      .then(
        () => showToast(t('invoices.actions.markedPaid'), undoAction),
        showErrorToast,
      );
  }

  return { markPaid, markUnpaid, isPending: marking.isPending };
}
