import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useInvoices,
  useInvoiceSummary,
  type Invoice,
  type InvoiceStatus,
} from '../../api/invoices';
import { AccountSwitcher } from '../../components/accounts/AccountSwitcher';
import { InvoiceListItem } from '../../components/invoices/InvoiceListItem';
import { AppBar } from '../../components/ui/AppBar';
import { PagedList } from '../../components/ui/PagedList';
import { QueryError } from '../../components/ui/QueryError';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { EmptySegmentMessage } from './list/EmptySegmentMessage';
import { InvoiceListHeader } from './list/InvoiceListHeader';
import {
  InvoiceRowsPlaceholder,
  InvoicesPlaceholder,
} from './list/InvoicesPlaceholder';
import { InvoiceSelectionActions } from './selection/InvoiceSelectionActions';
import { InvoiceSelectionBar } from './selection/InvoiceSelectionBar';
import { useInvoiceSelection } from './selection/useInvoiceSelection';
import { PaidMonthHeader } from './totals/PaidMonthHeader';
import { useSegmentTotals } from './totals/useSegmentTotals';

export function InvoicesScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<InvoiceStatus>('open');
  const summaryQuery = useInvoiceSummary();
  const totals = useSegmentTotals(status);
  const invoicesQuery = useInvoices(status, totals.listOptions);
  const selection = useInvoiceSelection(status, summaryQuery.data);

  const screenQuery = {
    data: summaryQuery.data,
    dataUpdatedAt: invoicesQuery.dataUpdatedAt,
    // A segment without cached rows shows its error below the segmented control instead.
    error:
      summaryQuery.data && !invoicesQuery.data
        ? null
        : (summaryQuery.error ?? invoicesQuery.error ?? totals.error),
    refetch: () =>
      Promise.all([
        summaryQuery.refetch(),
        invoicesQuery.refetch(),
        totals.refetch(),
      ]),
  };

  function renderInvoice({ item, index }: ListRenderItemInfo<Invoice>) {
    return (
      <>
        <PaidMonthHeader
          invoice={item}
          previousInvoice={invoicesQuery.data?.[index - 1]}
          paidYear={totals.paidYear}
        />
        <InvoiceListItem
          invoice={item}
          isSelected={selection.selectedIds?.includes(item.id)}
          onToggleSelection={
            selection.canSelect ? selection.toggleSelection : undefined
          }
        />
      </>
    );
  }

  function renderEmptyList() {
    if (invoicesQuery.data) {
      return <EmptySegmentMessage status={status} />;
    }
    if (invoicesQuery.error) {
      return (
        <QueryError error={invoicesQuery.error} onRetry={screenQuery.refetch} />
      );
    }
    return <InvoiceRowsPlaceholder />;
  }

  return (
    <Screen>
      {selection.isSelecting ? (
        <InvoiceSelectionBar selection={selection} status={status} />
      ) : (
        <AppBar
          variant="tab"
          title={t('common.tabs.invoices')}
          actions={<AccountSwitcher />}
        />
      )}
      <QueryState query={screenQuery} placeholder={<InvoicesPlaceholder />}>
        {summary => (
          <PagedList
            query={invoicesQuery}
            data={invoicesQuery.data ?? []}
            renderItem={renderInvoice}
            keyExtractor={invoice => invoice.id}
            onRefresh={screenQuery.refetch}
            ListHeaderComponent={
              <InvoiceListHeader
                summary={summary}
                totals={totals}
                selection={selection}
                status={status}
                onStatusChange={setStatus}
              />
            }
            ListEmptyComponent={renderEmptyList()}
          />
        )}
      </QueryState>
      {selection.isSelecting && (
        <InvoiceSelectionActions selection={selection} />
      )}
    </Screen>
  );
}
