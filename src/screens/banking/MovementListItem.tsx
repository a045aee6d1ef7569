import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenInvoice } from '../../components/invoices/useOpenInvoice';
import { AppText } from '../../components/ui/AppText';
import { IconTile } from '../../components/ui/IconTile';
import { ListGroupItem } from '../../components/ui/ListGroupItem';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useLanguage } from '../../hooks/useLanguage';
import { spacing } from '../../theme/tokens';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { formatDate, formatMonth } from '../../utils/dates';
import { formatSignedAmount, toCents } from '../../utils/money';
import type { GroupedMovement } from './movementGroups';

const KIND_APPEARANCES = {
  topup: { icon: 'arrow-down', tone: 'success' },
  payment: { icon: 'arrow-up', tone: 'neutral' },
  payout: { icon: 'arrow-up', tone: 'neutral' },
  refund: { icon: 'return-down-back-outline', tone: 'info' },
  reversal: { icon: 'return-up-forward-outline', tone: 'warning' },
} as const;

function MovementRow({
  movement,
  isFirstInMonth,
  isLastInMonth,
}: GroupedMovement) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const language = useLanguage();
  const openInvoice = useOpenInvoice();
  const { amount, date, invoiceId } = movement;
  const isCredit = toCents(amount) > 0;
  const kind =
    movement.kind === 'topup' && !isCredit ? 'reversal' : movement.kind;

  return (
    <>
      {isFirstInMonth && (
        <SectionHeader
          title={formatMonth(date, language)}
          trailingText="CHF"
          style={styles.header}
        />
      )}
      <ListGroupItem isFirst={isFirstInMonth} isLast={isLastInMonth}>
        <ListRow
          title={
            movement.creditorName ??
            t('banking.transactionAccount.bankTransfer')
          }
          subtitle={`${t(`banking.movementKind.${kind}`)} · ${formatDate(date)}`}
          subtitleVariant={isNarrow ? 'caption' : 'label'}
          numberOfLines={2}
          leading={
            !isNarrow && <IconTile shape="circle" {...KIND_APPEARANCES[kind]} />
          }
          trailing={
            <AppText weight="semibold" color={isCredit ? 'success' : 'primary'}>
              {formatSignedAmount(amount)}
            </AppText>
          }
          hasChevron={false}
          onPress={invoiceId ? () => openInvoice(invoiceId) : undefined}
        />
      </ListGroupItem>
    </>
  );
}

export const MovementListItem = memo(MovementRow);

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
