import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { SearchFilters } from '../../api/search';
import { MAX_QUERY_LENGTH } from '../../components/documents/inputLimits';
import { Chip } from '../../components/ui/Chip';
import { IconButton } from '../../components/ui/IconButton';
import { SearchField } from '../../components/ui/SearchField';
import { sizes, spacing } from '../../theme/tokens';
import type { ActiveFilter } from './searchFilters';

interface SearchBarProps {
  query: string;
  activeFilters: ActiveFilter[];
  onQueryChange: (query: string) => void;
  onFiltersChange: (filters: SearchFilters) => void;
  onOpenFilters: () => void;
  onSubmit: () => void;
}

export function SearchBar({
  query,
  activeFilters,
  onQueryChange,
  onFiltersChange,
  onOpenFilters,
  onSubmit,
}: SearchBarProps) {
  const { t } = useTranslation();
  const hasFilters = activeFilters.length > 0;

  return (
    <>
      <View style={styles.row}>
        <SearchField
          value={query}
          onChangeText={onQueryChange}
          onSubmitEditing={onSubmit}
          placeholder={t('archive.search.placeholder')}
          maxLength={MAX_QUERY_LENGTH}
          containerStyle={styles.field}
        />
        <IconButton
          icon="options-outline"
          iconSize={22}
          label={t('archive.filter.title')}
          variant={hasFilters ? 'tinted' : 'muted'}
          shape="square"
          size={sizes.field}
          badgeCount={activeFilters.length}
          onPress={onOpenFilters}
        />
      </View>
      {hasFilters && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.chipScroller}
          contentContainerStyle={styles.chips}
        >
          {activeFilters.map(({ key, label, remainingFilters }) => (
            <Chip
              key={key}
              label={label}
              aria-label={t('archive.filter.remove', { label })}
              isRemovable
              onPress={() => onFiltersChange(remainingFilters)}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
  // The chips scroll to the screen's edges, and their touch targets overlap the bar's padding.
  chipScroller: { marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
  chips: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
