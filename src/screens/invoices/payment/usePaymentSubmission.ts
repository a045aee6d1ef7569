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
  const { showToast } = useToast();
  const { deviceAuthentication } = useServices();
  const payment = usePayInvoice(invoice.id);

  const authentication = useDeviceAction(async () => {
    const isAuthenticated = await deviceAuthentication.authenticateUser({
      title: getPayLabel(invoice, t),
      cancelLabel: t('common.cancel'),
    });
    if (isAuthenticated) {
      payment.mutate(request, {
        onSuccess: () => showToast(t('invoices.confirmation.done')),
      });
    }
  }, t('invoices.confirmation.authenticationFailed'));

  return {
    submitPayment: authentication.runAction,
    isPending: authentication.isPending || payment.isPending,
    error: payment.error,
  };
}
