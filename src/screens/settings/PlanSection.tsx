import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActiveAccount } from '../../api/ActiveAccountContext';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { QuotaMeter } from '../../components/ui/QuotaMeter';
import { Section } from '../../components/ui/Section';
import { useLanguage } from '../../hooks/useLanguage';
import { useOpenWebApp } from '../../hooks/useOpenWebApp';
import { formatFileSize } from '../../i18n/fileSize';
import { spacing } from '../../theme/tokens';
import { RedirectingRow } from './RedirectingRow';

export function PlanSection() {
  const { t } = useTranslation();
  const language = useLanguage();
  const account = useActiveAccount();
  const openWebApp = useOpenWebApp();
  const managePlan = account.permissions.includes('manage_plan')
    ? openWebApp
    : undefined;

  return (
    <Section title={t('settings.plan.title')}>
      <ListGroup>
        {account.plan === 'starter' ? (
          <StarterAllowance
            used={account.starterUploadsUsed}
            total={account.starterUploadLimit}
            onUpgrade={managePlan}
          />
        ) : (
          <ListRow
            icon="ribbon-outline"
            title={t(`common.plans.${account.plan}`)}
            subtitle={t('settings.plan.managedInWebApp')}
            onPress={managePlan}
          />
        )}
        <ListRow
          icon="server-outline"
          title={t('settings.plan.storage')}
          value={t('settings.plan.storageUsage', {
            used: formatFileSize(account.storageUsedBytes, language),
            total: formatFileSize(account.storageLimitBytes, language),
          })}
        />
        <RedirectingRow />
      </ListGroup>
    </Section>
  );
}

interface StarterAllowanceProps {
  used: number;
  total: number;
  onUpgrade?: () => void;
}

function StarterAllowance({ used, total, onUpgrade }: StarterAllowanceProps) {
  const { t } = useTranslation();
  const remainingCount = total - used;
  const remainingText = t('settings.plan.uploadsLeft', {
    count: remainingCount,
  });

  return (
    <View style={styles.allowance}>
      <View style={styles.allowanceHeader}>
        <AppText weight="semibold">{t('common.plans.starter')}</AppText>
        <AppText
          variant="label"
          weight="semibold"
          color={remainingCount > 0 ? 'secondary' : 'warning'}
        >
          {remainingText}
        </AppText>
      </View>
      <QuotaMeter used={used} total={total} label={remainingText} />
      <AppText variant="caption" color="tertiary">
        {t('settings.plan.starterUsage', { used, total })}
      </AppText>
      {remainingCount <= 0 && onUpgrade && (
        <Button
          label={t('common.upgradeInWebApp')}
          icon="open-outline"
          variant="tinted"
          size="small"
          onPress={onUpgrade}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  allowance: { gap: spacing.sm, padding: spacing.md },
  allowanceHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
