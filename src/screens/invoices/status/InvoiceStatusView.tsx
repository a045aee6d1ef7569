import { useTranslation } from 'react-i18next';

import { useInvalidateAfterEvent } from '../../../api/invalidation';
import type { InvoiceDetail } from '../../../api/invoices';
import { describeSource } from '../../../components/invoices/invoiceTexts';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { ListGroup } from '../../../components/ui/ListGroup';
import { PropertyRow } from '../../../components/ui/PropertyRow';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Section } from '../../../components/ui/Section';
import { BillDetails } from '../detail/BillDetails';
import { FollowUpActions } from '../detail/FollowUpActions';
import { InvoiceCollaboration } from '../detail/InvoiceCollaboration';
import { InvoiceHeaderCard } from '../detail/InvoiceHeaderCard';
import { listPaymentProperties } from '../detail/paymentProperties';
import { SiblingInvoices } from '../detail/SiblingInvoices';
import { getConfirmedInvoice, isEditedSince } from './confirmedDetails';
import { ExpiredConsentAlert } from './ExpiredConsentAlert';
import { PaymentTimeline } from './PaymentTimeline';
import { RejectionAlert } from './RejectionAlert';

interface InvoiceStatusViewProps {
  detail: InvoiceDetail;
}

export function InvoiceStatusView({ detail }: InvoiceStatusViewProps) {
  const { t } = useTranslation();
  const invalidate = useInvalidateAfterEvent();
  const { payment } = detail;
  const invoice = payment
    ? getConfirmedInvoice(detail.invoice, payment)
    : detail.invoice;
  const properties = listPaymentProperties(invoice, t);

  return (
    <ScrollContent onRefresh={() => invalidate('invoice_changed')}>
      <InvoiceHeaderCard invoice={invoice} />
      {payment && isEditedSince(detail.invoice, payment) && (
        <InlineAlert message={t('invoices.failure.editedSince')} />
      )}
      {invoice.isInTrash && (
        <InlineAlert
          tone="warning"
          icon="trash"
          message={t('invoices.inTrash')}
        />
      )}
      {invoice.isMarkedPaid && (
        <InlineAlert tone="success" message={t('invoices.markedPaidNote')} />
      )}
      {payment?.status === 'rejected' && <RejectionAlert payment={payment} />}
      {invoice.status !== 'paid' &&
        payment?.bankAccount?.status === 'expired' && (
          <ExpiredConsentAlert
            payment={payment}
            bankAccount={payment.bankAccount}
          />
        )}
      <FollowUpActions detail={detail} />
      {payment && (
        <Section title={t('invoices.timeline.title')}>
          <PaymentTimeline
            payment={payment}
            statusDate={invoice.statusDate}
            canCancel={detail.canCancel}
          />
        </Section>
      )}
      <InvoiceCollaboration invoice={invoice} />
      {properties.length > 0 && (
        <Section title={t('invoices.properties.title')}>
          <ListGroup>
            {payment && (
              <PropertyRow
                layout="stacked"
                label={t('invoices.properties.source')}
                value={describeSource(payment.bankAccount, t)}
              />
            )}
            {properties.map(property => (
              <PropertyRow
                key={property.label}
                layout="stacked"
                {...property}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <BillDetails detail={detail} />
      <SiblingInvoices invoices={detail.siblingInvoices} />
    </ScrollContent>
  );
}
