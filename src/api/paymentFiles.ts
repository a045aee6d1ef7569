import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { useInvalidateAfterEvent } from './invalidation';
import { createAccountKey } from './queryKeys';
import type { Schemas } from './types';

export type PaymentFile = Schemas['PaymentFile'];
export type InvoiceExport = Omit<Schemas['QrBillRequest'], 'clientId'>;

/** The limit of `POST /payment-files/qr-bills`. */
export const MAX_QR_BILL_COUNT = 20;

const EXPORT_MUTATION_KEY = ['exportInvoices'];

export function usePaymentFileDefaults() {
  const api = useApi();
  const accountId = useActiveAccountId();
  return useQuery({
    queryKey: createAccountKey(accountId, 'invoices', 'paymentFileDefaults'),
    queryFn: ({ signal }) =>
      api.get('/payment-files/defaults', { accountId, signal }),
  });
}

/** The mutation's `debtorIban` requests a pain.001 file, and null requests QR-bills. */
export function useCreatePaymentFile(invoiceExport: InvoiceExport) {
  const api = useApi();
  const accountId = useActiveAccountId();
  const invalidate = useInvalidateAfterEvent();
  // The same request after a lost response gets the same file. Another format or IBAN is a new one.
  const clientIds = useRef<Record<string, string>>({});

  function createFile(debtorIban: string | null) {
    const clientId = (clientIds.current[debtorIban ?? ''] ??= createUuid());
    const body = { ...invoiceExport, clientId };
    return debtorIban === null
      ? api.post('/payment-files/qr-bills', { accountId, body })
      : api.post('/payment-files', {
          accountId,
          body: { ...body, debtorIban },
        });
  }

  return useMutation({
    mutationKey: EXPORT_MUTATION_KEY,
    mutationFn: createFile,
    onSettled: () => {
      invalidate('invoice_changed', 'document_changed');
    },
  });
}

export function useIsExportingInvoices(): boolean {
  return useIsMutating({ mutationKey: EXPORT_MUTATION_KEY }) > 0;
}
