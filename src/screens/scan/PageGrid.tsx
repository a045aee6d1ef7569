import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { useReducedMotion, type AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { useServices } from '../../context/ServicesContext';
import type { ScanPage } from '../../store/uploadQueueSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { maxFontScales, spacing } from '../../theme/tokens';
import { getPageCardHeight, PageCard, type PageCardHandlers } from './PageCard';
import { MAX_PAGE_COUNT } from './scanPages';

const COLUMN_COUNT = 2;
const ADD_TILE = 'add';

type GridItem = ScanPage | typeof ADD_TILE;

interface PageGridProps extends PageCardHandlers {
  pages: ScanPage[];
  scrollRef: AnimatedRef<ScrollView>;
  onAdd(): void;
}

function getItemKey(item: GridItem): string {
  return item === ADD_TILE ? item : item.path;
}

export function PageGrid({
  pages,
  scrollRef,
  onAdd,
  ...handlers
}: PageGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();
  const cardWidth =
    (useWindowDimensions().width - (COLUMN_COUNT + 1) * spacing.md) /
    COLUMN_COUNT;
  const items: GridItem[] =
    pages.length < MAX_PAGE_COUNT ? [...pages, ADD_TILE] : pages;

  function renderItem({ item, index }: { item: GridItem; index: number }) {
    if (item !== ADD_TILE) {
      return (
        <Sortable.Handle>
          <PageCard page={item} index={index} width={cardWidth} {...handlers} />
        </Sortable.Handle>
      );
    }
    return (
      <Sortable.Handle mode="fixed-order">
        <Card
          variant="dashed"
          aria-label={t('scan.review.addPage')}
          onPress={onAdd}
          style={[styles.addTile, { minHeight: getPageCardHeight(cardWidth) }]}
        >
          <IconTile icon="add" shape="circle" size={48} />
          <AppText
            variant="label"
            weight="semibold"
            color="accent"
            align="center"
            maxFontSizeMultiplier={maxFontScales.bar}
          >
            {t('scan.review.addPage')}
          </AppText>
        </Card>
      </Sortable.Handle>
    );
  }

  return (
    <Sortable.Grid
      customHandle
      showDropIndicator
      data={items}
      columns={COLUMN_COUNT}
      rowGap={spacing.md}
      columnGap={spacing.md}
      scrollableRef={scrollRef}
      activeItemScale={isMotionReduced ? 1 : 1.04}
      inactiveItemOpacity={1}
      dropIndicatorStyle={styles.dropIndicator}
      itemEntering={null}
      itemExiting={null}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      onDragStart={() => haptics.playFeedback('reorder')}
      onOrderChange={() => haptics.playFeedback('reorder')}
      onDragEnd={({ fromIndex, toIndex }) =>
        handlers.dispatch({
          type: 'move',
          path: pages[fromIndex].path,
          index: toIndex,
        })
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors, tones, radii }) => ({
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.md,
  },
  dropIndicator: {
    borderRadius: radii.md,
    borderColor: colors.accentGraphic,
    backgroundColor: tones.accent.tint,
  },
}));
