import { useTranslation } from 'react-i18next';

import type { Invoice } from '../../../api/invoices';
import { ActionBar } from '../../../components/ui/ActionBar';
import { Button } from '../../../components/ui/Button';
import { useInvoiceCheck } from './useInvoiceCheck';

interface CheckActionsProps {
  invoice: Invoice;
}

/** The footer for a member who may check an invoice, but not pay it. */
export function CheckActions({ invoice }: CheckActionsProps) {
  const { t } = useTranslation();
  const { markChecked, isPending } = useInvoiceCheck(invoice);

  return (
    <ActionBar>
      <Button
        key={invoice.version}
        icon="shield-checkmark-outline"
        label={t('collaboration.markChecked')}
        isConfirmation
        isPending={isPending}
        onPress={markChecked}
      />
    </ActionBar>
  );
}
