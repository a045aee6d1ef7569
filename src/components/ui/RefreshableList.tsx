import {
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme/tokens';
import { useContentBottomPadding } from './screenLayout';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

/**
 * FlashList keeps the first visible key in place when rows are inserted above it. With a constant
 * key for index 0, a list at the top shows a new first row, and a scrolled list does not move.
 */
const FIRST_ROW_KEY = 'first-row';

export interface RefreshableListProps<Item> extends Omit<
  FlashListProps<Item>,
  'onRefresh'
> {
  keyExtractor: (item: Item, index: number) => string;
  onRefresh?: RefreshHandler;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualised list with the screen's padding and pull to refresh. */
export function RefreshableList<Item>({
  keyExtractor,
  onRefresh,
  contentContainerStyle,
  ...listProps
}: RefreshableListProps<Item>) {
  const paddingBottom = useContentBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const isEmpty = !listProps.data?.length;

  return (
    <FlashList
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={RowGap}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      keyExtractor={(item, index) =>
        index === 0 ? FIRST_ROW_KEY : keyExtractor(item, index)
      }
      refreshControl={refreshControl}
      contentContainerStyle={[
        styles.content,
        isEmpty && styles.emptyContent,
        { paddingBottom },
        contentContainerStyle,
      ]}
      {...listProps}
    />
  );
}

interface ListCellProps extends ViewProps {
  index: number;
}

/** Drops a layout event that arrives after the list has shrunk below `index`: FlashList throws on it. */
function ListCell({ index, onLayout, ...viewProps }: ListCellProps) {
  const list = useFlashListContext();

  return (
    <View
      {...viewProps}
      onLayout={event => {
        if (list?.getRef()?.getLayout(index)) {
          onLayout?.(event);
        }
      }}
    />
  );
}

function RowGap() {
  return <View style={styles.rowGap} />;
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  emptyContent: { flexGrow: 1 },
  rowGap: { height: spacing.sm },
});
