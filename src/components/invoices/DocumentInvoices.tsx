import { useTranslation } from 'react-i18next';

import { useDocumentInvoices } from '../../api/invoices';
import { ErrorAlert } from '../ui/ErrorAlert';
import { Footnote } from '../ui/Footnote';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { DismissedInvoiceRow } from './DismissedInvoiceRow';
import { InvoiceListItem } from './InvoiceListItem';

interface DocumentInvoicesProps {
  documentId: string;
}

/** Lists the invoices of a document, and its dismissed ones. */
export function DocumentInvoices({ documentId }: DocumentInvoicesProps) {
  const { t } = useTranslation();
  const { data, error } = useDocumentInvoices(documentId);

  if (data === undefined) {
    return error?.code === 'offline' ? null : <ErrorAlert error={error} />;
  }
  const { items, dismissedItems } = data;
  return (
    <>
      {items.length > 0 && (
        <Section title={t('invoices.documentSection', { count: items.length })}>
          {items.map(invoice => (
            <InvoiceListItem key={invoice.id} invoice={invoice} />
          ))}
          {items.length > 1 && (
            <Footnote text={t('invoices.slips.explanation')} />
          )}
        </Section>
      )}
      {dismissedItems.length > 0 && (
        <Section title={t('invoices.slips.dismissed')}>
          <ListGroup>
            {dismissedItems.map(invoice => (
              <DismissedInvoiceRow key={invoice.id} invoice={invoice} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
