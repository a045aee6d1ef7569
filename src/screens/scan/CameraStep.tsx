import { useCallback, useState, useSyncExternalStore } from 'react';

import { useServices } from '../../context/ServicesContext';
import { CameraAccessMessage } from './CameraAccessMessage';
import { PageCamera, type PageCameraProps } from './PageCamera';

export function CameraStep(props: Omit<PageCameraProps, 'onUnavailable'>) {
  const { cameraPermission } = useServices();
  const permissionStatus = useSyncExternalStore(
    cameraPermission.subscribe,
    cameraPermission.getStatus,
  );
  const [isAvailable, setIsAvailable] = useState(true);
  const handleUnavailable = useCallback(() => setIsAvailable(false), []);

  if (permissionStatus === 'granted' && isAvailable) {
    return <PageCamera {...props} onUnavailable={handleUnavailable} />;
  }
  return (
    <CameraAccessMessage
      reason={permissionStatus === 'granted' ? 'unavailable' : permissionStatus}
      onReview={props.pages.length > 0 ? props.onReview : undefined}
    />
  );
}
