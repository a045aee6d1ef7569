import { useTranslation } from 'react-i18next';

import { useRecentlyPaidInvoices } from '../../../api/newPayments';
import { usePartners } from '../../../api/partners';
import { AppBar } from '../../../components/ui/AppBar';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { useBottomToasts } from '../../../hooks/useBottomToasts';
import { CreditorPicker } from './CreditorPicker';

export function NewPaymentScreen() {
  const { t } = useTranslation();
  const invoicesQuery = useRecentlyPaidInvoices();
  const partnersQuery = usePartners();
  const { data: invoices } = invoicesQuery;
  const { data: partners } = partnersQuery;
  useBottomToasts();

  const query = {
    data: invoices && partners && { invoices, partners },
    error: invoicesQuery.error ?? partnersQuery.error,
    refetch: () =>
      Promise.all([invoicesQuery.refetch(), partnersQuery.refetch()]),
  };

  return (
    <Screen>
      <AppBar title={t('newPayment.title')} backIcon="close" />
      <QueryState query={query}>
        {creditors => <CreditorPicker {...creditors} />}
      </QueryState>
    </Screen>
  );
}
