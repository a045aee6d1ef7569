import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import {
  createDocumentEvent,
  useInvalidateAfterEvent,
  type AccountEventType,
  type ResourceEvent,
} from './invalidation';
import { createInvoiceDetailKey, type InvoiceDetail } from './invoices';
import type { Schemas } from './types';

export type InvoiceEdit = Schemas['InvoiceEdit'];

/** The invoice's document changes with it, since it shows the amount and the status. */
function listInvoiceEvents(detail: InvoiceDetail | undefined): ResourceEvent[] {
  const documentId = detail?.invoice.documentId;
  return [
    { type: 'invoice_changed' },
    ...(documentId ? [createDocumentEvent(documentId)] : []),
  ];
}

/**
 * A mutation that returns the changed invoice. A failure refreshes the invoice too, because a
 * conflict or a timeout means that the cached copy can be outdated.
 */
export function useInvoiceMutation<Variables>(
  sendRequest: (
    variables: Variables,
    accountId: string,
  ) => Promise<InvoiceDetail>,
  otherEventTypes: AccountEventType[] = [],
) {
  const queryClient = useQueryClient();
  const accountId = useActiveAccountId();
  const invalidate = useInvalidateAfterEvent();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(variables, accountId),
    onSuccess: detail => {
      queryClient.setQueryData(
        createInvoiceDetailKey(accountId, detail.invoice.id),
        detail,
      );
    },
    onSettled: detail => {
      invalidate(...listInvoiceEvents(detail), ...otherEventTypes);
    },
  });
}

export function useEditInvoice(invoiceId: string) {
  const api = useApi();
  return useInvoiceMutation((body: InvoiceEdit, accountId) =>
    api.patch('/invoices/{invoice_id}', {
      accountId,
      path: { invoice_id: invoiceId },
      body,
    }),
  );
}

export function useCheckInvoice(invoiceId: string) {
  const api = useApi();
  return useInvoiceMutation((body: Schemas['InvoiceCheck'], accountId) =>
    api.post('/invoices/{invoice_id}/check', {
      accountId,
      path: { invoice_id: invoiceId },
      body,
    }),
  );
}

export function useMarkInvoiceUnpaid(invoiceId: string) {
  const api = useApi();
  return useInvoiceMutation((_: void, accountId) =>
    api.post('/invoices/{invoice_id}/mark-unpaid', {
      accountId,
      path: { invoice_id: invoiceId },
    }),
  );
}

export function useDismissInvoice(invoiceId: string) {
  const queryClient = useQueryClient();
  const api = useApi();
  const accountId = useActiveAccountId();
  const invalidate = useInvalidateAfterEvent();
  return useMutation({
    mutationFn: (body: Schemas['InvoiceDismissal']) =>
      api.post('/invoices/{invoice_id}/dismiss', {
        accountId,
        path: { invoice_id: invoiceId },
        body,
      }),
    // Not awaited: the detail screen has to close before its refetch answers 404.
    onSettled: () => {
      const detail = queryClient.getQueryData<InvoiceDetail>(
        createInvoiceDetailKey(accountId, invoiceId),
      );
      invalidate(...listInvoiceEvents(detail));
    },
  });
}

export function useRestoreInvoice(invoiceId: string) {
  const api = useApi();
  return useInvoiceMutation((_: void, accountId) =>
    api.post('/invoices/{invoice_id}/restore', {
      accountId,
      path: { invoice_id: invoiceId },
    }),
  );
}

/** Restores the dismissed invoices of a document, or adds an empty one. */
export function useDeclareInvoice() {
  const queryClient = useQueryClient();
  const api = useApi();
  const accountId = useActiveAccountId();
  const invalidate = useInvalidateAfterEvent();
  return useMutation({
    mutationFn: (documentId: string) =>
      api.post('/documents/{document_id}/invoices', {
        accountId,
        path: { document_id: documentId },
      }),
    onSuccess: ({ items }, documentId) => {
      // The detail query of a dismissed invoice still holds its 404 error.
      items.forEach(invoice =>
        queryClient.resetQueries({
          queryKey: createInvoiceDetailKey(accountId, invoice.id),
        }),
      );
      return invalidate('invoice_changed', createDocumentEvent(documentId));
    },
  });
}
