import { useState } from 'react';

import { useActiveAccount } from '../../../api/ActiveAccountContext';
import { useBankAccounts } from '../../../api/bankAccounts';
import type { Invoice } from '../../../api/invoices';
import { resolvePaymentOptions } from './paymentOptions';

export type PaymentDraft = ReturnType<typeof usePaymentDraft>;

/** Holds the chosen source and execution date, also while the invoice's details are edited. */
export function usePaymentDraft() {
  const { balanceChf, needsAddressVerification } = useActiveAccount();
  const { data: bankAccounts = [] } = useBankAccounts();
  const [sourceId, setSourceId] = useState<string>();
  const [executionDate, setExecutionDate] = useState<string>();

  function resolveOptions(invoice: Invoice) {
    return resolvePaymentOptions(
      invoice,
      { balanceChf, needsAddressVerification, bankAccounts },
      { sourceId, executionDate },
    );
  }

  return { resolveOptions, setSourceId, setExecutionDate };
}
