import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Repeat } from '../../../api/repeats';
import { joinDetails } from '../../../components/documents/documentStatus';
import { InvoiceAmount } from '../../../components/invoices/InvoiceAmount';
import { describeAmount } from '../../../components/invoices/invoiceTexts';
import { AppText } from '../../../components/ui/AppText';
import { Avatar } from '../../../components/ui/Avatar';
import { Card } from '../../../components/ui/Card';
import { joinLabels } from '../../../components/ui/RowText';
import { StatusPill } from '../../../components/ui/StatusPill';
import { spacing } from '../../../theme/tokens';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { formatDate } from '../../../utils/dates';

interface RepeatListItemProps {
  repeat: Repeat;
  onPress?: () => void;
}

export function RepeatListItem({ repeat, onPress }: RepeatListItemProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { creditorName, interval, nextDueDate, endDate } = repeat;
  const intervalText = t(`repeats.intervals.${interval}`);
  const dateText = joinDetails(
    t('repeats.list.next', { date: formatDate(nextDueDate) }),
    endDate && t('repeats.list.until', { date: formatDate(endDate) }),
  );

  return (
    <Card
      variant="listItem"
      aria-label={
        onPress &&
        joinLabels(
          creditorName,
          describeAmount(repeat, t),
          intervalText,
          dateText,
        )
      }
      onPress={onPress}
      style={styles.card}
    >
      {!isNarrow && <Avatar name={creditorName} shape="square" />}
      <View style={styles.texts}>
        <AppText weight="semibold" numberOfLines={2}>
          {creditorName}
        </AppText>
        <AppText variant="label" color="tertiary">
          {dateText}
        </AppText>
        <View style={styles.line}>
          <StatusPill icon="repeat" tone="accent" label={intervalText} />
          <InvoiceAmount invoice={repeat} variant="body" />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.row },
  texts: { flex: 1, gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
