import { useTranslation } from 'react-i18next';

import { useMarkInvoiceUnpaid } from '../../../api/invoiceMutations';
import type { InvoiceDetail } from '../../../api/invoices';
import { TagSheet } from '../../../components/documents/TagSheet';
import { ActionBar } from '../../../components/ui/ActionBar';
import { Button } from '../../../components/ui/Button';
import { Footnote } from '../../../components/ui/Footnote';
import { useToast } from '../../../context/ToastContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useDocumentSheet } from '../detail/useDocumentSheet';
import { needsAttention } from './attentionStep';
import { CancelPaymentSheet } from './CancelPaymentSheet';
import { EbankingButton } from './EbankingButton';
import { SettlePaymentSheet } from './SettlePaymentSheet';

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
  const settlementSheet = useDisclosure();
  const tagSheet = useDocumentSheet();
  const cancellablePayment = detail.canCancel ? payment : null;
  const bankAccountToCheck =
    payment && needsAttention(payment) ? payment.bankAccount : null;
  const archivableId =
    detail.canArchiveDocument && !bankAccountToCheck
      ? invoice.documentId
      : null;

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
      {(bankAccountToCheck ||
        archivableId ||
        canMarkUnpaid ||
        cancellablePayment) && (
        <ActionBar>
          {bankAccountToCheck && !cancellablePayment && (
            <Footnote
              text={t(
                payment?.notice === 'awaiting_approval'
                  ? 'invoices.settlement.approvalHint'
                  : 'invoices.settlement.checkHint',
              )}
            />
          )}
          {bankAccountToCheck && (
            <EbankingButton bankId={bankAccountToCheck.bankId} />
          )}
          {detail.canSettle && (
            <Button
              variant="tinted"
              label={t('invoices.settlement.action')}
              onPress={settlementSheet.open}
            />
          )}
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
      {payment && detail.canSettle && settlementSheet.isOpen && (
        <SettlePaymentSheet payment={payment} onClose={settlementSheet.close} />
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
