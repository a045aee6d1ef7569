import { useTranslation } from 'react-i18next';

import type { InvoiceDetail } from '../../../api/invoices';
import { ActionBar } from '../../../components/ui/ActionBar';
import { Button } from '../../../components/ui/Button';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { usePaidMarking } from '../detail/usePaidMarking';
import { CancelPaymentSheet } from './CancelPaymentSheet';

interface StatusActionsProps {
  detail: InvoiceDetail;
}

/** The footer of a scheduled or paid invoice. */
export function StatusActions({ detail }: StatusActionsProps) {
  const { t } = useTranslation();
  const { invoice, payment, canCancel } = detail;
  const { markUnpaid, isPending } = usePaidMarking(invoice.id);
  const cancellationSheet = useDisclosure();

  if (detail.canMarkUnpaid) {
    return (
      <ActionBar>
        <Button
          variant="outlined"
          label={t('invoices.actions.markUnpaid')}
          isPending={isPending}
          onPress={markUnpaid}
        />
      </ActionBar>
    );
  }
  if (!payment || !canCancel) {
    return null;
  }
  return (
    <ActionBar>
      <Button
        variant="destructiveTinted"
        label={t('invoices.cancellation.action')}
        onPress={cancellationSheet.open}
      />
      {cancellationSheet.isOpen && (
        <CancelPaymentSheet
          payment={payment}
          onClose={cancellationSheet.close}
        />
      )}
    </ActionBar>
  );
}
