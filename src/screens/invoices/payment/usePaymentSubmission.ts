import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsentRequestError, type ApiError } from '../../../api/ApiError';
import { translateError } from '../../../api/errorMessages';
import { usePayInvoice } from '../../../api/payments';
import { isRetryable } from '../../../api/retryableErrors';
import { getPayLabel } from '../../../components/invoices/invoiceTexts';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useDeviceAction } from '../../../hooks/useDeviceAction';
import type { PaymentOrder } from './paymentOrder';

type Failure = { message: string; canRetry: boolean };

/** Sends `order` once the user has passed biometrics or the device passcode. */
export function usePaymentSubmission({ invoice, request }: PaymentOrder) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const { deviceAuthentication } = useServices();
  const payment = usePayInvoice(invoice.id);
  const [failure, setFailure] = useState<Failure | null>(null);
  const hasSentRequestRef = useRef(false);
  const isSheetOpenRef = useRef(false);

  useEffect(() => {
    isSheetOpenRef.current = true;
    return () => {
      isSheetOpenRef.current = false;
    };
  }, []);

  function reportFailure(error: ApiError) {
    const canRetry = isRetryable(error);
    hasSentRequestRef.current ||= !(error instanceof UnsentRequestError);
    // Once a request has left the phone, "You're offline" would wrongly imply that nothing was paid.
    const isOutcomeUnknown = canRetry && hasSentRequestRef.current;
    const message = isOutcomeUnknown
      ? t('invoices.confirmation.outcomeUnknown')
      : translateError(error);
    if (isSheetOpenRef.current) {
      setFailure({ message, canRetry });
    } else {
      showErrorToast(message);
    }
  }

  const { runAction, isPending } = useDeviceAction(async () => {
    const isAuthenticated = await deviceAuthentication.authenticateUser({
      title: getPayLabel(invoice, t),
      cancelLabel: t('common.cancel'),
    });
    if (isAuthenticated) {
      await payment
        .mutateAsync(request)
        .then(() => showToast(t('invoices.confirmation.done')), reportFailure);
    }
  }, t('invoices.confirmation.authenticationFailed'));

  return { submitPayment: runAction, isPending, failure };
}
