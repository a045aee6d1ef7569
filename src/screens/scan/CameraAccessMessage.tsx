import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../components/ui/ActionBar';
import { AppBar } from '../../components/ui/AppBar';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StateMessage } from '../../components/ui/StateMessage';
import { useServices } from '../../context/ServicesContext';

const BADGES = {
  undetermined: { icon: 'scan-outline', tone: 'accent' },
  denied: { icon: 'lock-closed', tone: 'warning' },
  unavailable: { icon: 'close', tone: 'danger' },
} as const;

interface CameraAccessMessageProps {
  reason: keyof typeof BADGES;
  /** Given when the camera was lost after some pages had been captured. */
  onReview?(): void;
}

export function CameraAccessMessage({
  reason,
  onReview,
}: CameraAccessMessageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cameraPermission, links } = useServices();

  return (
    <Screen>
      <AppBar title={t('scan.title')} backIcon="close" />
      <ScrollContent>
        <StateMessage
          illustration="camera"
          badge={BADGES[reason]}
          title={t(`scan.access.${reason}.title`)}
          body={t(`scan.access.${reason}.body`)}
        />
      </ScrollContent>
      <ActionBar>
        {reason === 'undetermined' && (
          <Button
            label={t('common.continue')}
            onPress={cameraPermission.requestPermission}
          />
        )}
        {reason === 'denied' && (
          <Button
            icon="settings-outline"
            label={t('scan.access.openSettings')}
            onPress={links.openSystemSettings}
          />
        )}
        {onReview ? (
          <Button
            variant="tinted"
            label={t('scan.review.title')}
            onPress={onReview}
          />
        ) : (
          <Button
            variant="tinted"
            icon="cloud-upload-outline"
            label={t('scan.access.uploadInstead')}
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('Upload', { picker: 'files' }),
              )
            }
          />
        )}
      </ActionBar>
    </Screen>
  );
}
