import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActiveAccount } from '../../api/ActiveAccountContext';
import { useInvalidateAfterEvent } from '../../api/invalidation';
import { useMovements } from '../../api/transactionAccount';
import { BlockedBalanceAlert } from '../../components/invoices/BlockedBalanceAlert';
import { TopUpSheet } from '../../components/invoices/TopUpSheet';
import { AppBar } from '../../components/ui/AppBar';
import { Button } from '../../components/ui/Button';
import { InlineAlert } from '../../components/ui/InlineAlert';
import { ListGroupPlaceholder } from '../../components/ui/ListGroupPlaceholder';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../components/ui/LoadingPlaceholder';
import { PagedList } from '../../components/ui/PagedList';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StateMessage } from '../../components/ui/StateMessage';
import { useBottomToasts } from '../../hooks/useBottomToasts';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useHasPermission } from '../../hooks/useHasPermission';
import { radii, spacing } from '../../theme/tokens';
import { BalanceCard } from './BalanceCard';
import { MovementListItem } from './MovementListItem';
import { groupMovementsByMonth, type GroupedMovement } from './movementGroups';

function renderMovement({ item }: ListRenderItemInfo<GroupedMovement>) {
  return <MovementListItem {...item} />;
}

export function TransactionAccountScreen() {
  const { t } = useTranslation();
  const seesMovements = useHasPermission('view_all_mail');
  useBottomToasts();

  return (
    <Screen>
      <AppBar title={t('banking.transactionAccount.title')} />
      {seesMovements ? <MovementList /> : <HiddenBalance />}
    </Screen>
  );
}

function HiddenBalance() {
  const { t } = useTranslation();
  const { isTransactionAccountEnabled } = useActiveAccount();
  const topUpSheet = useDisclosure();

  return (
    <ScrollContent>
      <StateMessage
        badge={{ icon: 'eye-off-outline', tone: 'neutral' }}
        title={t('business.access.hiddenBalance.title')}
        body={t('business.access.hiddenBalance.body')}
      >
        {isTransactionAccountEnabled && (
          <Button
            variant="tinted"
            icon="qr-code-outline"
            label={t('banking.transactionAccount.topUp')}
            onPress={topUpSheet.open}
          />
        )}
      </StateMessage>
      {topUpSheet.isOpen && <TopUpSheet onClose={topUpSheet.close} />}
    </ScrollContent>
  );
}

function BalanceHeader() {
  const { t } = useTranslation();
  const { isTransactionAccountEnabled } = useActiveAccount();
  const topUpSheet = useDisclosure();

  return (
    <View style={styles.header}>
      <BalanceCard onTopUp={topUpSheet.open} />
      {isTransactionAccountEnabled ? (
        <BlockedBalanceAlert />
      ) : (
        <InlineAlert
          title={t('banking.discontinued.title')}
          message={t('banking.discontinued.body')}
        />
      )}
      {topUpSheet.isOpen && <TopUpSheet onClose={topUpSheet.close} />}
    </View>
  );
}

function MovementList() {
  const { t } = useTranslation();
  const invalidate = useInvalidateAfterEvent();
  const movementsQuery = useMovements();
  const rows = useMemo(
    () => groupMovementsByMonth(movementsQuery.data ?? []),
    [movementsQuery.data],
  );

  return (
    <QueryState
      query={movementsQuery}
      placeholder={<TransactionAccountPlaceholder />}
    >
      {() => (
        <PagedList
          query={movementsQuery}
          data={rows}
          renderItem={renderMovement}
          keyExtractor={row => row.movement.id}
          onRefresh={() => invalidate('balance_changed')}
          ItemSeparatorComponent={null}
          ListHeaderComponent={BalanceHeader}
          ListEmptyComponent={
            <StateMessage
              badge={{ icon: 'wallet-outline', tone: 'accent' }}
              title={t('banking.transactionAccount.emptyTitle')}
              body={t('banking.transactionAccount.emptyBody')}
            />
          }
        />
      )}
    </QueryState>
  );
}

function TransactionAccountPlaceholder() {
  return (
    <LoadingPlaceholder>
      <PlaceholderBlock height={154} radius={radii.lg} />
      <ListGroupPlaceholder rowCount={3} />
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
