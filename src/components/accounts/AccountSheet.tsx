import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccounts } from '../../api/accounts';
import { useActiveAccountId } from '../../context/ActiveAccountIdContext';
import { accountSelected } from '../../store/activeAccountSlice';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme/tokens';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { BottomSheet, type SheetProps } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { RadioCard } from '../ui/RadioCard';
import { AccountAvatar } from './AccountAvatar';
import { useAccountSubtitle } from './useAccountSubtitle';

export function AccountSheet({ onClose }: SheetProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const navigation = useNavigation();
  const getSubtitle = useAccountSubtitle();
  const dispatch = useAppDispatch();
  const activeAccountId = useActiveAccountId();
  const { data: accounts = [] } = useAccounts();

  function selectAccount(accountId: string) {
    onClose();
    dispatch(accountSelected(accountId));
  }

  function openCreationScreen() {
    onClose();
    navigation.navigate('CreateBusinessAccount');
  }

  return (
    <BottomSheet onClose={onClose} title={t('accounts.switcher.title')}>
      <View role="radiogroup" style={styles.accounts}>
        {accounts.map(account => (
          <RadioCard
            key={account.id}
            title={account.name}
            subtitle={getSubtitle(account)}
            leading={!isNarrow && <AccountAvatar account={account} size={48} />}
            isSelected={account.id === activeAccountId}
            onPress={() => selectAccount(account.id)}
          />
        ))}
      </View>
      <Button
        label={t('business.create.action')}
        icon="add"
        variant="tinted"
        onPress={openCreationScreen}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  accounts: { gap: spacing.sm },
});
