import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { useIsContentHidden } from '../../context/AppLockContext';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { CameraAccessMessage } from './CameraAccessMessage';
import { PageCamera, type PageCameraProps } from './PageCamera';

export function CameraStep(props: Omit<PageCameraProps, 'onUnavailable'>) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isContentHidden = useIsContentHidden();
  const { cameraPermission } = useServices();
  const permissionStatus = useSyncExternalStore(
    cameraPermission.subscribe,
    cameraPermission.getStatus,
  );
  const [isAvailable, setIsAvailable] = useState(true);
  const handleUnavailable = useCallback(() => setIsAvailable(false), []);

  if (permissionStatus === 'granted' && isAvailable) {
    // The camera and its torch must not run below another screen or the lock screen.
    return isFocused && !isContentHidden ? (
      <PageCamera {...props} onUnavailable={handleUnavailable} />
    ) : (
      <View style={styles.placeholder} />
    );
  }
  return (
    <CameraAccessMessage
      reason={permissionStatus === 'granted' ? 'unavailable' : permissionStatus}
      onReview={props.pages.length > 0 ? props.onReview : undefined}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: { flex: 1, backgroundColor: colors.cameraBackground },
}));
