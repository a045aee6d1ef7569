import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useActiveAccount } from '../../api/ActiveAccountContext';
import type { Schemas } from '../../api/types';
import { useOpenWebApp } from '../../hooks/useOpenWebApp';
import { formatDateTime } from '../../utils/dates';
import { InlineAlert } from '../ui/InlineAlert';

interface MailRefusalBannerProps {
  refusal: Schemas['MailRefusal'];
}

export function MailRefusalBanner({ refusal }: MailRefusalBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openWebApp = useOpenWebApp();
  const canUpgrade = useActiveAccount().permissions.includes('manage_plan');
  const title = t(`postboxAddress.refusal.${refusal.cause}.title`);
  const message = t(`postboxAddress.refusal.${refusal.cause}.message`, {
    time: formatDateTime(refusal.refusedAt),
  });

  if (refusal.cause === 'rate_limit') {
    return (
      <InlineAlert
        tone="warning"
        icon="time"
        title={title}
        message={message}
        action={{
          label: t('postboxAddress.refusal.manageAddress'),
          onPress: () => navigation.navigate('PostboxAddress'),
        }}
      />
    );
  }
  return (
    <InlineAlert
      tone="warning"
      title={title}
      message={
        canUpgrade
          ? message
          : `${message} ${t('postboxAddress.refusal.askAdmin')}`
      }
      action={
        canUpgrade
          ? { label: t('common.upgradeInWebApp'), onPress: openWebApp }
          : undefined
      }
    />
  );
}
