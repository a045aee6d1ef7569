import { View } from 'react-native';

import type { PaidYear } from '../../../api/invoiceTotals';
import { AppText } from '../../../components/ui/AppText';
import { Divider } from '../../../components/ui/Divider';
import { FittedText } from '../../../components/ui/FittedText';
import { joinLabels } from '../../../components/ui/RowText';
import { useLanguage } from '../../../hooks/useLanguage';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { maxFontScales } from '../../../theme/tokens';
import { formatMonth, toIsoDate } from '../../../utils/dates';
import {
  formatMoney,
  formatRoundedAmount,
  toCents,
} from '../../../utils/money';
import { ChartBar } from '../list/ChartBar';

const BAR_WIDTH = 18;
const VALUE_WIDTH = 64;

interface PaidByMonthChartProps {
  paidYear: PaidYear;
}

/** Draws the months in the year's first currency, which is CHF if any invoice has it. */
export function PaidByMonthChart({ paidYear }: PaidByMonthChartProps) {
  const styles = useStyles();
  const language = useLanguage();
  const currency = paidYear.total.sums.at(0)?.currency;

  if (!currency) {
    return null;
  }
  const months = paidYear.months.map(({ sums }, index) => ({
    name: formatMonth(toIsoDate(new Date(paidYear.year, index)), language),
    amount: sums.find(sum => sum.currency === currency)?.amount ?? '0.00',
  }));
  const maxCents = Math.max(...months.map(({ amount }) => toCents(amount)));
  const highestMonth = months.find(
    ({ amount }) => toCents(amount) === maxCents,
  );
  const description = joinLabels(
    ...months
      .filter(({ amount }) => toCents(amount) > 0)
      .map(({ name, amount }) => `${name} ${formatMoney(amount, currency)}`),
  );

  return (
    <View accessible role="img" aria-label={description}>
      <View style={styles.row}>
        {months.map(month => (
          <View key={month.name} style={styles.column}>
            {month === highestMonth && (
              <View style={styles.value}>
                <FittedText variant="micro" weight="semibold" align="center">
                  {formatRoundedAmount(month.amount)}
                </FittedText>
              </View>
            )}
            <ChartBar
              cents={toCents(month.amount)}
              maxCents={maxCents}
              width={BAR_WIDTH}
            />
          </View>
        ))}
      </View>
      <Divider />
      <View style={styles.row}>
        {months.map(({ name }) => (
          <AppText
            key={name}
            variant="micro"
            color="tertiary"
            align="center"
            maxFontSizeMultiplier={maxFontScales.bar}
            style={styles.axisLabel}
          >
            {name.charAt(0)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row' },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  value: { width: VALUE_WIDTH },
  axisLabel: { flex: 1, paddingTop: spacing.xs },
}));
