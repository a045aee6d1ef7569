import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';

import type { InvoiceStatus, InvoiceSummary } from '../../../api/invoices';
import { usePaymentReview } from '../../../api/invoiceSelection';
import { useIsPayingInvoices } from '../../../api/paymentBatches';
import { useIsExportingInvoices } from '../../../api/paymentFiles';
import { useCanPayInvoices } from '../../../components/invoices/useCanPayInvoices';
import { useSelection } from '../../../hooks/useSelection';
import type { TabParamList } from '../../../navigation/types';

export type InvoiceSelection = ReturnType<typeof useInvoiceSelection>;

/** Holds the selection in the list of `status`, with its review. It hides the tab bar meanwhile. */
export function useInvoiceSelection(
  status: InvoiceStatus,
  summary: InvoiceSummary | undefined,
) {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const selection = useSelection();
  const { selectedIds, endSelection } = selection;
  const reviewQuery = usePaymentReview(selectedIds ?? []);
  const isPaying = useIsPayingInvoices();
  const isExporting = useIsExportingInvoices();
  const isSelecting = selectedIds !== null;
  const mayPay = useCanPayInvoices();
  const totalCount = countSelectable(status, summary);
  const unavailableIds = reviewQuery.data?.unavailableInvoiceIds ?? [];

  useEffect(
    () => endSelection(),
    [status, isPaying, isExporting, mayPay, endSelection],
  );
  useLayoutEffect(() => {
    navigation.setOptions({
      tabBarStyle: { display: isSelecting ? 'none' : 'flex' },
    });
  }, [navigation, isSelecting]);

  return {
    ...selection,
    isSelecting,
    totalCount,
    canSelect: mayPay && totalCount > 0,
    /** Omits the invoices that were paid or removed after their selection. */
    unpaidIds: (selectedIds ?? []).filter(id => !unavailableIds.includes(id)),
    /** Undefined until the review of the current selection has loaded. */
    review: reviewQuery.isPlaceholderData ? undefined : reviewQuery.data,
  };
}

function countSelectable(status: InvoiceStatus, summary?: InvoiceSummary) {
  const counts = {
    open: summary?.openCount,
    failed: summary?.failedCount,
    scheduled: 0,
    paid: 0,
  };
  return counts[status] ?? 0;
}
