import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { sizes, spacing } from '../../theme/tokens';
import { Button } from './Button';
import { RefreshableList, type RefreshableListProps } from './RefreshableList';

type PagedQuery = {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => Promise<unknown>;
  refetch: () => Promise<unknown>;
};

type PagedListProps<Item> = RefreshableListProps<Item> & { query: PagedQuery };

/** A `RefreshableList` that loads the next page of an infinite query near its end. */
export function PagedList<Item>({ query, ...listProps }: PagedListProps<Item>) {
  const { hasNextPage, isFetching } = query;

  function loadNextPage() {
    // fetchNextPage would cancel a running refetch and keep its stale pages.
    if (hasNextPage && !isFetching) {
      query.fetchNextPage();
    }
  }

  return (
    <RefreshableList
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListFooterComponent={
        hasNextPage ? (
          <NextPageFooter isFetching={isFetching} onLoad={loadNextPage} />
        ) : null
      }
      {...listProps}
    />
  );
}

type NextPageFooterProps = { isFetching: boolean; onLoad: () => void };

function NextPageFooter({ isFetching, onLoad }: NextPageFooterProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.footer}>
      {isFetching ? (
        <View accessible role="progressbar" aria-label={t('ui.loading')}>
          <ActivityIndicator aria-hidden color={colors.foregroundTertiary} />
        </View>
      ) : (
        <Button variant="text" label={t('ui.loadMore')} onPress={onLoad} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: spacing.sm,
  },
});
