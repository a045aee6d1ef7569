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

const MIN_BAR_HEIGHT = 2;
const MAX_BAR_HEIGHT = 48;

export function DueByWeekChart({
  periodTotals,
}: Pick<InvoiceSummary, 'periodTotals'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxCents = Math.max(
    1,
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
          const height = Math.max(
            MIN_BAR_HEIGHT,
            (cents / maxCents) * MAX_BAR_HEIGHT,
          );
          return (
            <View key={period} style={styles.column}>
              <FittedText
                variant="micro"
                weight="semibold"
                color={isOverdue ? 'danger' : 'secondary'}
              >
                {formatRoundedAmount(amountChf)}
              </FittedText>
              <View
                style={[
                  styles.bar,
                  cents === 0 && styles.empty,
                  isOverdue && styles.overdue,
                  { height },
                ]}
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

const useStyles = createThemedStyles(({ colors, tones, spacing, radii }) => ({
  row: { flexDirection: 'row' },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  bar: {
    width: 40,
    borderTopLeftRadius: radii.xs,
    borderTopRightRadius: radii.xs,
    backgroundColor: colors.accentGraphic,
  },
  empty: { backgroundColor: colors.border },
  overdue: { backgroundColor: tones.danger.fill },
  axisLabel: { flex: 1, paddingTop: spacing.xs },
}));
