import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePaymentReview } from '../../../api/invoiceSelection';
import { Icon } from '../../../components/ui/Icon';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { spacing } from '../../../theme/tokens';

interface RemainingInvoicesRowProps {
  invoiceIds: string[];
}

/** Opens a review of the invoices that were left out, while any of them is unpaid. */
export function RemainingInvoicesRow({
  invoiceIds,
}: RemainingInvoicesRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: review } = usePaymentReview(invoiceIds);
  const count = invoiceIds.length - (review?.unavailableInvoiceIds.length ?? 0);
  const needsCheck = review?.excluded.length === count;

  if (count === 0) {
    return null;
  }
  return (
    <ListGroup style={styles.group}>
      <ListRow
        leading={<Icon name="warning" color="warning" />}
        title={
          needsCheck
            ? t('paySeveral.result.remaining', { count })
            : t('paySeveral.result.stillOpen', { count })
        }
        onPress={() =>
          navigation.dispatch(
            StackActions.push('PaymentReview', { invoiceIds }),
          )
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: spacing.md },
});
