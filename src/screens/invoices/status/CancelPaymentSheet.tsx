import { useTranslation } from 'react-i18next';

import { useCancelPayment, type Payment } from '../../../api/payments';
import type { SheetProps } from '../../../components/ui/BottomSheet';
import { MutationSheet } from '../../../components/ui/MutationSheet';
import { formatMoney } from '../../../utils/money';

interface CancelPaymentSheetProps extends SheetProps {
  payment: Payment;
}

export function CancelPaymentSheet({
  payment,
  onClose,
}: CancelPaymentSheetProps) {
  const { t } = useTranslation();
  const cancellation = useCancelPayment(payment.id);

  return (
    <MutationSheet
      onClose={onClose}
      icon="close-circle-outline"
      title={t('invoices.cancellation.title')}
      body={t(`invoices.cancellation.body.${payment.sourceType}`, {
        amount: formatMoney(payment.amount, payment.currency),
        creditorName: payment.creditorName,
      })}
      confirmLabel={t('invoices.cancellation.confirm')}
      cancelLabel={t('invoices.cancellation.keep')}
      mutation={cancellation}
      successMessage={t('invoices.cancellation.done')}
    />
  );
}
