import { useTranslation } from 'react-i18next';

import { InlineAlert } from '../../components/ui/InlineAlert';
import { useServices } from '../../context/ServicesContext';
import { useDeviceAction } from '../../hooks/useDeviceAction';
import { useNotificationPermission } from '../../sync/useNotificationPermission';

const APPEARANCES = {
  undetermined: { tone: 'accent', icon: 'notifications-outline' },
  granted: { tone: 'success', icon: 'notifications-outline' },
  denied: { tone: 'warning', icon: 'notifications-off-outline' },
} as const;

/** States whether this phone shows notifications, and leads to where that is changed. */
export function PhoneNotificationAlert() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const permission = useNotificationPermission();
  const { runAction: changePermission } = useDeviceAction(
    () =>
      permission === 'undetermined'
        ? notifications.requestPermission()
        : notifications.openSettings(),
    t('notifications.permission.failed'),
  );

  if (!permission) {
    return null;
  }
  return (
    <InlineAlert
      {...APPEARANCES[permission]}
      title={t(`notifications.permission.${permission}.title`)}
      message={t(`notifications.permission.${permission}.body`)}
      action={{
        label:
          permission === 'undetermined'
            ? t('notifications.permission.allow')
            : t('scan.access.openSettings'),
        onPress: () => changePermission(),
      }}
    />
  );
}
