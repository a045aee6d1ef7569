import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useActiveAccount } from '../../api/ActiveAccountContext';
import type { Schemas } from '../../api/types';
import { useOpenWebApp } from '../../hooks/useOpenWebApp';
import { formatDateTime } from '../../utils/dates';
import { InlineAlert, type InlineAlertProps } from '../ui/InlineAlert';

interface MailRefusalBannerProps {
  refusal: Schemas['MailRefusal'];
}

export function MailRefusalBanner({ refusal }: MailRefusalBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openWebApp = useOpenWebApp();
  const { plan, permissions } = useActiveAccount();
  const message = t(`postboxAddress.refusal.${refusal.cause}.message`, {
    time: formatDateTime(refusal.refusedAt),
  });

  function getRemedyProps(): InlineAlertProps {
    if (refusal.cause === 'rate_limit') {
      const label = t('postboxAddress.refusal.manageAddress');
      const onPress = () => navigation.navigate('PostboxAddress');
      return { icon: 'time', action: { label, onPress } };
    }
    if (plan === 'premium') {
      return {};
    }
    return permissions.includes('manage_plan')
      ? { action: { label: t('common.upgradeInWebApp'), onPress: openWebApp } }
      : { message: `${message} ${t('postboxAddress.refusal.askAdmin')}` };
  }

  return (
    <InlineAlert
      tone="warning"
      title={t(`postboxAddress.refusal.${refusal.cause}.title`)}
      message={message}
      {...getRemedyProps()}
    />
  );
}
