import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { maxFontScales } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

interface PageControlsProps {
  pageNumber: number;
  /** Null until the PDF has loaded. */
  pageCount: number | null;
  onExpand?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The page counter and the full-screen button, over the bottom edge of their parent. */
export function PageControls({
  pageNumber,
  pageCount,
  onExpand,
  style,
}: PageControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View pointerEvents="box-none" style={[styles.controls, style]}>
      {pageCount !== null && (
        <View pointerEvents="none" style={styles.counter}>
          <AppText
            accessibilityHint={t('postbox.viewer.pagePosition', {
              pageNumber,
              pageCount,
            })}
            variant="caption"
            weight="semibold"
            color="onFill"
            maxFontSizeMultiplier={maxFontScales.bar}
          >
            {pageNumber} / {pageCount}
          </AppText>
        </View>
      )}
      {onExpand && (
        <IconButton
          icon="expand-outline"
          iconSize={20}
          variant="overlay"
          label={t('postbox.viewer.fullScreen')}
          onPress={onExpand}
          style={styles.expandButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  controls: {
    position: 'absolute',
    left: spacing.row,
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  counter: {
    minHeight: 28,
    justifyContent: 'center',
    paddingHorizontal: spacing.row,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
  expandButton: { marginLeft: 'auto' },
}));
