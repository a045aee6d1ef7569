import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { sizes, spacing } from '../../theme/tokens';
import { Button } from './Button';
import { RefreshableList, type RefreshableListProps } from './RefreshableList';

type PagedQuery = {
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  fetchNextPage: () => Promise<unknown>;
  refetch: () => Promise<unknown>;
};

interface PagedListProps<Item> extends RefreshableListProps<Item> {
  query: PagedQuery;
}

/** A `RefreshableList` that loads the next page of an infinite query near its end. */
export function PagedList<Item>({ query, ...listProps }: PagedListProps<Item>) {
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const itemCount = listProps.data?.length ?? 0;
  const [itemCountAtEnd, setItemCountAtEnd] = useState<number | null>(null);
  const isAtEnd = itemCountAtEnd === itemCount;

  // A refetch or a mutation delays or cancels the next page, so it is requested until items arrive.
  useEffect(() => {
    if (isAtEnd && hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [isAtEnd, hasNextPage, isFetching, isError, fetchNextPage]);

  return (
    <RefreshableList
      onRefresh={query.refetch}
      onEndReached={() => setItemCountAtEnd(itemCount)}
      onEndReachedThreshold={1}
      ListFooterComponent={
        hasNextPage ? (
          <NextPageFooter
            isFetching={isFetching}
            onLoad={() => fetchNextPage()}
          />
        ) : null
      }
      {...listProps}
    />
  );
}

interface NextPageFooterProps {
  isFetching: boolean;
  onLoad: () => void;
}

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
