import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useActiveAccount } from '../../api/ActiveAccountContext';
import { ApiError } from '../../api/ApiError';
import { translateError } from '../../api/errorMessages';
import { useOptionalActiveAccountId } from '../../context/ActiveAccountIdContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOpenWebApp } from '../../hooks/useOpenWebApp';
import { useAppDispatch } from '../../store/hooks';
import { retryUpload, type QueuedUpload } from '../../store/uploadQueueSlice';
import { isRefusedByPlanLimit } from '../../sync/uploadQuota';
import { AppText } from '../ui/AppText';
import { joinLabels } from '../ui/RowText';
import { StatusPill } from '../ui/StatusPill';
import { UploadCard, UploadCardButton } from './UploadCard';
import { UploadSummary } from './UploadSummary';

export interface FailedUploadCardProps {
  upload: QueuedUpload;
  onShare(): void;
  onRemove(): void;
}

function describeFailure({ errorCode }: QueuedUpload, t: TFunction): string {
  switch (errorCode) {
    case 'recovered':
      return t('scan.queue.recovered');
    case 'offline':
      return t('scan.queue.connectionFailed');
    default:
      return translateError(new ApiError(errorCode ?? 'unexpected'));
  }
}

export function FailedUploadCard({
  upload,
  onShare,
  onRemove,
}: FailedUploadCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasAccount = upload.accountId === useOptionalActiveAccountId();
  const message = hasAccount
    ? describeFailure(upload, t)
    : t('scan.queue.accountUnavailable');
  useAnnouncement(joinLabels(upload.name, message));

  return (
    <UploadCard
      name={upload.name}
      buttons={
        <>
          {hasAccount && isRefusedByPlanLimit(upload) && <UpgradeButton />}
          {hasAccount && (
            <UploadCardButton
              variant="tinted"
              label={t('scan.queue.retry')}
              onPress={() => dispatch(retryUpload(upload.clientId))}
            />
          )}
          <UploadCardButton
            variant="outlined"
            label={t('scan.queue.share')}
            onPress={onShare}
          />
          <UploadCardButton
            variant="outlined"
            label={t('common.remove')}
            onPress={onRemove}
          />
        </>
      }
    >
      <UploadSummary
        icon="alert-circle-outline"
        tone="danger"
        name={upload.name}
        status={<StatusPill tone="danger" label={t('scan.queue.failed')} />}
      >
        <AppText role="alert" variant="caption" weight="medium" color="danger">
          {message}
        </AppText>
        <AppText variant="caption" color="tertiary">
          {t('scan.queue.savedOnPhone')}
        </AppText>
      </UploadSummary>
    </UploadCard>
  );
}

function UpgradeButton() {
  const { t } = useTranslation();
  const { permissions } = useActiveAccount();
  const openWebApp = useOpenWebApp();

  return (
    permissions.includes('manage_plan') && (
      <UploadCardButton
        label={t('common.upgradeInWebApp')}
        onPress={openWebApp}
        style={styles.upgradeButton}
      />
    )
  );
}

const styles = StyleSheet.create({
  upgradeButton: { width: '100%' },
});
