import { useTranslation } from 'react-i18next';

import { useDocumentInvoices } from '../../api/invoices';
import { ErrorAlert } from '../ui/ErrorAlert';
import { Footnote } from '../ui/Footnote';
import { Section } from '../ui/Section';
import { InvoiceListItem } from './InvoiceListItem';

interface DocumentInvoicesProps {
  documentId: string;
}

/** Lists the invoices of a document. Renders nothing for a document that has none. */
export function DocumentInvoices({ documentId }: DocumentInvoicesProps) {
  const { t } = useTranslation();
  const { data: invoices, error } = useDocumentInvoices(documentId);

  if (invoices === undefined) {
    return error?.code === 'offline' ? null : <ErrorAlert error={error} />;
  }
  if (invoices.length === 0) {
    return null;
  }
  return (
    <Section title={t('invoices.documentSection', { count: invoices.length })}>
      {invoices.map(invoice => (
        <InvoiceListItem key={invoice.id} invoice={invoice} />
      ))}
      {invoices.length > 1 && (
        <Footnote text={t('invoices.slips.explanation')} />
      )}
    </Section>
  );
}
