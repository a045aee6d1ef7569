import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccounts } from '../../api/accounts';
import { useProfile } from '../../api/profile';
import { useIsOnline } from '../../api/useIsOnline';
import { Logo } from '../../assets/Logo';
import { DeletionBanner } from '../../components/accounts/DeletionBanner';
import { DeletionSheet } from '../../components/accounts/DeletionSheet';
import { RecoveryBanner } from '../../components/accounts/RecoveryBanner';
import { SignOutButton } from '../../components/accounts/SignOutButton';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ListPlaceholder } from '../../components/ui/ListPlaceholder';
import { OfflineIndicator } from '../../components/ui/OfflineIndicator';
import { QueryError } from '../../components/ui/QueryError';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { UploadQueueList } from '../../components/uploads/UploadQueueList';
import { useDisclosure } from '../../hooks/useDisclosure';
import { spacing } from '../../theme/tokens';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { HelpSection } from '../settings/HelpSection';
import { PersonalSection } from '../settings/PersonalSection';
import { AccountSections } from './AccountSections';

export function AccountPickerScreen() {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { data: accounts, error, refetch } = useAccounts();
  const { data: profile } = useProfile();
  const deletionSheet = useDisclosure();
  const hasNoAccount = accounts?.length === 0;
  const loadingError = accounts ? null : error;

  return (
    <Screen>
      {isOnline ? (
        <View style={{ height: insets.top }} />
      ) : (
        <OfflineIndicator />
      )}
      <ScrollContent
        onRefresh={refetch}
        contentContainerStyle={!isNarrow && styles.spacious}
      >
        <Logo shape="square" size={48} />
        <View style={styles.greeting}>
          <AppText role="heading" variant={isNarrow ? 'title' : 'display'}>
            {profile
              ? t('accounts.picker.greetingWithName', {
                  name: profile.name.split(' ')[0],
                })
              : t('accounts.picker.greeting')}
          </AppText>
          {!loadingError && (
            <AppText color="tertiary">
              {t(
                hasNoAccount
                  ? 'accounts.picker.empty'
                  : 'accounts.picker.instruction',
              )}
            </AppText>
          )}
        </View>
        {profile?.recoveryUsableFrom && (
          <RecoveryBanner usableFrom={profile.recoveryUsableFrom} />
        )}
        {profile?.deletionDueAt && (
          <DeletionBanner
            accountId={null}
            dueAt={profile.deletionDueAt}
            canCancel
          />
        )}
        <UploadQueueList />
        {accounts && <AccountSections accounts={accounts} />}
        {/* Settings needs an account. */}
        {hasNoAccount && (
          <>
            <PersonalSection />
            <HelpSection />
          </>
        )}
        {loadingError && (
          <QueryError error={loadingError} onRetry={() => refetch()} />
        )}
        {!accounts && !error && (
          <View style={styles.placeholder}>
            <ListPlaceholder
              rowCount={2}
              rowHeight={74}
              leadingSize={{ width: 48, height: 48 }}
            />
          </View>
        )}
        <View style={styles.footer}>
          {hasNoAccount && !profile?.deletionDueAt && (
            <Button
              label={t('settings.data.deleteLogin')}
              variant="destructiveText"
              onPress={deletionSheet.open}
            />
          )}
          <SignOutButton variant="text" />
        </View>
      </ScrollContent>
      {deletionSheet.isOpen && (
        <DeletionSheet onClose={deletionSheet.close} account={null} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spacious: { gap: spacing.lg, paddingTop: spacing.lg },
  greeting: { gap: spacing.sm },
  // The placeholder has its own screen margin.
  placeholder: { flexGrow: 1, minHeight: 188, margin: -spacing.md },
  footer: { flexGrow: 1, justifyContent: 'flex-end' },
});
