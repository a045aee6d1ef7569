import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useActiveAccount } from '../../api/ActiveAccountContext';
import { useProfile } from '../../api/profile';
import { spacing } from '../../theme/tokens';
import { toZurichDate } from '../../utils/dates';
import { InlineAlert } from '../ui/InlineAlert';
import { DeletionBanner } from './DeletionBanner';
import { MailRefusalBanner } from './MailRefusalBanner';
import { RecoveryBanner } from './RecoveryBanner';

interface AccountBannersProps {
  style?: StyleProp<ViewStyle>;
}

/** Shows a pending recovery or deletion, refused mail and an unverified address, or renders nothing. */
export function AccountBanners({ style }: AccountBannersProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useActiveAccount();
  const { data: profile } = useProfile();
  const loginDeletionDueAt = profile?.deletionDueAt;
  const recoveryUsableFrom = profile?.recoveryUsableFrom;
  const isVerificationRequired =
    account.needsAddressVerification &&
    (account.role !== 'member' || account.permissions.includes('pay_invoices'));
  const isLoginDeletedWithAccount =
    account.role === 'owner' &&
    !!account.deletionDueAt &&
    !!loginDeletionDueAt &&
    toZurichDate(account.deletionDueAt) === toZurichDate(loginDeletionDueAt);

  if (
    !isVerificationRequired &&
    !account.deletionDueAt &&
    !account.mailRefusal &&
    !loginDeletionDueAt &&
    !recoveryUsableFrom
  ) {
    return null;
  }
  return (
    <View style={[styles.banners, style]}>
      {recoveryUsableFrom && <RecoveryBanner usableFrom={recoveryUsableFrom} />}
      {loginDeletionDueAt && !isLoginDeletedWithAccount && (
        <DeletionBanner accountId={null} dueAt={loginDeletionDueAt} canCancel />
      )}
      {account.deletionDueAt && (
        <DeletionBanner
          accountId={account.id}
          dueAt={account.deletionDueAt}
          canCancel={account.permissions.includes('delete_account')}
          includesLogin={isLoginDeletedWithAccount}
        />
      )}
      {account.mailRefusal && (
        <MailRefusalBanner refusal={account.mailRefusal} />
      )}
      {isVerificationRequired && (
        <InlineAlert
          icon="home"
          title={t('accounts.verification.title')}
          message={t(
            profile?.privateAddress === null
              ? 'business.household.address.reason'
              : 'accounts.verification.bannerMessage',
          )}
          onPress={() => navigation.navigate('AddressVerification')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm },
});
