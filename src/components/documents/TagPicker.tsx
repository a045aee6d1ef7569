import {
  useRef,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useCreateTag, type TagReference } from '../../api/tags';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { ErrorAlert } from '../ui/ErrorAlert';
import { SearchField } from '../ui/SearchField';
import { Section } from '../ui/Section';
import { containsTag, excludeTags } from './documentChanges';
import { MAX_TAG_NAME_LENGTH } from './inputLimits';
import { findTagByName, useMatchingTags } from './tagSearch';

/** Further tags are reached through the search field. */
const MAX_VISIBLE_TAGS = 12;

type TagPickerProps = {
  selectedTags: TagReference[];
  suggestedTags: TagReference[];
  onChange: Dispatch<SetStateAction<TagReference[]>>;
};

export function TagPicker({
  selectedTags,
  suggestedTags,
  onChange,
}: TagPickerProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const matchingTags = useMatchingTags(query);
  const createTag = useCreateTag();

  const typedName = query.trim();
  const exactMatch = findTagByName(matchingTags, typedName);
  const suggestions = typedName ? [] : excludeTags(suggestedTags, selectedTags);
  const otherTags = excludeTags(matchingTags, [
    ...selectedTags,
    ...suggestions,
  ]).slice(0, MAX_VISIBLE_TAGS);

  function selectTag({ id, name }: TagReference) {
    onChange(tags => [...tags, ...excludeTags([{ id, name }], tags)]);
    // The user may have typed on while the tag was being created.
    setQuery(currentQuery => (currentQuery === query ? '' : currentQuery));
  }

  function selectTypedName() {
    if (exactMatch) {
      selectTag(exactMatch);
    } else if (typedName) {
      createTag.mutate(typedName, { onSuccess: selectTag });
    }
  }

  function renderChip(tag: TagReference) {
    const isSelected = containsTag(selectedTags, tag);
    return (
      <Chip
        key={tag.id}
        label={tag.name}
        isSelected={isSelected}
        onPress={() =>
          isSelected
            ? onChange(excludeTags(selectedTags, [tag]))
            : selectTag(tag)
        }
      />
    );
  }

  return (
    <>
      <SearchField
        ref={inputRef}
        value={query}
        onChangeText={setQuery}
        placeholder={t('postbox.tagSheet.search')}
        maxLength={MAX_TAG_NAME_LENGTH}
        autoCapitalize="sentences"
        returnKeyType="done"
        onSubmitEditing={selectTypedName}
      />
      <ErrorAlert error={createTag.error} />
      {selectedTags.length > 0 && (
        <ChipSection title={t('postbox.tagSheet.selected')}>
          {selectedTags.map(renderChip)}
        </ChipSection>
      )}
      {suggestions.length > 0 && (
        <ChipSection title={t('postbox.tagSheet.suggested')}>
          {suggestions.map(renderChip)}
        </ChipSection>
      )}
      {(otherTags.length > 0 || !exactMatch) && (
        <ChipSection title={t('postbox.tagSheet.yourTags')}>
          {otherTags.map(renderChip)}
          {!exactMatch && (
            <Chip
              variant="tinted"
              icon="add"
              label={
                typedName
                  ? t('postbox.tagSheet.create', { name: typedName })
                  : t('archive.tags.new')
              }
              onPress={
                typedName ? selectTypedName : () => inputRef.current?.focus()
              }
            />
          )}
        </ChipSection>
      )}
    </>
  );
}

function ChipSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <Section title={title}>
      <ChipGroup role="group" aria-label={title}>
        {children}
      </ChipGroup>
    </Section>
  );
}
