import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvoiceDetail } from '../../../api/invoices';
import {
  describeInvoice,
  getPayLabel,
} from '../../../components/invoices/invoiceTexts';
import { ActionBar } from '../../../components/ui/ActionBar';
import { Button } from '../../../components/ui/Button';
import { Checkbox } from '../../../components/ui/Checkbox';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { MarkPaidSheet } from '../detail/MarkPaidSheet';
import type { InvoiceDismissal } from '../detail/useInvoiceDismissal';
import { PaymentBlockerHint } from './PaymentBlockerHint';
import type { PaymentDraft } from './paymentDraft';

interface PaymentActionsProps {
  detail: InvoiceDetail;
  blocker: PaymentDraft['blocker'];
  dismissal: InvoiceDismissal;
  onPay: () => void;
}

export function PaymentActions({
  detail,
  blocker,
  dismissal,
  onPay,
}: PaymentActionsProps) {
  const { t } = useTranslation();
  const { invoice, warnings, fieldErrors } = detail;
  // Holds the IBAN rather than a flag, so that a concurrent edit withdraws the confirmation.
  const [checkedIban, setCheckedIban] = useState<string | null>(null);
  const markPaidSheet = useDisclosure();
  const isExported = invoice.exportDate !== null;
  const isIbanChecked = checkedIban === invoice.iban;
  const hasNewIban = warnings.some(warning => warning.kind === 'new_iban');
  const isDuplicate = warnings.some(
    warning => warning.kind === 'possible_duplicate',
  );

  // Pay reveals invalid details even before there is an account to pay from.
  const hasFieldErrors = Object.keys(fieldErrors).length > 0;
  const isBlocked = hasFieldErrors
    ? blocker === 'balanceTooLow'
    : blocker !== null;
  const isPayDisabled = isBlocked || (hasNewIban && !isIbanChecked);

  return (
    <ActionBar>
      {blocker && !isExported && <PaymentBlockerHint blocker={blocker} />}
      {hasNewIban && (
        <Checkbox
          label={t('invoices.newIban.confirm')}
          isChecked={isIbanChecked}
          isConfirmation
          onChange={isChecked =>
            setCheckedIban(isChecked ? invoice.iban : null)
          }
        />
      )}
      {isExported && (
        <Button
          icon="checkmark-circle-outline"
          label={t('invoices.actions.markPaid')}
          isConfirmation
          onPress={markPaidSheet.open}
        />
      )}
      {markPaidSheet.isOpen && (
        <MarkPaidSheet
          onClose={markPaidSheet.close}
          invoiceIds={[invoice.id]}
          subtitle={describeInvoice(invoice, t)}
        />
      )}
      {isDuplicate && !isExported && detail.canDismiss && (
        <Button
          icon={invoice.isManual ? 'close-circle-outline' : 'archive-outline'}
          label={t(
            invoice.isManual
              ? 'newPayment.removeWithoutPaying'
              : 'invoices.duplicate.archive',
          )}
          isConfirmation
          isPending={dismissal.isPending}
          onPress={
            invoice.isManual
              ? dismissal.removeInvoice
              : dismissal.archiveWithoutPaying
          }
        />
      )}
      <Button
        variant={isDuplicate ? 'text' : 'filled'}
        label={
          isDuplicate
            ? t('invoices.duplicate.payAnyway')
            : getPayLabel(invoice, t)
        }
        isConfirmation
        disabled={isPayDisabled}
        onPress={onPay}
      />
    </ActionBar>
  );
}
