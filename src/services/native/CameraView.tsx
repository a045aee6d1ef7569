import { useEffect, useImperativeHandle, useState } from 'react';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import { useIsInForeground } from '../../api/useIsInForeground';
import { useServices } from '../../context/ServicesContext';
import { createTemporaryPath } from '../filePaths';
import type { CameraViewProps } from '../types';
import { prepareDestination } from './files';

export function CameraView({
  ref,
  isTorchOn,
  style,
  onReady,
  onInterruptionChange,
  onUnavailable,
}: CameraViewProps) {
  const { crashReporter } = useServices();
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const hasTorch = useCameraDevice('back')?.hasTorch ?? false;
  const isInForeground = useIsInForeground();
  const [sessionState, setSessionState] = useState<
    'starting' | 'running' | 'stopped'
  >('starting');
  const [hasInterruption, setHasInterruption] = useState(false);
  // A runtime error stops the session without an interruption event.
  const isInterrupted =
    isInForeground && (hasInterruption || sessionState === 'stopped');
  const torchMode = isTorchOn ? 'on' : 'off';

  useEffect(() => {
    if (sessionState === 'running') {
      onReady({ hasTorch });
    }
  }, [sessionState, hasTorch, onReady]);

  useEffect(() => {
    onInterruptionChange(isInterrupted);
  }, [isInterrupted, onInterruptionChange]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const photo = await photoOutput.capturePhoto(
        { flashMode: 'off', enableShutterSound: false },
        {},
      );
      const path = createTemporaryPath('photo.jpg');
      try {
        await photo.saveToFileAsync(await prepareDestination(path));
      } finally {
        photo.dispose();
      }
      return path;
    },
  }));

  function handleError(error: Error) {
    if (sessionState === 'starting') {
      onUnavailable();
    } else {
      crashReporter.recordError(error);
    }
  }

  return (
    <Camera
      // With a position, a missing camera reaches `onError`. `useCameraDevice` returns undefined
      // both for a missing camera and while it loads.
      device="back"
      isActive={isInForeground}
      outputs={[photoOutput]}
      // The device orientation is arbitrary while the phone is held flat above a letter.
      orientationSource="interface"
      torchMode={hasTorch && sessionState === 'running' ? torchMode : undefined}
      // Android's default SurfaceView ignores the screen's fade transition.
      implementationMode="compatible"
      resizeMode="cover"
      enableNativeTapToFocusGesture
      allowHapticsAndSystemSoundsPlayback
      onStarted={() => {
        setSessionState('running');
        setHasInterruption(false);
      }}
      onStopped={() =>
        setSessionState(state => (state === 'running' ? 'stopped' : state))
      }
      onInterruptionStarted={() => setHasInterruption(true)}
      onInterruptionEnded={() => setHasInterruption(false)}
      onError={handleError}
      style={style}
    />
  );
}
