import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRepeats, type Repeat } from '../../../api/repeats';
import { useCanPayInvoices } from '../../../components/invoices/useCanPayInvoices';
import { AppBar } from '../../../components/ui/AppBar';
import { Button } from '../../../components/ui/Button';
import { QueryState } from '../../../components/ui/QueryState';
import { RefreshableList } from '../../../components/ui/RefreshableList';
import { Screen } from '../../../components/ui/Screen';
import { StateMessage } from '../../../components/ui/StateMessage';
import { useBottomToasts } from '../../../hooks/useBottomToasts';
import { spacing } from '../../../theme/tokens';
import { ChangeRepeatSheet } from './ChangeRepeatSheet';
import { RepeatNotice } from './RepeatFields';
import { RepeatListItem } from './RepeatListItem';

export function RepeatsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRepeats();
  const canPay = useCanPayInvoices();
  const [selectedRepeat, setSelectedRepeat] = useState<Repeat | null>(null);
  useBottomToasts();

  return (
    <Screen>
      <AppBar title={t('repeats.list.title')} />
      <QueryState query={query}>
        {repeats => (
          <RefreshableList
            data={repeats}
            onRefresh={query.refetch}
            keyExtractor={repeat => repeat.id}
            renderItem={({ item }) => (
              <RepeatListItem
                repeat={item}
                onPress={canPay ? () => setSelectedRepeat(item) : undefined}
              />
            )}
            ListHeaderComponent={
              repeats.length > 0 ? (
                <View style={styles.header}>
                  <RepeatNotice />
                </View>
              ) : null
            }
            ListEmptyComponent={
              <StateMessage
                badge={{ icon: 'repeat', tone: 'accent' }}
                title={t('repeats.list.emptyTitle')}
                body={t(
                  canPay
                    ? 'repeats.list.emptyBody'
                    : 'invoices.pay.notPermitted',
                )}
              >
                {canPay && (
                  <Button
                    variant="tinted"
                    icon="add"
                    label={t('newPayment.title')}
                    onPress={() => navigation.navigate('NewPayment')}
                  />
                )}
              </StateMessage>
            }
          />
        )}
      </QueryState>
      {selectedRepeat && (
        <ChangeRepeatSheet
          repeat={selectedRepeat}
          onClose={() => setSelectedRepeat(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.row },
});
