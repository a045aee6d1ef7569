import { useTranslation } from 'react-i18next';

import { useInvalidateAfterEvent } from '../../../api/invalidation';
import type { InvoiceDetail } from '../../../api/invoices';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Section } from '../../../components/ui/Section';
import { InvoiceHeaderCard } from '../detail/InvoiceHeaderCard';
import { SiblingInvoices } from '../detail/SiblingInvoices';
import { ExpiredConsentAlert } from './ExpiredConsentAlert';
import { PaymentSection } from './PaymentSection';
import { PaymentTimeline } from './PaymentTimeline';
import { RejectionAlert } from './RejectionAlert';

interface InvoiceStatusViewProps {
  detail: InvoiceDetail;
}

export function InvoiceStatusView({ detail }: InvoiceStatusViewProps) {
  const { t } = useTranslation();
  const invalidate = useInvalidateAfterEvent();
  const { invoice, payment } = detail;

  return (
    <ScrollContent onRefresh={() => invalidate('invoice_changed')}>
      <InvoiceHeaderCard invoice={invoice} />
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
      {payment && (
        <Section title={t('invoices.timeline.title')}>
          <PaymentTimeline payment={payment} canCancel={detail.canCancel} />
        </Section>
      )}
      <PaymentSection invoice={invoice} payment={payment} />
      <SiblingInvoices invoices={detail.siblingInvoices} />
    </ScrollContent>
  );
}
