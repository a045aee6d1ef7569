import { useTranslation } from 'react-i18next';

import { useInvoiceDetail } from '../../api/invoices';
import { AppBar } from '../../components/ui/AppBar';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../components/ui/LoadingPlaceholder';
import { isAccessError } from '../../components/ui/QueryError';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { radii } from '../../theme/tokens';
import { InvoiceBarActions } from './detail/InvoiceBarActions';
import { UnpaidInvoiceFlow } from './detail/UnpaidInvoiceFlow';
import { InvoiceStatusView } from './status/InvoiceStatusView';
import { StatusActions } from './status/StatusActions';

export function InvoiceDetailScreen({
  route,
}: RootScreenProps<'InvoiceDetail'>) {
  const { t } = useTranslation();
  const detailQuery = useInvoiceDetail(route.params.invoiceId);
  const { data, error } = detailQuery;
  const isInaccessible = error !== null && isAccessError(error);

  return (
    <Screen>
      <AppBar
        title={t('invoices.detailTitle')}
        actions={
          data &&
          !isInaccessible && <InvoiceBarActions invoice={data.invoice} />
        }
      />
      <QueryState
        query={detailQuery}
        placeholder={<InvoiceDetailPlaceholder />}
      >
        {detail =>
          detail.invoice.canEdit ? (
            <UnpaidInvoiceFlow key={detail.invoice.status} detail={detail} />
          ) : (
            <>
              <InvoiceStatusView detail={detail} />
              <StatusActions detail={detail} />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

function InvoiceDetailPlaceholder() {
  return (
    <LoadingPlaceholder>
      <PlaceholderBlock height={126} radius={radii.lg} />
      <PlaceholderBlock height={58} radius={radii.md} />
      <PlaceholderBlock width={72} height={28} />
      <PlaceholderBlock height={66} radius={radii.md} />
      <PlaceholderBlock height={66} radius={radii.md} />
    </LoadingPlaceholder>
  );
}
