import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isAccessError, type ApiError } from '../../api/ApiError';
import { spacing } from '../../theme/tokens';
import { useReportDataUpdateTime } from './dataUpdateTime';
import { InlineAlert } from './InlineAlert';
import { ListPlaceholder } from './ListPlaceholder';
import { QueryError } from './QueryError';
import { ScrollContent } from './ScrollContent';

interface QueryStateProps<Data> {
  query: {
    data: Data | undefined;
    dataUpdatedAt?: number;
    error: ApiError | null;
    refetch: () => Promise<unknown>;
  };
  placeholder?: ReactNode;
  /** Content that does not depend on `query`. It stays visible above the error state. */
  errorHeader?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or its loading or error state. Cached data outlives a failed refetch. */
export function QueryState<Data>({
  query,
  placeholder = <ListPlaceholder />,
  errorHeader,
  children,
}: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const { data, error } = query;
  const retryQuery = () => query.refetch();
  useReportDataUpdateTime(query.dataUpdatedAt ?? 0);

  if (error && (data === undefined || isAccessError(error))) {
    return (
      <ScrollContent>
        {errorHeader}
        <QueryError error={error} onRetry={retryQuery} />
      </ScrollContent>
    );
  }
  if (data === undefined) {
    return placeholder;
  }
  return (
    <>
      {/* OfflineIndicator already explains a refetch that failed offline. */}
      {error && error.code !== 'offline' && (
        <View style={styles.alert}>
          <InlineAlert
            tone="warning"
            message={t('ui.refreshFailed')}
            action={{ label: t('common.tryAgain'), onPress: retryQuery }}
          />
        </View>
      )}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  alert: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
});
