import { useTranslation } from 'react-i18next';

import type { Invoice } from '../../../api/invoices';
import { InvoiceListItem } from '../../../components/invoices/InvoiceListItem';
import { Section } from '../../../components/ui/Section';

interface SiblingInvoicesProps {
  invoices: Invoice[];
}

/** The other payment slips of the same document. */
export function SiblingInvoices({ invoices }: SiblingInvoicesProps) {
  const { t } = useTranslation();

  if (invoices.length === 0) {
    return null;
  }
  return (
    <Section title={t('invoices.slips.others')}>
      {invoices.map(invoice => (
        <InvoiceListItem key={invoice.id} invoice={invoice} />
      ))}
    </Section>
  );
}
