import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useDismissInvoice,
  useRestoreInvoice,
  useSetMarkedPaid,
} from '../../../api/invoiceMutations';
import type { Invoice } from '../../../api/invoices';
import { useToast } from '../../../context/ToastContext';

/** The actions that change an invoice's status without a payment. Each reports by a toast. */
export function useInvoiceActions({ id, documentId }: Invoice) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast, showErrorToast } = useToast();
  const marking = useSetMarkedPaid(id);
  const dismissal = useDismissInvoice(id);
  const restoration = useRestoreInvoice(id);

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

  function removeInvoice() {
    const undoAction =
      documentId === null
        ? undefined
        : {
            label: t('common.undo'),
            onPress: () => restoration.mutateAsync().catch(showErrorToast),
          };
    dismissInvoice(false, () =>
      showToast(t('invoices.actions.dismissed'), undoAction),
    );
  }

  function archiveWithoutPaying() {
    dismissInvoice(true, () => showToast(t('invoices.duplicate.archived')));
  }

  function dismissInvoice(archiveDocument: boolean, reportSuccess: () => void) {
    dismissal.mutate(
      { archiveDocument },
      {
        onSuccess: () => {
          navigation.goBack();
          reportSuccess();
        },
        onError: showErrorToast,
      },
    );
  }

  return {
    markPaid,
    markUnpaid,
    removeInvoice,
    archiveWithoutPaying,
    isPending: marking.isPending || dismissal.isPending,
  };
}
