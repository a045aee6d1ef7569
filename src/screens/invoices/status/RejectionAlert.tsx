import { useTranslation } from 'react-i18next';

import type { Payment } from '../../../api/payments';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { PropertyRow } from '../../../components/ui/PropertyRow';

interface RejectionAlertProps {
  payment: Payment;
}

export function RejectionAlert({ payment }: RejectionAlertProps) {
  const { t } = useTranslation();
  const { sourceType, bankAccount, bankMessage } = payment;
  const messageLabel = bankAccount
    ? t('invoices.failure.messageFrom', { bankName: bankAccount.bankName })
    : t('invoices.failure.message');

  return (
    <InlineAlert
      tone="danger"
      title={t(`invoices.failure.title.${sourceType}`)}
      message={t(`invoices.failure.body.${sourceType}`)}
    >
      {bankMessage && (
        <PropertyRow
          layout="stacked"
          label={messageLabel}
          value={bankMessage}
        />
      )}
    </InlineAlert>
  );
}
