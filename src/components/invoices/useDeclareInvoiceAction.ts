import { useTranslation } from 'react-i18next';

import { useDeclareInvoice } from '../../api/invoiceMutations';
import { useToast } from '../../context/ToastContext';
import type { SheetAction } from '../ui/ActionSheet';
import { useOpenInvoice } from './useOpenInvoice';

/** Returns the menu entry "This is an invoice", which opens the resulting invoice. */
export function useDeclareInvoiceAction(documentId: string): SheetAction {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const openInvoice = useOpenInvoice();
  const declaration = useDeclareInvoice();

  return {
    label: t('invoices.actions.declare'),
    icon: 'receipt-outline',
    onPress: () =>
      declaration.mutate(documentId, {
        onSuccess: ({ items: [invoice] }) => invoice && openInvoice(invoice.id),
        onError: showErrorToast,
      }),
  };
}
