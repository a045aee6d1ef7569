import { useTranslation } from 'react-i18next';

import { useActiveAccount } from '../../api/ActiveAccountContext';
import { useOpenWebApp } from '../../hooks/useOpenWebApp';
import type { StarterAllowance } from '../../sync/uploadQuota';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { StateMessage } from '../ui/StateMessage';
import { StarterMeter } from './StarterMeter';

interface AllowanceMessageProps {
  allowance: StarterAllowance;
}

export function AllowanceMessage({ allowance }: AllowanceMessageProps) {
  const { t } = useTranslation();

  return (
    <>
      <StateMessage
        badge={{ icon: 'lock-closed', tone: 'warning' }}
        title={t('errors.codes.starter_allowance_used')}
        body={t('scan.allowance.body')}
      />
      <Card>
        <StarterMeter allowance={allowance}>
          <AppText variant="label" weight="semibold">
            {t('common.plans.starter')}
          </AppText>
          <AppText variant="label" weight="semibold" color="warning">
            {t('scan.allowance.usage', {
              used: allowance.usedCount,
              total: allowance.totalCount,
            })}
          </AppText>
        </StarterMeter>
      </Card>
    </>
  );
}

interface AllowanceButtonsProps {
  onClose(): void;
}

export function AllowanceButtons({ onClose }: AllowanceButtonsProps) {
  const { t } = useTranslation();
  const { permissions } = useActiveAccount();
  const openWebApp = useOpenWebApp();

  return (
    <>
      {permissions.includes('manage_plan') && (
        <Button
          icon="open-outline"
          label={t('common.upgradeInWebApp')}
          onPress={openWebApp}
        />
      )}
      <Button variant="tinted" label={t('common.close')} onPress={onClose} />
    </>
  );
}
