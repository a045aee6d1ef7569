import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SearchCriteria } from '../../api/search';
import {
  useClearRecentSearches,
  useDeleteRecentSearch,
  useRecentSearches,
  type RecentSearch,
} from '../../api/searchHistory';
import { joinDetails } from '../../components/documents/documentStatus';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroup } from '../../components/ui/ListGroup';
import { Section } from '../../components/ui/Section';
import { Touchable } from '../../components/ui/Touchable';
import { useToast } from '../../context/ToastContext';
import { sizes, spacing } from '../../theme/tokens';
import { listActiveFilters } from './searchFilters';
import { useFilterOptions } from './useFilterOptions';

const COLLAPSED_SEARCH_COUNT = 3;

interface RecentSearchesProps {
  onSearch: (criteria: SearchCriteria) => void;
}

export function RecentSearches({ onSearch }: RecentSearchesProps) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const { data: searches = [] } = useRecentSearches();
  const clearSearches = useClearRecentSearches();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSearches = isExpanded
    ? searches
    : searches.slice(0, COLLAPSED_SEARCH_COUNT);

  if (searches.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('archive.recent.title')}
      action={{
        label: t('archive.recent.clear'),
        onPress: () =>
          clearSearches.mutate(undefined, { onError: showErrorToast }),
      }}
    >
      <ListGroup>
        {visibleSearches.map((search, index) => (
          <RecentSearchRow
            key={search.id}
            search={search}
            index={index}
            onSearch={onSearch}
          />
        ))}
        {visibleSearches.length < searches.length && (
          <Button
            variant="text"
            size="small"
            label={t('archive.recent.showOlder')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </Section>
  );
}

interface RecentSearchRowProps extends RecentSearchesProps {
  search: RecentSearch;
  /** A row that moves up arrives under the finger, so a new `index` restarts the double-tap guard. */
  index: number;
}

function RecentSearchRow({
  search: { id, query, filters },
  index,
  onSearch,
}: RecentSearchRowProps) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const deleteSearch = useDeleteRecentSearch();
  const filterLabels = listActiveFilters(t, filters, useFilterOptions()).map(
    filter => filter.label,
  );
  const [firstLabel, ...otherLabels] = query
    ? [query, ...filterLabels]
    : filterLabels;
  const label = joinDetails(firstLabel, ...otherLabels);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={label}
        onPress={() => onSearch({ query, filters })}
        style={styles.search}
      >
        <Icon name="time-outline" size={20} color="tertiary" />
        <AppText numberOfLines={1} style={styles.text}>
          {firstLabel}
          <AppText variant="label" color="tertiary">
            {otherLabels.map(otherLabel => ` · ${otherLabel}`)}
          </AppText>
        </AppText>
      </Touchable>
      <IconButton
        key={index}
        isConfirmation
        icon="close"
        iconSize={20}
        color="tertiary"
        label={t('archive.recent.remove', { label })}
        isPending={deleteSearch.isPending}
        onPress={() => deleteSearch.mutate(id, { onError: showErrorToast })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  search: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    paddingLeft: spacing.md,
  },
  text: { flex: 1 },
});
