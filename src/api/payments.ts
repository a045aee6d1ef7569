import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { ApiError } from './ApiError';
import { useInvoiceMutation } from './invoiceMutations';
import { createInvoiceDetailKey, type InvoiceDetail } from './invoices';
import { createAccountKey } from './queryKeys';
import { isRetryable } from './retryableErrors';
import type { Schemas } from './types';
import { useClientId } from './useClientId';

export type Payment = Schemas['Payment'];
export type PaymentRequest = Omit<Schemas['PaymentRequest'], 'clientId'>;

/** If the response is lost after a live update has shown the payment, that update is the result. */
export function usePayInvoice(invoiceId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const sendWithClientId = useClientId();

  async function payInvoice(body: PaymentRequest, accountId: string) {
    try {
      return await sendWithClientId(clientId =>
        api.post('/invoices/{invoice_id}/payments', {
          accountId,
          path: { invoice_id: invoiceId },
          body: { ...body, clientId },
        }),
      );
    } catch (error) {
      const detail = queryClient.getQueryData<InvoiceDetail>(
        createInvoiceDetailKey(accountId, invoiceId),
      );
      const hasPayment =
        detail?.payment && detail.payment.status !== 'rejected';
      if (error instanceof ApiError && isRetryable(error) && hasPayment) {
        return detail;
      }
      throw error;
    }
  }

  return useInvoiceMutation(payInvoice, [
    'balance_changed',
    'bank_account_changed',
  ]);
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

/** Records the day on which the bank paid, or with null that it will never pay. */
export function useSettlePayment(paymentId: string) {
  const api = useApi();
  return useInvoiceMutation((paidDate: string | null, accountId) =>
    api.post('/payments/{payment_id}/settle', {
      accountId,
      path: { payment_id: paymentId },
      body: { paidDate },
    }),
  );
}

export function useBusinessDay(date: string, isEnabled = true) {
  const api = useApi();
  const accountId = useActiveAccountId();
  return useQuery({
    queryKey: createAccountKey(accountId, 'banks', 'businessDay', date),
    queryFn: ({ signal }) =>
      api.get('/business-day', { accountId, query: { date }, signal }),
    enabled: isEnabled,
    meta: { persist: false },
  });
}
