import { useTranslation } from 'react-i18next';

import type { Invoice } from '../../../api/invoices';
import type { Schemas } from '../../../api/types';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { formatDate } from '../../../utils/dates';
import { formatIban } from '../../../utils/iban';
import { BriefWarning } from './BriefWarning';
import { WarningValues } from './WarningValues';

/** An unpaid invoice causes the warning only if it was exported. */
const DATE_KEYS = {
  open: 'ebanking.exportedOn',
  failed: 'ebanking.exportedOn',
  scheduled: 'invoices.newIban.scheduled',
  paid: 'invoices.newIban.lastPaid',
} as const;

interface NewIbanWarningProps {
  invoice: Invoice;
  earlierInvoice: Schemas['EarlierInvoice'];
  isBrief: boolean;
}

export function NewIbanWarning({
  invoice,
  earlierInvoice,
  isBrief,
}: NewIbanWarningProps) {
  const { t } = useTranslation();
  const title = t('invoices.newIban.title');
  const earlierIban = formatIban(earlierInvoice.iban);
  const dateText = t(DATE_KEYS[earlierInvoice.status], {
    date: formatDate(earlierInvoice.statusDate),
  });
  const earlierLabel =
    earlierInvoice.creditorName === invoice.creditorName
      ? dateText
      : `${dateText} · ${earlierInvoice.creditorName}`;

  if (isBrief) {
    return (
      <BriefWarning
        title={title}
        cause={t('invoices.newIban.previous', { iban: earlierIban })}
      />
    );
  }
  return (
    <InlineAlert
      tone="warning"
      icon="shield-half"
      title={title}
      message={t('invoices.newIban.body')}
    >
      <WarningValues
        plain={{ label: earlierLabel, value: earlierIban }}
        highlighted={{
          label: t('invoices.newIban.current'),
          value: formatIban(invoice.iban ?? ''),
        }}
      />
    </InlineAlert>
  );
}
