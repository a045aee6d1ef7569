import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useInvalidateAfterEvent } from '../../../api/invalidation';
import type { InvoiceDetail } from '../../../api/invoices';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { spacing } from '../../../theme/tokens';
import { BillDetails } from '../detail/BillDetails';
import { FollowUpActions } from '../detail/FollowUpActions';
import { InvoiceCollaboration } from '../detail/InvoiceCollaboration';
import { InvoiceHeaderCard } from '../detail/InvoiceHeaderCard';
import { SiblingInvoices } from '../detail/SiblingInvoices';
import { EbankingOption } from '../ebanking/EbankingOption';
import { ExportedFileRow } from '../ebanking/ExportedFileRow';
import { InvoiceWarningNotice } from '../warnings/InvoiceWarningNotice';
import { UnpaidCopyNotice } from '../warnings/UnpaidCopyNotice';
import { ExecutionDateField } from './ExecutionDateField';
import { PaymentDetailsCard } from './PaymentDetailsCard';
import type { PaymentDraft } from './paymentDraft';
import { PaymentSourcePicker } from './PaymentSourcePicker';

interface PaymentViewProps {
  detail: InvoiceDetail;
  draft: PaymentDraft;
  onSourceChange: (sourceId: string) => void;
  onDateChange: (date: string) => void;
  /** Undefined for a read-only member. */
  onEdit: (() => void) | undefined;
  onPayInEbanking: () => void;
}

export function PaymentView({
  detail,
  draft,
  onSourceChange,
  onDateChange,
  onEdit,
  onPayInEbanking,
}: PaymentViewProps) {
  const { t } = useTranslation();
  const invalidate = useInvalidateAfterEvent();
  const { invoice, warnings, canPay } = detail;
  const hasWarningStep = warnings.some(
    ({ kind }) => kind === 'possible_duplicate' || kind === 'new_iban',
  );

  return (
    <ScrollContent
      onRefresh={() =>
        invalidate('invoice_changed', 'bank_account_changed', 'balance_changed')
      }
    >
      <View style={styles.summary}>
        <InvoiceHeaderCard invoice={invoice} />
        {warnings.map(warning => (
          <InvoiceWarningNotice
            key={warning.kind}
            invoice={invoice}
            warning={warning}
          />
        ))}
        {detail.paymentFile && <ExportedFileRow file={detail.paymentFile} />}
        {invoice.unpaidCopyId ? (
          <UnpaidCopyNotice copyId={invoice.unpaidCopyId} />
        ) : null}
        {invoice.fieldsToCheck.includes('dueDate') && (
          <InlineAlert
            tone="warning"
            title={t('bills.check.dueDate')}
            onPress={onEdit}
          />
        )}
        <InvoiceCollaboration invoice={invoice} />
        <PaymentDetailsCard invoice={invoice} onEdit={onEdit} />
        {invoice.slipCount > 1 && (
          <InlineAlert
            icon="layers"
            title={t('invoices.slips.title', {
              number: invoice.slipNumber,
              total: invoice.slipCount,
            })}
            message={t('invoices.slips.explanation')}
          />
        )}
      </View>
      {canPay ? (
        <>
          <PaymentSourcePicker
            transactionAccountError={detail.transactionAccountError}
            selectedId={draft.sourceId}
            onSelect={onSourceChange}
            isCollapsible={hasWarningStep}
          />
          <EbankingOption onPress={onPayInEbanking} />
          <ExecutionDateField
            detail={detail}
            draft={draft}
            onChange={onDateChange}
          />
        </>
      ) : (
        <InlineAlert
          message={t(
            onEdit
              ? 'invoices.pay.notPermitted'
              : 'business.access.notes.read_only',
          )}
        />
      )}
      <FollowUpActions detail={detail} />
      <BillDetails detail={detail} />
      <SiblingInvoices invoices={detail.siblingInvoices} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
});
