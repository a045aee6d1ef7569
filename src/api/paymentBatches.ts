import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { useInvalidateAfterEvent } from './invalidation';
import { createAccountKey } from './queryKeys';
import type { Schemas } from './types';

export type BatchPayment = Schemas['BatchPayment'];
export type PaymentResult = Schemas['PaymentResult'];

/** Keeps each request well within the timeout. */
const PAYMENTS_PER_REQUEST = 25;
const MUTATION_KEY = ['payInvoices'];

/** Sends the payments in order, and stops at a failed request. `onResults` gets each response. */
export function usePayInvoices(onResults: (results: PaymentResult[]) => void) {
  const api = useApi();
  const accountId = useActiveAccountId();
  const invalidate = useInvalidateAfterEvent();

  async function payInvoices(payments: BatchPayment[]) {
    for (
      let start = 0;
      start < payments.length;
      start += PAYMENTS_PER_REQUEST
    ) {
      const { results } = await api.post('/payments', {
        accountId,
        body: { payments: payments.slice(start, start + PAYMENTS_PER_REQUEST) },
      });
      onResults(results);
    }
  }

  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: payInvoices,
    onSettled: () => {
      invalidate(
        'invoice_changed',
        'document_changed',
        'balance_changed',
        'bank_account_changed',
      );
    },
  });
}

export function useIsPayingInvoices(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

/** Follows the payments of the confirmations `clientIds`, also of those whose response was lost. */
export function useConfirmedPayments(clientIds: string[]) {
  const api = useApi();
  const accountId = useActiveAccountId();
  return useQuery({
    queryKey: createAccountKey(accountId, 'invoices', 'payments', clientIds),
    queryFn: ({ signal }) =>
      api.post('/payments/lookup', { accountId, body: { clientIds }, signal }),
    gcTime: 0,
    meta: { persist: false },
  });
}
