import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccounts, isOwnPrivateAccount } from '../../api/accounts';
import { useActiveAccount } from '../../api/ActiveAccountContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { maxFontScales } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { joinLabels } from '../ui/RowText';
import { Touchable } from '../ui/Touchable';
import { useUnsentStatus } from '../uploads/useUnsentStatus';
import { AccountAvatar } from './AccountAvatar';
import { AccountSheet } from './AccountSheet';
import { removeLegalForm } from './accountTexts';

/** Names the active account in the bar of a tab and opens the account sheet. */
export function AccountSwitcher() {
  const { t } = useTranslation();
  const styles = useStyles();
  const account = useActiveAccount();
  const sheet = useDisclosure();
  const { data: accounts = [] } = useAccounts();
  const getUnsentStatus = useUnsentStatus();
  const otherStatus = getUnsentStatus(
    accounts.map(({ id }) => id).filter(id => id !== account.id),
  );
  const name = isOwnPrivateAccount(account)
    ? t('accounts.types.private')
    : account.name;

  return (
    <>
      <Touchable
        aria-label={joinLabels(
          t('accounts.switcher.label', { name }),
          otherStatus &&
            t('scan.queue.otherAccount', { status: otherStatus.text }),
        )}
        onPress={sheet.open}
        style={styles.target}
      >
        <View style={styles.pill}>
          <AccountAvatar account={account} size={28} />
          <AppText
            variant="label"
            weight="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.bar}
            style={styles.name}
          >
            {removeLegalForm(name)}
          </AppText>
          {otherStatus && (
            <Badge
              count={otherStatus.count}
              tone={otherStatus.hasFailure ? 'danger' : 'accent'}
            />
          )}
          <Icon name="chevron-down" size={16} color="tertiary" />
        </View>
      </Touchable>
      {sheet.isOpen && <AccountSheet onClose={sheet.close} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: 220,
    flexShrink: 1,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 6,
    paddingRight: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  name: { flexShrink: 1 },
}));
