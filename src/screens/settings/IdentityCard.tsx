import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActiveAccount } from '../../api/ActiveAccountContext';
import { useProfile } from '../../api/profile';
import {
  NAME_BLOCK_AVATAR_SIZE,
  NameBlock,
} from '../../components/accounts/NameBlock';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { CopyButton } from '../../components/ui/CopyButton';
import { Divider } from '../../components/ui/Divider';
import { EmailText } from '../../components/ui/EmailText';
import { PlaceholderBlock } from '../../components/ui/LoadingPlaceholder';
import { RetryAlert } from '../../components/ui/RetryAlert';
import { radii, spacing } from '../../theme/tokens';
import { allowEmailWrapping } from '../../utils/emailWrapping';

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
          <EmailText email={postboxEmail} variant="label" weight="semibold" />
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
      <NameBlock
        avatar={
          <Avatar name={profile.name} size={NAME_BLOCK_AVATAR_SIZE} isSolid />
        }
        name={profile.name}
        detail={allowEmailWrapping(profile.email)}
      />
    );
  }
  if (error) {
    return <RetryAlert error={error} onRetry={refetch} />;
  }
  return (
    <View style={styles.placeholder}>
      <PlaceholderBlock
        width={NAME_BLOCK_AVATAR_SIZE}
        height={NAME_BLOCK_AVATAR_SIZE}
        radius={radii.full}
      />
      <PlaceholderBlock width="50%" height={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.row, paddingBottom: spacing.sm },
  placeholder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
  },
  addressRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.xs,
    marginRight: -spacing.sm,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
