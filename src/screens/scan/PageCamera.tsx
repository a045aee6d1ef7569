import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDeviceAction } from '../../hooks/useDeviceAction';
import type { CameraHandle, StoredFile } from '../../services/types';
import type { ScanPage } from '../../store/uploadQueueSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { maxFontScales, sizes, spacing } from '../../theme/tokens';
import { CaptureControls } from './CaptureControls';
import { compressPage } from './pageCompression';
import { MAX_PAGE_COUNT } from './scanPages';
import { Viewfinder } from './Viewfinder';

export interface PageCameraProps {
  pages: ScanPage[];
  onCapture(image: StoredFile): Promise<void>;
  onReview(): void;
  onUnavailable(): void;
}

export function PageCamera({
  pages,
  onCapture,
  onReview,
  onUnavailable,
}: PageCameraProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const services = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [capabilities, setCapabilities] = useState<{ hasTorch: boolean }>();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isInterrupted, setIsInterrupted] = useState(false);
  const isFull = pages.length >= MAX_PAGE_COUNT;
  const pageLabel = t('scan.page', {
    number: Math.min(pages.length + 1, MAX_PAGE_COUNT),
  });
  const captureHint = isFull ? t('scan.pageLimit') : t('scan.camera.hint');
  const interruptionHint = isInterrupted ? t('scan.camera.interrupted') : null;
  useAnnouncement(interruptionHint ?? pageLabel);

  const { runAction: capturePage, isPending: isCapturing } = useDeviceAction(
    async () => {
      if (cameraRef.current) {
        const photoPath = await cameraRef.current.capturePhoto();
        services.haptics.playFeedback('capture');
        await onCapture(await compressPage(services, photoPath));
      }
    },
    t('scan.camera.captureFailed'),
  );

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingBottom: Math.max(insets.bottom, spacing.sm),
        },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <View style={styles.topBar}>
        <IconButton
          variant="overlay"
          icon="close"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        <View style={[styles.pill, styles.pagePill]}>
          <AppText
            role="heading"
            variant="label"
            weight="semibold"
            color="onFill"
            maxFontSizeMultiplier={maxFontScales.bar}
          >
            {pageLabel}
          </AppText>
        </View>
        <View style={styles.torchSlot}>
          {capabilities?.hasTorch && (
            <IconButton
              variant={isTorchOn ? 'filled' : 'overlay'}
              icon={isTorchOn ? 'flash' : 'flash-off-outline'}
              iconSize={22}
              label={
                isTorchOn ? t('scan.camera.torchOff') : t('scan.camera.torchOn')
              }
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </View>
      </View>
      <Viewfinder>
        <services.CameraView
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onReady={setCapabilities}
          onInterruptionChange={setIsInterrupted}
          onUnavailable={onUnavailable}
          style={StyleSheet.absoluteFill}
        />
      </Viewfinder>
      <View style={[styles.pill, styles.hint]}>
        <AppText
          variant="label"
          weight="medium"
          color="onFill"
          align="center"
          maxFontSizeMultiplier={maxFontScales.bar}
        >
          {interruptionHint ?? captureHint}
        </AppText>
      </View>
      <CaptureControls
        pages={pages}
        canCapture={capabilities !== undefined && !isFull && !isInterrupted}
        isCapturing={isCapturing}
        onCapture={capturePage}
        onReview={onReview}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  screen: { flex: 1, backgroundColor: colors.cameraBackground },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  torchSlot: { width: sizes.touchTarget },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
  pagePill: { borderWidth: 1, borderColor: colors.borderStrong },
  hint: {
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginHorizontal: spacing.md,
  },
}));
