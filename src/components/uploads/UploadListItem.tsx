import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/useIsOnline';
import { useOptionalActiveAccountId } from '../../context/ActiveAccountIdContext';
import { useAppSelector } from '../../store/hooks';
import { selectUploadPercent } from '../../store/uploadProgressSlice';
import { hasUploadFailed } from '../../sync/uploadBackoff';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { joinLabels } from '../ui/RowText';
import { StatusPill } from '../ui/StatusPill';
import {
  FailedUploadCard,
  type FailedUploadCardProps,
} from './FailedUploadCard';
import { UploadSummary } from './UploadSummary';

interface UploadListItemProps extends FailedUploadCardProps {
  onOpenMenu(): void;
}

export function UploadListItem({
  upload,
  onOpenMenu,
  onShare,
  onRemove,
}: UploadListItemProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const activeAccountId = useOptionalActiveAccountId();
  const percent = useAppSelector(state =>
    selectUploadPercent(state, upload.clientId),
  );

  if (percent !== null) {
    const progressText = t('scan.queue.uploading', { percent });
    return (
      <Card
        variant="listItem"
        aria-label={joinLabels(upload.name, progressText)}
        onPress={onOpenMenu}
      >
        <UploadSummary
          icon="cloud-upload-outline"
          tone="accent"
          name={upload.name}
          status={
            <AppText variant="caption" weight="semibold" color="accent">
              {progressText}
            </AppText>
          }
        >
          <ProgressBar progress={percent / 100} label={upload.name} />
        </UploadSummary>
      </Card>
    );
  }

  const isScheduled =
    upload.nextAttemptAt !== null && upload.accountId === activeAccountId;
  if (!isScheduled || (isOnline && hasUploadFailed(upload))) {
    return (
      <FailedUploadCard upload={upload} onShare={onShare} onRemove={onRemove} />
    );
  }

  const hint = isOnline
    ? t('scan.queue.waitingInQueue')
    : t('scan.queue.waitingForConnection');
  return (
    <Card
      variant="listItem"
      aria-label={joinLabels(upload.name, t('scan.queue.queued'), hint)}
      onPress={onOpenMenu}
    >
      <UploadSummary
        icon="time-outline"
        tone="warning"
        name={upload.name}
        status={<StatusPill tone="warning" label={t('scan.queue.queued')} />}
      >
        <AppText variant="caption" color="tertiary">
          {hint}
        </AppText>
      </UploadSummary>
    </Card>
  );
}
