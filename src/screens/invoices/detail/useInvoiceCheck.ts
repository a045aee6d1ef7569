import { useTranslation } from 'react-i18next';

import { useCheckInvoice } from '../../../api/invoiceMutations';
import type { Invoice } from '../../../api/invoices';
import { useToast } from '../../../context/ToastContext';

/** Marks the shown version of `invoice` as checked, and reports the result by a toast. */
export function useInvoiceCheck({ id, version }: Invoice) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const check = useCheckInvoice(id);

  function markChecked() {
    check
      .mutateAsync({ version })
      .then(() => showToast(t('collaboration.markedChecked')), showErrorToast);
  }

  return { markChecked, isPending: check.isPending };
}
