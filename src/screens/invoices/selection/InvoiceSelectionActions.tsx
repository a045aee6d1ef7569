import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PaymentReview } from '../../../api/invoiceSelection';
import { ActionBar } from '../../../components/ui/ActionBar';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { spacing, typography } from '../../../theme/tokens';
import { formatCurrencyTotals } from '../batch/currencyTotals';
import { MarkPaidSheet } from '../detail/MarkPaidSheet';
import type { InvoiceSelection } from './useInvoiceSelection';

interface InvoiceSelectionActionsProps {
  selection: InvoiceSelection;
}

/** The footer in selection mode. Its button counts only what can be paid now. */
export function InvoiceSelectionActions({
  selection: { selectedIds, unpaidIds, review, endSelection },
}: InvoiceSelectionActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const markPaidSheet = useDisclosure();
  const [mainTotal, otherTotal] = formatCurrencyTotals(
    review?.payable.map(({ invoice }) => invoice) ?? [],
  );
  const excludedCount = review?.excluded.length ?? 0;
  const isEmpty = unpaidIds.length === 0;

  return (
    <ActionBar>
      <View style={styles.notes}>
        <AppText variant="label" weight="medium" color="warning">
          {excludedCount > 0 &&
            t('paySeveral.selection.excluded', { count: excludedCount })}
        </AppText>
        <AppText variant="label" weight="medium" color="secondary">
          {otherTotal && t('paySeveral.selection.plus', { amount: otherTotal })}
        </AppText>
      </View>
      <Button
        label={getReviewLabel(review, mainTotal, t)}
        disabled={isEmpty}
        onPress={() =>
          navigation.navigate('PaymentReview', {
            invoiceIds: selectedIds ?? [],
          })
        }
      />
      <Button
        variant="text"
        label={t('invoices.actions.markPaid')}
        disabled={isEmpty}
        onPress={markPaidSheet.open}
      />
      {markPaidSheet.isOpen && (
        <MarkPaidSheet
          onClose={markPaidSheet.close}
          invoiceIds={unpaidIds}
          subtitle={t('paySeveral.selection.invoiceCount', {
            count: unpaidIds.length,
          })}
          onMarked={endSelection}
        />
      )}
    </ActionBar>
  );
}

function getReviewLabel(
  review: PaymentReview | undefined,
  amount: string | undefined,
  t: TFunction,
): string {
  return review && amount
    ? t('paySeveral.selection.review', { count: review.payable.length, amount })
    : t('paySeveral.review.title');
}

const styles = StyleSheet.create({
  // The row keeps its height while it is empty, so that the list does not move under a tap.
  notes: {
    minHeight: typography.label.lineHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
