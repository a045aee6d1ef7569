import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMatchingTags } from '../../components/documents/tagSearch';
import { AppText } from '../../components/ui/AppText';
import { Chip } from '../../components/ui/Chip';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Field } from '../../components/ui/Field';
import { SearchField } from '../../components/ui/SearchField';
import { spacing } from '../../theme/tokens';

/** Selected tags are shown in addition. */
const MAX_VISIBLE_TAGS = 6;

interface TagFilterProps {
  selectedIds: string[];
  onChange: (tagIds: string[]) => void;
}

export function TagFilter({ selectedIds, onChange }: TagFilterProps) {
  const { t } = useTranslation();
  // Null until the user asks for the search field.
  const [query, setQuery] = useState<string | null>(null);
  const matchingTags = useMatchingTags(query ?? '');
  const visibleTags = matchingTags.filter(
    (tag, index) => index < MAX_VISIBLE_TAGS || selectedIds.includes(tag.id),
  );

  function toggleTag(tagId: string) {
    onChange(
      selectedIds.includes(tagId)
        ? selectedIds.filter(id => id !== tagId)
        : [...selectedIds, tagId],
    );
    setQuery(null);
  }

  if (query === null && matchingTags.length === 0) {
    return null;
  }
  return (
    <Field label={t('archive.tags.title')}>
      <View style={styles.content}>
        {query !== null && (
          <SearchField
            autoFocus
            value={query}
            onChangeText={setQuery}
            placeholder={t('archive.tags.find')}
          />
        )}
        {matchingTags.length === 0 && (
          <AppText variant="label" color="tertiary">
            {t('archive.tags.noMatches')}
          </AppText>
        )}
        <ChipGroup>
          {visibleTags.map(tag => (
            <Chip
              key={tag.id}
              label={tag.name}
              isSelected={selectedIds.includes(tag.id)}
              onPress={() => toggleTag(tag.id)}
            />
          ))}
          {query === null && visibleTags.length < matchingTags.length && (
            <Chip
              variant="tinted"
              icon="search-outline"
              label={t('archive.tags.find')}
              onPress={() => setQuery('')}
            />
          )}
        </ChipGroup>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.xs },
});
