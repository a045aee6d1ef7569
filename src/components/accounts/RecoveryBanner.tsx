import { useTranslation } from 'react-i18next';
import { useStopRecovery } from '../../api/profileChanges';
import { useToast } from '../../context/ToastContext';
import { formatDate } from '../../utils/dates';
import { InlineAlert } from '../ui/InlineAlert';

interface RecoveryBannerProps {
  usableFrom: string;
}

export function RecoveryBanner({ usableFrom }: RecoveryBannerProps) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const stop = useStopRecovery();

  function stopRecovery() {
    stop
      .mutateAsync()
      .then(() => showToast(t('security.recovery.stopped')), showErrorToast);
  }

  return (
    <InlineAlert
      tone="warning"
      icon="key"
      title={t('security.recovery.title')}
      message={t('security.recovery.message', { date: formatDate(usableFrom) })}
      action={{ label: t('security.recovery.stop'), onPress: stopRecovery }}
    />
  );
}
