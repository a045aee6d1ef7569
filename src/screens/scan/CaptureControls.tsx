import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import type { ScanPage } from '../../store/uploadQueueSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { maxFontScales } from '../../theme/tokens';
import { PageThumbnail } from './PageThumbnail';

interface CaptureControlsProps {
  pages: ScanPage[];
  canCapture: boolean;
  isCapturing: boolean;
  onCapture(): void;
  onReview(): void;
}

export function CaptureControls({
  pages,
  canCapture,
  isCapturing,
  onCapture,
  onReview,
}: CaptureControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const lastPage = pages.at(-1);

  return (
    <View style={styles.controls}>
      <View style={styles.side}>
        {lastPage && (
          <Touchable
            aria-label={t('scan.camera.pageCount', { count: pages.length })}
            disabled={isCapturing}
            onPress={onReview}
          >
            <PageThumbnail page={lastPage} width={44} />
            <Badge count={pages.length} style={styles.badge} />
          </Touchable>
        )}
      </View>
      <Touchable
        aria-label={t('scan.camera.capture')}
        aria-busy={isCapturing}
        disabled={!canCapture || isCapturing}
        onPress={() => onCapture()}
        style={[styles.shutterRing, !canCapture && styles.disabled]}
      >
        <View style={styles.shutter}>
          {isCapturing && (
            <ActivityIndicator aria-hidden color={colors.cameraBackground} />
          )}
        </View>
      </Touchable>
      <View style={styles.side}>
        {lastPage && (
          <Touchable
            aria-label={t('scan.camera.review')}
            disabled={isCapturing}
            onPress={onReview}
            style={styles.reviewButton}
          >
            <AppText
              variant="label"
              weight="semibold"
              color="onFill"
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScales.bar}
              style={styles.reviewLabel}
            >
              {t('scan.camera.review')}
            </AppText>
            <Icon name="chevron-forward" size={16} color="onFill" />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(
  ({ colors, tones, spacing, radii, sizes }) => ({
    controls: {
      flexGrow: 0.06,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
    side: { flex: 1, alignItems: 'center' },
    badge: { position: 'absolute', top: -spacing.sm, right: -spacing.sm },
    shutterRing: {
      width: 82,
      height: 82,
      padding: 6,
      borderWidth: 4,
      borderRadius: radii.full,
      borderColor: colors.onFill,
    },
    shutter: {
      flex: 1,
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.onFill,
    },
    disabled: { opacity: 0.4 },
    reviewButton: {
      maxWidth: '100%',
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xxs,
      paddingLeft: spacing.md,
      paddingRight: spacing.sm,
      borderRadius: radii.full,
      backgroundColor: tones.accent.fill,
    },
    reviewLabel: { flexShrink: 1 },
  }),
);
