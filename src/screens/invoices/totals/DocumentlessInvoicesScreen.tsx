import { useTranslation } from 'react-i18next';

import { useDocumentlessInvoices } from '../../../api/invoiceTotals';
import { InvoiceListItem } from '../../../components/invoices/InvoiceListItem';
import { AppBar } from '../../../components/ui/AppBar';
import { PagedList } from '../../../components/ui/PagedList';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { StateMessage } from '../../../components/ui/StateMessage';
import { useBottomToasts } from '../../../hooks/useBottomToasts';
import type { RootScreenProps } from '../../../navigation/types';

/** The invoices without a document that a search or a partner's total includes. */
export function DocumentlessInvoicesScreen({
  route,
}: RootScreenProps<'DocumentlessInvoices'>) {
  const { t } = useTranslation();
  const query = useDocumentlessInvoices(route.params.criteria);
  useBottomToasts();

  return (
    <Screen>
      <AppBar title={t('totals.documentless.title')} />
      <QueryState query={query}>
        {invoices => (
          <PagedList
            query={query}
            data={invoices}
            keyExtractor={invoice => invoice.id}
            renderItem={({ item }) => <InvoiceListItem invoice={item} />}
            ListEmptyComponent={
              <StateMessage
                badge={{ icon: 'search-outline', tone: 'accent' }}
                title={t('totals.documentless.emptyTitle')}
                body={t('totals.documentless.emptyBody')}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
