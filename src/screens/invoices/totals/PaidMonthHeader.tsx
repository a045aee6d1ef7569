import { getMonth } from 'date-fns/getMonth';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet } from 'react-native';

import type { Invoice } from '../../../api/invoices';
import type { PaidYear } from '../../../api/invoiceTotals';
import { formatTotal } from '../../../components/invoices/formatTotal';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { useLanguage } from '../../../hooks/useLanguage';
import { spacing } from '../../../theme/tokens';
import { formatMonth, getMonthKey } from '../../../utils/dates';

interface PaidMonthHeaderProps {
  invoice: Invoice;
  previousInvoice: Invoice | undefined;
  paidYear: PaidYear | undefined;
}

/** Names the month and its total above the first paid invoice of each month. */
export function PaidMonthHeader({
  invoice: { status, statusDate },
  previousInvoice,
  paidYear,
}: PaidMonthHeaderProps) {
  const language = useLanguage();

  if (
    status !== 'paid' ||
    statusDate === null ||
    previousInvoice?.statusDate?.startsWith(getMonthKey(statusDate))
  ) {
    return null;
  }
  const total = paidYear?.months[getMonth(parseISO(statusDate))];
  return (
    <SectionHeader
      title={formatMonth(statusDate, language)}
      trailingText={total && formatTotal(total)}
      style={[styles.header, previousInvoice && styles.laterHeader]}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  laterHeader: { paddingTop: spacing.sm },
});
