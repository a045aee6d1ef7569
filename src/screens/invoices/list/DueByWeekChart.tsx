import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InvoiceSummary } from '../../../api/invoices';
import { Divider } from '../../../components/ui/Divider';
import { FittedText } from '../../../components/ui/FittedText';
import { joinLabels } from '../../../components/ui/RowText';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import {
  formatMoney,
  formatRoundedAmount,
  toCents,
} from '../../../utils/money';
import { ChartBar } from './ChartBar';

const BAR_WIDTH = 40;

export function DueByWeekChart({
  periodTotals,
}: Pick<InvoiceSummary, 'periodTotals'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxCents = Math.max(
    ...periodTotals.map(total => toCents(total.amountChf)),
  );
  const description = joinLabels(
    ...periodTotals.map(
      ({ period, amountChf }) =>
        `${t(`invoices.periods.${period}`)} ${formatMoney(amountChf, 'CHF')}`,
    ),
  );

  return (
    <View accessible role="img" aria-label={description}>
      <View style={styles.row}>
        {periodTotals.map(({ period, amountChf }) => {
          const cents = toCents(amountChf);
          const isOverdue = period === 'overdue' && cents > 0;
          return (
            <View key={period} style={styles.column}>
              <FittedText
                variant="micro"
                weight="semibold"
                color={isOverdue ? 'danger' : 'secondary'}
              >
                {formatRoundedAmount(amountChf)}
              </FittedText>
              <ChartBar
                cents={cents}
                maxCents={maxCents}
                width={BAR_WIDTH}
                isOverdue={isOverdue}
              />
            </View>
          );
        })}
      </View>
      <Divider />
      <View style={styles.row}>
        {periodTotals.map(({ period }) => (
          <AxisLabel key={period} text={t(`invoices.periods.${period}`)} />
        ))}
      </View>
    </View>
  );
}

interface AxisLabelProps {
  text: string;
}

/** Wraps between words only. A single word shrinks to fit. */
function AxisLabel({ text }: AxisLabelProps) {
  const styles = useStyles();

  return (
    <FittedText
      variant="micro"
      color="tertiary"
      align="center"
      numberOfLines={text.includes(' ') ? 2 : 1}
      style={styles.axisLabel}
    >
      {text}
    </FittedText>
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
  axisLabel: { flex: 1, paddingTop: spacing.xs },
}));
