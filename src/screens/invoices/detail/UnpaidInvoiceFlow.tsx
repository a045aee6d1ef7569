import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvoiceDetail } from '../../../api/invoices';
import { ActionBar } from '../../../components/ui/ActionBar';
import { Button } from '../../../components/ui/Button';
import { useUserId } from '../../../context/SessionContext';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { EbankingSheet } from '../ebanking/EbankingSheet';
import { createExportItem, type ExportItem } from '../ebanking/exportItems';
import { InvoiceForm, type InvoiceFormMode } from '../form/InvoiceForm';
import { PaymentActions } from '../payment/PaymentActions';
import { PaymentConfirmationSheet } from '../payment/PaymentConfirmationSheet';
import type { PaymentDraft } from '../payment/paymentDraft';
import { PaymentView } from '../payment/PaymentView';
import { usePaymentDraft } from '../payment/usePaymentDraft';
import { InvoiceStatusView } from '../status/InvoiceStatusView';
import { CheckActions } from './CheckActions';
import type { InvoiceDismissal } from './useInvoiceDismissal';

type Step = 'failure' | 'payment' | InvoiceFormMode;

interface UnpaidInvoiceFlowProps {
  detail: InvoiceDetail;
  dismissal: InvoiceDismissal;
}

/** Leads an open or failed invoice through its details and its payment source to the confirmation. */
export function UnpaidInvoiceFlow({
  detail,
  dismissal,
}: UnpaidInvoiceFlowProps) {
  const { t } = useTranslation();
  const canChange = useHasPermission('change_content');
  const { invoice } = detail;
  const [requestedStep, setRequestedStep] = useState<Step>(() =>
    getInitialStep(detail),
  );
  // Live updates leave it unchanged, so the server refuses a version or a warning that was not shown.
  const [snapshot, setSnapshot] = useState<{
    detail: InvoiceDetail;
    draft: PaymentDraft;
  } | null>(null);
  const [exportItem, setExportItem] = useState<ExportItem | null>(null);
  const { resolveDraft, setChosenSourceId, setChosenDate } =
    usePaymentDraft(detail);
  // "Mark as checked" in the menu completes the check of the details.
  const isCheckedByUser = invoice.checkedBy?.id === useUserId();
  if (isCheckedByUser && requestedStep === 'check') {
    setRequestedStep('payment');
  }
  const editingStep =
    requestedStep === 'payment' && invoice.needsCheck ? 'check' : requestedStep;
  const readOnlyStep = invoice.status === 'failed' ? 'failure' : 'payment';
  const step = canChange ? editingStep : readOnlyStep;

  function runIfValid(action: () => void) {
    if (Object.keys(detail.fieldErrors).length > 0) {
      setRequestedStep('correct');
    } else {
      action();
    }
  }

  function handlePay() {
    runIfValid(() => setSnapshot({ detail, draft: resolveDraft() }));
  }

  function handlePayInEbanking() {
    runIfValid(() =>
      setExportItem(createExportItem(detail, resolveDraft().executionDate)),
    );
  }

  if (step === 'failure') {
    return (
      <>
        <InvoiceStatusView detail={detail} />
        {canChange && (
          <ActionBar>
            {detail.canPay && (
              <Button
                icon="refresh-outline"
                label={t('invoices.failure.payAgain')}
                onPress={() => setRequestedStep('payment')}
              />
            )}
            <Button
              variant="text"
              label={t('invoices.failure.editDetails')}
              onPress={() => setRequestedStep('edit')}
            />
          </ActionBar>
        )}
      </>
    );
  }
  if (step === 'payment') {
    const draft = resolveDraft();
    return (
      <>
        <PaymentView
          detail={detail}
          draft={draft}
          onSourceChange={setChosenSourceId}
          onDateChange={setChosenDate}
          onEdit={canChange ? () => setRequestedStep('edit') : undefined}
          onPayInEbanking={handlePayInEbanking}
        />
        {detail.canPay && (
          <PaymentActions
            detail={detail}
            blocker={draft.blocker}
            dismissal={dismissal}
            onPay={handlePay}
          />
        )}
        {!detail.canPay && detail.canCheck && (
          <CheckActions invoice={invoice} />
        )}
        {exportItem && (
          <EbankingSheet
            items={[exportItem]}
            onClose={() => setExportItem(null)}
          />
        )}
        {snapshot?.draft.blocker === null && (
          <PaymentConfirmationSheet
            {...snapshot}
            onClose={() => setSnapshot(null)}
          />
        )}
      </>
    );
  }
  return (
    <InvoiceForm
      key={step}
      detail={detail}
      mode={step}
      onClose={() => setRequestedStep('payment')}
      onPay={() => setRequestedStep('payment')}
    />
  );
}

function getInitialStep({ invoice }: InvoiceDetail): Step {
  if (invoice.status === 'failed') {
    return 'failure';
  }
  return invoice.needsCheck || invoice.amount === null ? 'check' : 'payment';
}
