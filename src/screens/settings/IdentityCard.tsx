import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../api/profile';
import { RetryAlert } from '../../components/accounts/RetryAlert';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { CopyButton } from '../../components/ui/CopyButton';
import { Divider } from '../../components/ui/Divider';
import { PlaceholderBlock } from '../../components/ui/LoadingPlaceholder';
import { useActiveAccount } from '../../context/ActiveAccountContext';
import { radii, spacing } from '../../theme/tokens';

const AVATAR_SIZE = 56;

export function IdentityCard() {
  const { t } = useTranslation();
  const { postboxEmail } = useActiveAccount();

  return (
    <Card style={styles.card}>
      <UserSummary />
      <Divider />
      <View style={styles.addressRow}>
        <View style={styles.texts}>
          <AppText variant="caption" color="tertiary">
            {t('settings.postboxAddress')}
          </AppText>
          <AppText variant="label" weight="semibold" selectable>
            {postboxEmail}
          </AppText>
        </View>
        <CopyButton
          value={postboxEmail}
          label={t('accounts.postboxAddress.copy')}
        />
      </View>
    </Card>
  );
}

function UserSummary() {
  const { data: profile, error, refetch } = useProfile();

  if (profile) {
    return (
      <View style={styles.userRow}>
        <Avatar name={profile.name} size={AVATAR_SIZE} isSolid />
        <View style={styles.texts}>
          <AppText variant="heading">{profile.name}</AppText>
          <AppText variant="label" color="tertiary">
            {profile.email}
          </AppText>
        </View>
      </View>
    );
  }
  if (error) {
    return <RetryAlert error={error} onRetry={refetch} />;
  }
  return (
    <View style={styles.userRow}>
      <PlaceholderBlock
        width={AVATAR_SIZE}
        height={AVATAR_SIZE}
        radius={radii.full}
      />
      <PlaceholderBlock width="50%" height={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  userRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    marginBottom: spacing.xs,
  },
  addressRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
