import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Invoice } from '../../../api/invoices';
import type { Payment } from '../../../api/payments';
import {
  describeAmount,
  describeSource,
} from '../../../components/invoices/invoiceTexts';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { ListGroup } from '../../../components/ui/ListGroup';
import { PropertyRow } from '../../../components/ui/PropertyRow';
import { Section } from '../../../components/ui/Section';
import {
  listPaymentProperties,
  type Property,
} from '../detail/paymentProperties';

function listAllProperties(
  details: Invoice | Payment,
  t: TFunction,
): Property[] {
  return [
    {
      label: t('invoices.fields.creditorName'),
      value: details.creditorName ?? '',
    },
    { label: t('invoices.fields.amount'), value: describeAmount(details, t) },
    ...listPaymentProperties(details, t),
  ];
}

interface PaymentSectionProps {
  invoice: Invoice;
  payment: Payment | null;
}

/** Shows the details that `payment` copied at its confirmation or, without one, those of `invoice`. */
export function PaymentSection({ invoice, payment }: PaymentSectionProps) {
  const { t } = useTranslation();
  const details = payment ?? invoice;
  const allProperties = listAllProperties(details, t);
  const isInvoiceEdited =
    JSON.stringify(allProperties) !==
    JSON.stringify(listAllProperties(invoice, t));
  const properties = isInvoiceEdited
    ? allProperties
    : listPaymentProperties(details, t);

  if (properties.length === 0) {
    return null;
  }
  return (
    <Section title={t('invoices.properties.title')}>
      {isInvoiceEdited && (
        <InlineAlert message={t('invoices.failure.editedSince')} />
      )}
      <ListGroup>
        {payment && (
          <PropertyRow
            layout="stacked"
            label={t('invoices.properties.source')}
            value={describeSource(payment.bankAccount, t)}
          />
        )}
        {properties.map(property => (
          <PropertyRow key={property.label} layout="stacked" {...property} />
        ))}
      </ListGroup>
    </Section>
  );
}
