import { useState } from 'react';

import { useActiveAccount } from '../../../api/ActiveAccountContext';
import { useBankAccounts } from '../../../api/bankAccounts';
import type { InvoiceDetail } from '../../../api/invoices';
import { resolvePaymentDraft } from './paymentDraft';

/** Holds the chosen source and execution date. `resolveDraft` depends on the date of its call. */
export function usePaymentDraft(detail: InvoiceDetail) {
  const account = useActiveAccount();
  const { data: bankAccounts } = useBankAccounts();
  const [chosenSourceId, setChosenSourceId] = useState<string>();
  const [chosenDate, setChosenDate] = useState<string>();

  function resolveDraft() {
    return resolvePaymentDraft({
      detail,
      account,
      bankAccounts,
      chosenSourceId,
      chosenDate,
    });
  }

  return { resolveDraft, setChosenSourceId, setChosenDate };
}
