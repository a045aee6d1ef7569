import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { StatusPill } from '../../../components/ui/StatusPill';
import { spacing } from '../../../theme/tokens';

interface MailFromRowProps {
  address: string;
  isVerified: boolean;
}

/** The From header of a message, and whether its domain has signed the message. */
export function MailFromRow({ address, isVerified }: MailFromRowProps) {
  const { t } = useTranslation();

  return (
    <View accessible style={styles.row}>
      <View style={styles.labels}>
        <AppText variant="caption" color="tertiary">
          {t('postbox.mail.from')}
        </AppText>
        {isVerified ? (
          <StatusPill
            tone="success"
            icon="shield-checkmark"
            label={t('postbox.mail.verified')}
          />
        ) : (
          <StatusPill
            tone="warning"
            icon="shield-half"
            label={t('postbox.mail.unverified')}
          />
        )}
      </View>
      <AppText variant="label" weight="medium" selectable>
        {address}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
