import { useNavigation } from '@react-navigation/native';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMatchTotals } from '../../api/invoiceTotals';
import type { SearchCriteria } from '../../api/search';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { RetryAlert } from '../ui/RetryAlert';
import { formatTotal } from './formatTotal';

const TOTAL_NAMES = ['paid', 'scheduled', 'unpaid', 'receipts'] as const;

interface MatchTotalsProps {
  criteria: SearchCriteria;
}

/** The sums of all invoices and receipts that meet `criteria`, and a link to those without a document. */
export function MatchTotals({ criteria }: MatchTotalsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: totals, error, refetch } = useMatchTotals(criteria);

  // OfflineIndicator already explains a request that failed offline.
  if (error && error.code !== 'offline') {
    return (
      <View style={styles.totals}>
        <RetryAlert error={error} onRetry={refetch} />
      </View>
    );
  }
  if (!totals) {
    return null;
  }
  const names = TOTAL_NAMES.filter(name => totals[name].invoiceCount > 0);
  if (names.length === 0 && totals.uncountedSlipCount === 0) {
    return null;
  }
  return (
    <View style={styles.totals}>
      <View style={styles.lines}>
        {names.map(name => (
          <AppText key={name} color="secondary">
            <Trans
              i18nKey={`totals.matches.${name}`}
              count={totals[name].invoiceCount}
              values={{
                total: formatTotal(totals[name]) || t('invoices.noAmount'),
              }}
              components={{ strong: <AppText weight="bold" /> }}
            />
          </AppText>
        ))}
        {totals.paidYears.length > 1 &&
          totals.paidYears.map(({ year, total }) => (
            <AppText key={year} variant="label" color="tertiary">
              {t('totals.paidInYear', {
                year,
                total: formatTotal(total) || t('invoices.noAmount'),
              })}
            </AppText>
          ))}
        {totals.uncountedSlipCount > 0 && (
          <AppText variant="caption" color="tertiary">
            {t('totals.uncountedSlips', { count: totals.uncountedSlipCount })}
          </AppText>
        )}
      </View>
      {totals.documentlessCount > 0 && (
        <ListGroup>
          <ListRow
            icon="card-outline"
            title={t('totals.documentless.link', {
              count: totals.documentlessCount,
            })}
            onPress={() =>
              navigation.navigate('DocumentlessInvoices', { criteria })
            }
          />
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.sm, paddingBottom: spacing.sm },
  lines: { gap: spacing.xxs, paddingHorizontal: spacing.xs },
});
