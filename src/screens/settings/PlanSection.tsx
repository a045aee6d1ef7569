import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActiveAccount } from '../../api/ActiveAccountContext';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { QuotaMeter } from '../../components/ui/QuotaMeter';
import { Section } from '../../components/ui/Section';
import { QueuedUploadNote } from '../../components/uploads/QueuedUploadNote';
import { useLanguage } from '../../hooks/useLanguage';
import { useOpenWebApp } from '../../hooks/useOpenWebApp';
import { formatFileSize } from '../../i18n/fileSize';
import { useStarterAllowance } from '../../sync/uploadHooks';
import type { StarterAllowance } from '../../sync/uploadQuota';
import { spacing } from '../../theme/tokens';
import { formatDate } from '../../utils/dates';
import { RedirectingRow } from './RedirectingRow';

export function PlanSection() {
  const { t } = useTranslation();
  const language = useLanguage();
  const account = useActiveAccount();
  const allowance = useStarterAllowance();
  const openWebApp = useOpenWebApp();
  const managePlan = account.permissions.includes('manage_plan')
    ? openWebApp
    : undefined;

  return (
    <Section title={t('settings.plan.title')}>
      <ListGroup>
        {allowance ? (
          <StarterCard allowance={allowance} onUpgrade={managePlan} />
        ) : (
          <ListRow
            icon="ribbon-outline"
            title={t(`common.plans.${account.plan}`)}
            subtitle={
              account.planEnd
                ? t(`settings.plan.ends.${account.planEnd.cause}`, {
                    date: formatDate(account.planEnd.lastDay),
                  })
                : t('settings.plan.managedInWebApp')
            }
            onPress={managePlan}
          />
        )}
        {account.storageUsedBytes !== null && (
          <ListRow
            icon="server-outline"
            title={t('settings.plan.storage')}
            value={t('settings.plan.storageUsage', {
              used: formatFileSize(account.storageUsedBytes, language),
              total: formatFileSize(account.storageLimitBytes, language),
            })}
          />
        )}
        <RedirectingRow />
      </ListGroup>
    </Section>
  );
}

interface StarterCardProps {
  allowance: StarterAllowance;
  onUpgrade?: () => void;
}

function StarterCard({ allowance, onUpgrade }: StarterCardProps) {
  const { t } = useTranslation();
  const { usedCount: used, totalCount: total, remainingCount } = allowance;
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
      <QueuedUploadNote count={allowance.queuedCount} />
      {remainingCount === 0 && onUpgrade && (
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
