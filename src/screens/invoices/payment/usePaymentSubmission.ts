import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { usePayInvoice } from '../../../api/payments';
import { getPayLabel } from '../../../components/invoices/invoiceTexts';
import { useToast } from '../../../components/ui/ToastProvider';
import { useServices } from '../../../context/ServicesContext';
import { useDeviceAction } from '../../../hooks/useDeviceAction';
import type { PaymentOrder } from './paymentOrder';

/** Sends `order` once the user has passed biometrics or the device passcode. */
export function usePaymentSubmission({ invoice, request }: PaymentOrder) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const { deviceAuthentication } = useServices();
  const payment = usePayInvoice(invoice.id);
  const isSheetOpenRef = useRef(false);

  useEffect(() => {
    isSheetOpenRef.current = true;
    return () => {
      isSheetOpenRef.current = false;
    };
  }, []);

  // The sheet shows the error itself, unless the user has closed it during the request.
  function reportFailure(error: unknown) {
    if (!isSheetOpenRef.current) {
      showErrorToast(error);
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

  return {
    submitPayment: runAction,
    isPending,
    error: payment.error,
  };
}
