import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActiveAccount } from '../../context/ActiveAccountContext';
import { useOpenWebApp } from '../../hooks/useOpenWebApp';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { StateMessage } from '../ui/StateMessage';
import { StarterMeter } from './StarterMeter';

export function AllowanceMessage({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { starterUploadsUsed, starterUploadLimit, permissions } =
    useActiveAccount();
  const openWebApp = useOpenWebApp();

  return (
    <>
      <StateMessage
        badge={{ icon: 'lock-closed', tone: 'warning' }}
        title={t('errors.codes.starter_allowance_used')}
        body={t('scan.allowance.body')}
      />
      <Card>
        <StarterMeter>
          <AppText variant="label" weight="semibold">
            {t('common.plans.starter')}
          </AppText>
          <AppText variant="label" weight="semibold" color="warning">
            {t('scan.allowance.usage', {
              used: starterUploadsUsed,
              total: starterUploadLimit,
            })}
          </AppText>
        </StarterMeter>
      </Card>
      <View style={styles.buttons}>
        {permissions.includes('manage_plan') && (
          <Button
            icon="open-outline"
            label={t('common.upgradeInWebApp')}
            onPress={openWebApp}
          />
        )}
        <Button variant="tinted" label={t('common.close')} onPress={onClose} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
