import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../../components/ui/ActionBar';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { spacing } from '../../../theme/tokens';
import { PaymentBlockerHint } from '../payment/PaymentBlockerHint';
import type { BatchDraft } from './batchDraft';
import { formatCurrencyTotals } from './currencyTotals';

interface BatchReviewActionsProps {
  draft: BatchDraft;
  isPending: boolean;
  onConfirm: () => void;
}

export function BatchReviewActions({
  draft: { payments, blocker, sourceId },
  isPending,
  onConfirm,
}: BatchReviewActionsProps) {
  const { t } = useTranslation();
  const totals = formatCurrencyTotals(payments.map(({ invoice }) => invoice));
  const warnedCount = payments.filter(
    ({ warnings }) => warnings.length > 0,
  ).length;
  // A new key restarts the double-tap guard, so a tap cannot confirm what a live update has just changed.
  const contentKey = [
    sourceId,
    ...payments.map(({ invoice, warnings }) =>
      [invoice.id, invoice.version, warnings.length].join(),
    ),
  ].join();

  return (
    <ActionBar>
      {blocker && <PaymentBlockerHint blocker={blocker} />}
      <View accessible style={styles.totals}>
        <View style={styles.label}>
          <AppText color="secondary">
            {t('paySeveral.review.total', { count: payments.length })}
          </AppText>
          {warnedCount > 0 && (
            <AppText variant="label" weight="medium" color="warning">
              {t('paySeveral.review.warned', { count: warnedCount })}
            </AppText>
          )}
        </View>
        <View>
          {totals.map(total => (
            <AppText key={total} weight="bold" align="right">
              {total}
            </AppText>
          ))}
        </View>
      </View>
      <Button
        key={contentKey}
        icon="lock-closed"
        label={t('invoices.confirmation.confirm')}
        isConfirmation
        isPending={isPending}
        disabled={blocker !== null}
        onPress={onConfirm}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1 },
});
