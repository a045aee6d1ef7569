import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { InvoiceDetail } from '../../../api/invoices';
import { ListGroup } from '../../../components/ui/ListGroup';
import { PropertyRow } from '../../../components/ui/PropertyRow';
import { Section } from '../../../components/ui/Section';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { formatDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import type { Property } from './paymentProperties';
import { VatSheet } from './VatSheet';

interface BillDetailsProps {
  detail: InvoiceDetail;
}

function listBillProperties(
  { bill, invoice }: InvoiceDetail,
  t: TFunction,
): Property[] {
  const vatProperties = (bill.vatLines ?? []).map(({ rate, amount }) =>
    amount === null
      ? { label: t('bills.details.vatRate'), value: `${rate}%` }
      : {
          label: t('bills.details.vatAmount', { rate }),
          value: formatMoney(amount, invoice.currency ?? ''),
        },
  );
  return [
    { label: t('bills.details.number'), value: bill.invoiceNumber ?? '' },
    {
      label: t('bills.details.date'),
      value: bill.invoiceDate ? formatDate(bill.invoiceDate) : '',
    },
    { label: t('bills.details.debtor'), value: bill.debtorName ?? '' },
    { label: t('bills.details.vatNumber'), value: bill.vatNumber ?? '' },
    ...vatProperties,
  ].filter(property => property.value !== '');
}

/** What the bill states besides its payment details. */
export function BillDetails({ detail }: BillDetailsProps) {
  const { t } = useTranslation();
  const canChange = useHasPermission('change_content');
  const properties = listBillProperties(detail, t);
  const sheet = useDisclosure();
  const hasVat = Boolean(detail.bill.vatNumber || detail.bill.vatLines?.length);
  const canEdit = canChange && !detail.invoice.isInTrash;

  if (properties.length === 0 && !canEdit) {
    return null;
  }
  return (
    <Section
      title={t('bills.details.title')}
      action={
        canEdit && hasVat
          ? { label: t('bookkeeping.vat.edit'), onPress: sheet.open }
          : undefined
      }
    >
      <ListGroup>
        {properties.map(property => (
          <PropertyRow key={property.label + property.value} {...property} />
        ))}
        {canEdit && !hasVat && (
          <PropertyRow
            label={t('bookkeeping.vat.title')}
            value={t('bookkeeping.vat.add')}
            onPress={sheet.open}
          />
        )}
      </ListGroup>
      {sheet.isOpen && <VatSheet detail={detail} onClose={sheet.close} />}
    </Section>
  );
}
