import { useTranslation } from 'react-i18next';

import { useMarkInvoiceUnpaid } from '../../../api/invoiceMutations';
import type { InvoiceDetail } from '../../../api/invoices';
import { TagSheet } from '../../../components/documents/TagSheet';
import { ActionBar } from '../../../components/ui/ActionBar';
import { Button } from '../../../components/ui/Button';
import { useToast } from '../../../context/ToastContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useDocumentSheet } from '../detail/useDocumentSheet';
import { CancelPaymentSheet } from './CancelPaymentSheet';

interface StatusActionsProps {
  detail: InvoiceDetail;
}

/** The footer of a scheduled or paid invoice. */
export function StatusActions({ detail }: StatusActionsProps) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const { invoice, payment, canMarkUnpaid } = detail;
  const reopening = useMarkInvoiceUnpaid(invoice.id);
  const cancellationSheet = useDisclosure();
  const tagSheet = useDocumentSheet();
  const cancellablePayment = detail.canCancel ? payment : null;
  const archivableId = detail.canArchiveDocument ? invoice.documentId : null;

  // Success unmounts this footer, which would drop the callbacks of `mutate`.
  function markUnpaid() {
    reopening
      .mutateAsync()
      .then(
        () => showToast(t('invoices.actions.markedUnpaid')),
        showErrorToast,
      );
  }

  return (
    <>
      {(archivableId || canMarkUnpaid || cancellablePayment) && (
        <ActionBar>
          {archivableId && (
            <Button
              variant="tinted"
              icon="archive-outline"
              label={t('paySeveral.result.archive', { count: 1 })}
              isPending={tagSheet.isLoading}
              onPress={() => tagSheet.open(archivableId)}
            />
          )}
          {canMarkUnpaid && (
            <Button
              variant="outlined"
              label={t('invoices.actions.markUnpaid')}
              isPending={reopening.isPending}
              onPress={markUnpaid}
            />
          )}
          {cancellablePayment && (
            <Button
              variant="destructiveTinted"
              label={t('invoices.cancellation.action')}
              onPress={cancellationSheet.open}
            />
          )}
        </ActionBar>
      )}
      {cancellablePayment && cancellationSheet.isOpen && (
        <CancelPaymentSheet
          payment={cancellablePayment}
          onClose={cancellationSheet.close}
        />
      )}
      {tagSheet.document && (
        <TagSheet
          onClose={tagSheet.close}
          mode="archive"
          documents={[tagSheet.document]}
          suggestedTags={tagSheet.document.suggestedTags}
        />
      )}
    </>
  );
}
