import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActiveAccount } from '../../api/ActiveAccountContext';
import { ApiError } from '../../api/ApiError';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useOpenWebApp } from '../../hooks/useOpenWebApp';
import { useAppDispatch } from '../../store/hooks';
import { retryUpload, type QueuedUpload } from '../../store/uploadQueueSlice';
import { isRefusedByPlanLimit } from '../../sync/uploadQuota';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { joinLabels } from '../ui/RowText';
import { StatusPill } from '../ui/StatusPill';
import { UploadSummary } from './UploadSummary';

export interface FailedUploadCardProps {
  upload: QueuedUpload;
  onShare(): void;
  onRemove(): void;
}

export function FailedUploadCard({
  upload,
  onShare,
  onRemove,
}: FailedUploadCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const account = useActiveAccount();
  const openWebApp = useOpenWebApp();
  const getErrorMessage = useErrorMessage();
  const message =
    upload.accountId === account.id
      ? getErrorMessage(new ApiError(upload.errorCode ?? 'unexpected'))
      : t('scan.queue.accountUnavailable');
  useAnnouncement(joinLabels(upload.name, message));

  return (
    <Card
      variant="listItem"
      role="group"
      aria-label={upload.name}
      style={styles.card}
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
      <View style={styles.buttons}>
        {isRefusedByPlanLimit(upload) &&
          account.permissions.includes('manage_plan') && (
            <Button
              size="small"
              label={t('common.upgradeInWebApp')}
              onPress={openWebApp}
              style={styles.upgradeButton}
            />
          )}
        <Button
          size="small"
          variant="tinted"
          label={t('scan.queue.retry')}
          onPress={() => dispatch(retryUpload(upload.clientId))}
          style={styles.button}
        />
        <Button
          size="small"
          variant="outlined"
          label={t('scan.queue.share')}
          onPress={onShare}
          style={styles.button}
        />
        <Button
          size="small"
          variant="outlined"
          label={t('common.remove')}
          onPress={onRemove}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.row },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  upgradeButton: { width: '100%' },
});
