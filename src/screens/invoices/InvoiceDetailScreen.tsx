import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isAccessError } from '../../api/ApiError';
import { useInvoiceDetail } from '../../api/invoices';
import { AppBar } from '../../components/ui/AppBar';
import { Card } from '../../components/ui/Card';
import { ListGroupPlaceholder } from '../../components/ui/ListGroupPlaceholder';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../components/ui/LoadingPlaceholder';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { radii, spacing } from '../../theme/tokens';
import { InvoiceBarActions } from './detail/InvoiceBarActions';
import { UnpaidInvoiceFlow } from './detail/UnpaidInvoiceFlow';
import { useInvoiceDismissal } from './detail/useInvoiceDismissal';
import {
  UnsavedEditContext,
  type UnsavedEditGuard,
} from './form/UnsavedEditContext';
import { InvoiceStatusView } from './status/InvoiceStatusView';
import { StatusActions } from './status/StatusActions';

export function InvoiceDetailScreen({
  route,
}: RootScreenProps<'InvoiceDetail'>) {
  const { t } = useTranslation();
  const { invoiceId } = route.params;
  const detailQuery = useInvoiceDetail(invoiceId);
  const { data, error } = detailQuery;
  const isInaccessible = error !== null && isAccessError(error);
  const dismissal = useInvoiceDismissal(invoiceId, detailQuery);
  const editGuard = useRef<UnsavedEditGuard>(null);

  return (
    <UnsavedEditContext value={editGuard}>
      <Screen>
        <AppBar
          title={t('invoices.detailTitle')}
          actions={
            data &&
            !isInaccessible && (
              <InvoiceBarActions
                detail={data}
                onDismiss={dismissal.removeInvoice}
              />
            )
          }
        />
        <QueryState
          query={detailQuery}
          placeholder={<InvoiceDetailPlaceholder />}
        >
          {detail =>
            detail.invoice.canEdit ? (
              <UnpaidInvoiceFlow
                key={detail.payment?.id}
                detail={detail}
                dismissal={dismissal}
              />
            ) : (
              <>
                <InvoiceStatusView detail={detail} />
                <StatusActions detail={detail} />
              </>
            )
          }
        </QueryState>
      </Screen>
    </UnsavedEditContext>
  );
}

function InvoiceDetailPlaceholder() {
  return (
    <LoadingPlaceholder>
      <Card style={styles.placeholderCard}>
        <PlaceholderBlock width="45%" height={18} />
        <PlaceholderBlock width="60%" height={32} />
        <PlaceholderBlock width="50%" height={16} />
      </Card>
      <PlaceholderBlock height={60} radius={radii.md} />
      <ListGroupPlaceholder rowCount={2} />
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  placeholderCard: { gap: spacing.row },
});
