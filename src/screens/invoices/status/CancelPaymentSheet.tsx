import { useTranslation } from 'react-i18next';

import { useCancelPayment, type Payment } from '../../../api/payments';
import type { SheetProps } from '../../../components/ui/BottomSheet';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { useToast } from '../../../context/ToastContext';
import { formatMoney } from '../../../utils/money';

interface CancelPaymentSheetProps extends SheetProps {
  payment: Payment;
}

export function CancelPaymentSheet({
  payment,
  isOpen,
  onClose,
}: CancelPaymentSheetProps) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const cancellation = useCancelPayment();

  // The outcome is a toast, because this sheet unmounts as soon as the payment's status changes.
  function cancelPayment() {
    cancellation
      .mutateAsync(payment.id)
      .then(() => showToast(t('invoices.cancellation.done')), showErrorToast)
      .finally(onClose);
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      icon="close-circle-outline"
      title={t('invoices.cancellation.title')}
      body={t(`invoices.cancellation.body.${payment.sourceType}`, {
        amount: formatMoney(payment.amount, payment.currency),
        creditorName: payment.creditorName,
      })}
      confirmLabel={t('invoices.cancellation.confirm')}
      cancelLabel={t('invoices.cancellation.keep')}
      isPending={cancellation.isPending}
      onConfirm={cancelPayment}
    />
  );
}
