import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '../../../components/ui/AppText';
import { Chip } from '../../../components/ui/Chip';
import { IconTile } from '../../../components/ui/IconTile';
import { Touchable } from '../../../components/ui/Touchable';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useTheme } from '../../../theme/ThemeProvider';
import { maxFontScales } from '../../../theme/tokens';

export const COLUMN_GAP = 66;

interface ColumnSplitProps {
  afterPage: number;
  onToggle: (afterPage: number) => void;
}

/** Offers a split between the two pages of a row. */
export function ColumnSplit({ afterPage, onToggle }: ColumnSplitProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.column}>
      <DashedLine isVertical />
      <Touchable
        aria-label={t('editPages.splitAfter', { number: afterPage })}
        onPress={() => onToggle(afterPage)}
        style={styles.columnButton}
      >
        <IconTile icon="cut-outline" tone="accent" shape="circle" size={36} />
        <AppText
          variant="caption"
          weight="semibold"
          color="accent"
          align="center"
          maxFontSizeMultiplier={maxFontScales.bar}
        >
          {t('editPages.splitHere')}
        </AppText>
      </Touchable>
      <DashedLine isVertical />
    </View>
  );
}

interface RowSplitProps extends ColumnSplitProps {
  isSplit: boolean;
}

/** Offers a split between two rows, or shows one that can be removed. */
export function RowSplit({ afterPage, isSplit, onToggle }: RowSplitProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const splitLabel = t('editPages.splitAfter', { number: afterPage });

  return (
    <View style={styles.row}>
      <DashedLine isActive={isSplit} />
      <Chip
        variant="tinted"
        icon="cut-outline"
        label={isSplit ? splitLabel : t('editPages.splitHere')}
        aria-label={
          isSplit
            ? t('editPages.removeSplit', { number: afterPage })
            : splitLabel
        }
        isRemovable={isSplit}
        onPress={() => onToggle(afterPage)}
      />
      <DashedLine isActive={isSplit} />
    </View>
  );
}

interface DashedLineProps {
  isVertical?: boolean;
  isActive?: boolean;
}

/** iOS does not draw a dashed border on only one side of a view. */
function DashedLine({ isVertical = false, isActive = false }: DashedLineProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ends = isVertical
    ? { x1: 1, x2: 1, y1: 0, y2: '100%' }
    : { x1: 0, x2: '100%', y1: 1, y2: 1 };

  return (
    <View aria-hidden style={isVertical ? styles.vertical : styles.horizontal}>
      <Svg width="100%" height="100%" style={styles.line}>
        <Line
          {...ends}
          stroke={isActive ? colors.accentGraphic : colors.borderStrong}
          strokeWidth={isActive ? 2 : 1}
          strokeDasharray={isActive ? '6 4' : '3 3'}
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  column: {
    width: COLUMN_GAP,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.row,
  },
  columnButton: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  vertical: { flex: 1, width: 2 },
  horizontal: { flex: 1, height: 2 },
  line: { position: 'absolute' },
}));
