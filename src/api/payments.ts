import { useQuery } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { useInvoiceMutation } from './invoiceMutations';
import { createAccountKey } from './queryKeys';
import type { Schemas } from './types';
import { useClientId } from './useClientId';

export type Payment = Schemas['Payment'];
export type PaymentRequest = Omit<Schemas['PaymentRequest'], 'clientId'>;

export function usePayInvoice(invoiceId: string) {
  const api = useApi();
  const sendWithClientId = useClientId();
  return useInvoiceMutation(
    (body: PaymentRequest, accountId) =>
      sendWithClientId(clientId =>
        api.post('/invoices/{invoice_id}/payments', {
          accountId,
          path: { invoice_id: invoiceId },
          body: { ...body, clientId },
        }),
      ),
    ['balance_changed', 'bank_account_changed'],
  );
}

export function useCancelPayment(paymentId: string) {
  const api = useApi();
  return useInvoiceMutation(
    (_: void, accountId) =>
      api.post('/payments/{payment_id}/cancel', {
        accountId,
        path: { payment_id: paymentId },
      }),
    ['balance_changed'],
  );
}

export function useBusinessDay(date: string) {
  const api = useApi();
  const accountId = useActiveAccountId();
  return useQuery({
    queryKey: createAccountKey(accountId, 'banks', 'businessDay', date),
    queryFn: ({ signal }) =>
      api.get('/business-day', { accountId, query: { date }, signal }),
    meta: { persist: false },
  });
}
