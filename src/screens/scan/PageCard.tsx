import type { Dispatch } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import { useItemContext } from 'react-native-sortables';

import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { Touchable } from '../../components/ui/Touchable';
import type { FilePath } from '../../services/types';
import type { ScanPage } from '../../store/uploadQueueSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { maxFontScales, sizes, spacing } from '../../theme/tokens';
import { PageThumbnail } from './PageThumbnail';
import { PHOTO_ASPECT_RATIO, type PageAction } from './scanPages';

const DRAG_ROTATION_DEGREES = 3;
const BORDER_WIDTH = 1;
const THUMBNAIL_WIDTH_FRACTION = 0.74;

export interface PageCardHandlers {
  dispatch: Dispatch<PageAction>;
  onOpen(path: FilePath): void;
  onDelete(page: ScanPage, index: number): void;
}

interface PageCardProps extends PageCardHandlers {
  page: ScanPage;
  index: number;
  width: number;
}

function getThumbnailWidth(cardWidth: number): number {
  return Math.round(cardWidth * THUMBNAIL_WIDTH_FRACTION);
}

export function getPageCardHeight(cardWidth: number): number {
  return (
    spacing.row +
    getThumbnailWidth(cardWidth) / PHOTO_ASPECT_RATIO +
    sizes.touchTarget +
    2 * BORDER_WIDTH
  );
}

export function PageCard({
  page,
  index,
  width,
  dispatch,
  onOpen,
  onDelete,
}: PageCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { border, accentGraphic } = useTheme().colors;
  const { activationAnimationProgress: dragProgress } = useItemContext();
  const dragRotation = useReducedMotion() ? 0 : DRAG_ROTATION_DEGREES;
  const number = index + 1;

  const dragStyle = useAnimatedStyle(() => ({
    borderColor: interpolateColor(
      dragProgress.value,
      [0, 1],
      [border, accentGraphic],
    ),
    transform: [{ rotate: `${dragProgress.value * dragRotation}deg` }],
  }));

  function handlePress() {
    // The release at the end of a drag also counts as a press.
    if (dragProgress.value === 0) {
      onOpen(page.path);
    }
  }

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent) {
    dispatch({
      type: 'move',
      path: page.path,
      index: nativeEvent.actionName === 'moveEarlier' ? index - 1 : index + 1,
    });
  }

  return (
    <Animated.View style={[styles.card, dragStyle]}>
      <Touchable
        aria-label={t('scan.review.openPage', { number })}
        accessibilityActions={[
          { name: 'moveEarlier', label: t('scan.review.moveEarlier') },
          { name: 'moveLater', label: t('scan.review.moveLater') },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={handlePress}
        style={styles.thumbnail}
      >
        <PageThumbnail page={page} width={getThumbnailWidth(width)} />
      </Touchable>
      <View style={styles.footer}>
        <IconButton
          icon="refresh-outline"
          iconSize={20}
          color="tertiary"
          label={t('scan.review.rotatePage', { number })}
          onPress={() => dispatch({ type: 'rotate', path: page.path })}
        />
        <AppText
          variant="label"
          weight="semibold"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.bar}
          style={styles.label}
        >
          {t('scan.page', { number })}
        </AppText>
        <IconButton
          icon="trash-outline"
          isConfirmation
          iconSize={20}
          color="tertiary"
          label={t('scan.review.deletePage', { number })}
          onPress={() => onDelete(page, index)}
        />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  card: {
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  thumbnail: { alignItems: 'center', paddingTop: spacing.row },
  footer: { flexDirection: 'row', alignItems: 'center' },
  // The label extends into the padding of both buttons, which it needs on a narrow phone.
  label: { flex: 1, marginHorizontal: -spacing.row, pointerEvents: 'none' },
}));
