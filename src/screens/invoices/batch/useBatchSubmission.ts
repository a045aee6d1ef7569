import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { UnsentRequestError, type ApiError } from '../../../api/ApiError';
import type { BankAccount } from '../../../api/bankAccounts';
import type { Invoice } from '../../../api/invoices';
import {
  usePayInvoices,
  type BatchPayment,
  type PaymentResult,
} from '../../../api/paymentBatches';
import { isRetryable } from '../../../api/retryableErrors';
import { useAuthenticateUser } from '../../../context/AppLockContext';
import { useDeviceAction } from '../../../hooks/useDeviceAction';
import type { BatchDraft } from './batchDraft';
import { formatCurrencyTotals } from './currencyTotals';

export interface BatchItem {
  invoice: Invoice;
  request: BatchPayment;
}

/** What the user has confirmed. Live updates leave it unchanged, and a retry repeats its client ids. */
export interface Batch {
  items: BatchItem[];
  bankAccount: BankAccount | null;
  excludedIds: string[];
}

export type BatchSubmission = ReturnType<typeof useBatchSubmission>;

export function createBatch({
  payments,
  exclusions,
  bankAccount,
}: BatchDraft): Batch {
  return {
    items: payments.map(({ invoice, warnings, executionDate }) => ({
      invoice,
      request: {
        clientId: createUuid(),
        invoiceId: invoice.id,
        invoiceVersion: invoice.version,
        sourceType: bankAccount ? 'bank' : 'transaction',
        bankAccountId: bankAccount?.id ?? null,
        executionDate,
        confirmedWarnings: warnings.map(({ kind }) => kind),
      },
    })),
    bankAccount,
    excludedIds: exclusions.map(({ invoice }) => invoice.id),
  };
}

/** Pays several invoices once the user has passed biometrics or the device passcode. */
export function useBatchSubmission() {
  const { t } = useTranslation();
  const authenticateUser = useAuthenticateUser();
  const [batch, setBatch] = useState<Batch | null>(null);
  const [results, setResults] = useState<PaymentResult[]>([]);
  // Once a request has left the phone, "You're offline" would wrongly imply that nothing was paid.
  const [hasLostResponse, setHasLostResponse] = useState(false);
  const payment = usePayInvoices(newResults =>
    setResults(earlierResults => [...earlierResults, ...newResults]),
  );

  function handleFailure(error: ApiError) {
    if (isRetryable(error) && !(error instanceof UnsentRequestError)) {
      setHasLostResponse(true);
    }
  }

  const { runAction, isPending } = useDeviceAction(
    async (confirmedBatch: Batch, items: BatchItem[]) => {
      const totals = formatCurrencyTotals(items.map(({ invoice }) => invoice));
      const isAuthenticated = await authenticateUser({
        title: t('invoices.pay.withAmount', { amount: totals.join(' + ') }),
        cancelLabel: t('common.cancel'),
      });
      if (isAuthenticated) {
        const requests = items.map(({ request }) => request);
        const completion = payment.mutateAsync(requests).catch(handleFailure);
        setBatch(confirmedBatch);
        await completion;
      }
    },
    t('invoices.confirmation.authenticationFailed'),
  );

  return {
    batch,
    results,
    /** Sends the given items of the batch: all at first, and the unconfirmed ones in a retry. */
    submitItems: runAction,
    isPending,
    error: payment.error,
    hasLostResponse,
  };
}
