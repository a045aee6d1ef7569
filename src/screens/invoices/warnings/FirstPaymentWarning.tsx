import { useTranslation } from 'react-i18next';

import type { Invoice } from '../../../api/invoices';
import type { Schemas } from '../../../api/types';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { formatDate } from '../../../utils/dates';
import { allowEmailWrapping } from '../../../utils/emailWrapping';
import { formatIban } from '../../../utils/iban';
import { BriefWarning } from './BriefWarning';
import { WarningValues } from './WarningValues';

interface FirstPaymentWarningProps {
  invoice: Invoice;
  mail: Schemas['WarningMail'];
  isBrief: boolean;
}

export function FirstPaymentWarning({
  invoice,
  mail,
  isBrief,
}: FirstPaymentWarningProps) {
  const { t } = useTranslation();
  const title = t('invoices.firstPayment.title');
  const verification = mail.isFromVerified ? 'verified' : 'unverified';
  const sender = {
    label: t(`invoices.firstPayment.from.${verification}`),
    value: mail.fromAddress
      ? allowEmailWrapping(mail.fromAddress)
      : t('invoices.firstPayment.unknownAddress'),
  };

  if (isBrief) {
    return (
      <BriefWarning title={title} cause={`${sender.label} · ${sender.value}`} />
    );
  }
  return (
    <InlineAlert
      tone="warning"
      icon="shield-half"
      title={title}
      message={t(
        invoice.isManual
          ? `newPayment.mailedIban.${verification}`
          : `invoices.firstPayment.body.${verification}`,
        {
          date: formatDate(mail.receivedAt),
        },
      )}
    >
      <WarningValues
        plain={{
          label: t('invoices.firstPayment.iban'),
          value: formatIban(invoice.iban ?? ''),
        }}
        highlighted={sender}
      />
    </InlineAlert>
  );
}
