import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { PostboxCounts } from '../../api/documents';
import type { PostboxFilter } from '../../api/documentViews';
import { Chip } from '../../components/ui/Chip';
import { spacing } from '../../theme/tokens';

interface PostboxFiltersProps {
  filters: PostboxFilter[];
  selectedFilter: PostboxFilter;
  counts: PostboxCounts;
  onSelect: (filter: PostboxFilter) => void;
}

export function PostboxFilters({
  filters,
  selectedFilter,
  counts,
  onSelect,
}: PostboxFiltersProps) {
  const { t } = useTranslation();
  const countsByFilter: Partial<Record<PostboxFilter, number | null>> = {
    unread: counts.count,
    assigned: counts.assignedCount,
  };

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {filters.map(filter => (
        <Chip
          key={filter}
          label={t(`reminders.filters.${filter}`)}
          count={countsByFilter[filter] || undefined}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the edges of the screen, and their touch targets are not clipped.
  scrollView: { marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
