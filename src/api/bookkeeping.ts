import { useMutation } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { createDocumentEvent, useInvalidateAfterEvent } from './invalidation';
import type { Invoice } from './invoices';
import type { RequestBody } from './types';

export function getPaymentConfirmationPath(paymentId: string): string {
  return `/payments/${paymentId}/confirmation`;
}

export function useSaveVat({ id, document }: Invoice) {
  const api = useApi();
  const accountId = useActiveAccountId();
  const invalidateAfterEvent = useInvalidateAfterEvent();
  const documentEvents = document ? [createDocumentEvent(document.id)] : [];

  return useMutation({
    mutationFn: (body: RequestBody<'put', '/invoices/{invoice_id}/vat'>) =>
      api.put('/invoices/{invoice_id}/vat', {
        accountId,
        path: { invoice_id: id },
        body,
      }),
    onSuccess: () => invalidateAfterEvent('invoice_changed', ...documentEvents),
  });
}

export function useSaveReceiptAmount(documentId: string) {
  const api = useApi();
  const accountId = useActiveAccountId();
  const invalidateAfterEvent = useInvalidateAfterEvent();

  return useMutation({
    mutationFn: (
      body: RequestBody<'put', '/documents/{document_id}/receipt-amount'>,
    ) =>
      api.put('/documents/{document_id}/receipt-amount', {
        accountId,
        path: { document_id: documentId },
        body,
      }),
    onSuccess: () => invalidateAfterEvent(createDocumentEvent(documentId)),
  });
}
