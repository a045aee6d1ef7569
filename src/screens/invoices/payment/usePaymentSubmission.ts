import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsentRequestError, type ApiError } from '../../../api/ApiError';
import { translateFieldError } from '../../../api/errorMessages';
import type { InvoiceDetail } from '../../../api/invoices';
import { usePayInvoice, type PaymentRequest } from '../../../api/payments';
import { isRetryable } from '../../../api/retryableErrors';
import { getPayLabel } from '../../../components/invoices/invoiceTexts';
import { useAuthenticateUser } from '../../../context/AppLockContext';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useDeviceAction } from '../../../hooks/useDeviceAction';
import { useSheetFailure } from '../../../hooks/useSheetFailure';
import type { PaymentDraft } from './paymentDraft';

function buildRequest(
  { invoice, warnings }: InvoiceDetail,
  { bankAccount, executionDate }: PaymentDraft,
): PaymentRequest {
  const duplicateWarning = warnings.find(
    ({ kind }) => kind === 'possible_duplicate',
  );
  return {
    invoiceVersion: invoice.version,
    sourceType: bankAccount ? 'bank' : 'transaction',
    bankAccountId: bankAccount?.id ?? null,
    executionDate,
    confirmedWarnings: warnings.map(({ kind }) => kind),
    duplicateInvoiceId: duplicateWarning?.earlierInvoice?.id,
  };
}

/** Pays, confirming `detail.warnings`, once the user has passed biometrics or the device passcode. */
export function usePaymentSubmission(
  detail: InvoiceDetail,
  draft: PaymentDraft,
  onClose: () => void,
) {
  const { t } = useTranslation();
  const { showToast, showInfoToast, showErrorToast } = useToast();
  const { haptics } = useServices();
  const authenticateUser = useAuthenticateUser();
  const payment = usePayInvoice(detail.invoice.id);
  const { error, reportFailure, closeSheet } = useSheetFailure(onClose);
  const hasSentRequestRef = useRef(false);

  /** By the time of a retry, the payment can have any status. */
  function handleResponse({ invoice: { status } }: InvoiceDetail) {
    const showStatusToast = {
      scheduled: showToast,
      paid: showToast,
      failed: showErrorToast,
      open: showInfoToast,
    }[status];
    if (status === 'scheduled' || status === 'paid') {
      haptics.playFeedback('success');
    }
    showStatusToast(t(`invoices.confirmation.result.${status}`));
    closeSheet();
  }

  function handleFailure(failure: ApiError) {
    hasSentRequestRef.current ||= !(failure instanceof UnsentRequestError);
    const fieldCode = Object.values(failure.fields).at(0);
    // Once a request has left the phone, "You're offline" would wrongly imply that nothing was paid.
    if (isRetryable(failure) && hasSentRequestRef.current) {
      reportFailure(failure, t('invoices.confirmation.outcomeUnknown'));
    } else {
      reportFailure(failure, fieldCode && translateFieldError(fieldCode));
    }
  }

  const { runAction, isPending } = useDeviceAction(async () => {
    const isAuthenticated = await authenticateUser({
      title: getPayLabel(detail.invoice, t),
      cancelLabel: t('common.cancel'),
    });
    if (isAuthenticated) {
      await payment
        .mutateAsync(buildRequest(detail, draft))
        .then(handleResponse, handleFailure);
    }
  }, t('invoices.confirmation.authenticationFailed'));

  const isRefused = payment.error !== null && !isRetryable(payment.error);
  return { submitPayment: runAction, closeSheet, isPending, isRefused, error };
}
