import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { InvoiceStatus } from '../../../api/invoices';
import { useSelectAllInvoices } from '../../../api/invoiceSelection';
import { AppBar } from '../../../components/ui/AppBar';
import { TextLink } from '../../../components/ui/TextLink';
import { useToast } from '../../../context/ToastContext';
import { spacing } from '../../../theme/tokens';
import type { InvoiceSelection } from './useInvoiceSelection';

interface InvoiceSelectionBarProps {
  selection: InvoiceSelection;
  status: InvoiceStatus;
}

/** Replaces the app bar of Invoices in selection mode. */
export function InvoiceSelectionBar({
  selection,
  status,
}: InvoiceSelectionBarProps) {
  const { t } = useTranslation();
  const { showInfoToast, showErrorToast } = useToast();
  const selectAll = useSelectAllInvoices();
  const { totalCount } = selection;
  const count = selection.unpaidIds.length;
  const isAllSelected = count > 0 && count >= totalCount;

  function selectAllInvoices() {
    selectAll.mutate(status, {
      onSuccess: ({ invoiceIds, alternativeSlipCount }) => {
        selection.extendSelection(invoiceIds);
        if (alternativeSlipCount > 0) {
          showInfoToast(
            t('paySeveral.selection.alternativeSlips', {
              count: alternativeSlipCount,
            }),
          );
        }
      },
      onError: error => showErrorToast(error),
    });
  }

  return (
    <AppBar
      title={t('paySeveral.selection.count', { count, total: totalCount })}
      backIcon="close"
      onBack={selection.endSelection}
      actions={
        <TextLink
          label={
            isAllSelected
              ? t('paySeveral.selection.clear')
              : t('paySeveral.selection.selectAll')
          }
          disabled={selectAll.isPending}
          onPress={isAllSelected ? selection.startSelection : selectAllInvoices}
          style={styles.link}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  link: { marginRight: 0, marginLeft: -spacing.sm },
});
