import { useTranslation } from 'react-i18next';

import { useRestoreInvoice } from '../../api/invoiceMutations';
import type { Schemas } from '../../api/types';
import { useToast } from '../../context/ToastContext';
import { useHasPermission } from '../../hooks/useHasPermission';
import { formatDate } from '../../utils/dates';
import { ListRow } from '../ui/ListRow';
import { TextLink } from '../ui/TextLink';
import { describeAmount } from './invoiceTexts';

interface DismissedInvoiceRowProps {
  invoice: Schemas['DismissedInvoice'];
}

export function DismissedInvoiceRow({ invoice }: DismissedInvoiceRowProps) {
  const { t } = useTranslation();
  const canChange = useHasPermission('change_content');
  const { showErrorToast } = useToast();
  const restoration = useRestoreInvoice(invoice.id);
  const amountText = describeAmount(invoice, t);

  return (
    <ListRow
      title={amountText}
      subtitle={
        invoice.dueDate === null
          ? t('invoices.noDueDate')
          : t('invoices.statusDate.open', { date: formatDate(invoice.dueDate) })
      }
      action={
        canChange &&
        invoice.canRestore && (
          <TextLink
            label={t('invoices.actions.restore')}
            accessibilityHint={amountText}
            disabled={restoration.isPending}
            onPress={() =>
              restoration.mutate(undefined, { onError: showErrorToast })
            }
          />
        )
      }
    />
  );
}
