import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { useContentBottomPadding } from './screenLayout';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

/** Within this distance of the top, the list scrolls up to reveal a row that arrives live. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: spacing.xxl };

export type RefreshableListProps<Item> = Omit<
  FlashListProps<Item>,
  'onRefresh'
> & {
  onRefresh?: RefreshHandler;
  ref?: Ref<FlashListRef<Item>>;
};

/** A virtualised list with the screen's padding and pull to refresh. */
export function RefreshableList<Item>({
  onRefresh,
  contentContainerStyle,
  ...listProps
}: RefreshableListProps<Item>) {
  const paddingBottom = useContentBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const isEmpty = !listProps.data?.length;

  return (
    <FlashList
      ItemSeparatorComponent={RowGap}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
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

function RowGap() {
  return <View style={styles.rowGap} />;
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  emptyContent: { flexGrow: 1 },
  rowGap: { height: spacing.sm },
});
