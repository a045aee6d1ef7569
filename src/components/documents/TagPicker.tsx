import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { TagReference } from '../../api/tags';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { SearchField } from '../ui/SearchField';
import { Section } from '../ui/Section';
import type { LabeledAction } from '../ui/TextLink';
import { containsTag, excludeTags } from './documentChanges';
import { MAX_TAG_NAME_LENGTH } from './inputLimits';
import type { TagSelection } from './useTagSelection';

/** Further tags are reached through the search field. */
const MAX_VISIBLE_TAGS = 12;

interface TagPickerProps {
  selection: TagSelection;
  suggestedTags: TagReference[];
}

export function TagPicker({ selection, suggestedTags }: TagPickerProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const { selectedTags, query, matchingTags, hasExactMatch } = selection;
  const selectTypedName = () => selection.selectTypedName();

  const typedName = query.trim();
  const suggestions = typedName ? [] : excludeTags(suggestedTags, selectedTags);
  const otherTags = excludeTags(matchingTags, [
    ...selectedTags,
    ...suggestions,
  ]).slice(0, MAX_VISIBLE_TAGS);

  const selectAllAction = {
    label: t('postbox.tagSheet.useAll'),
    onPress: () => suggestions.forEach(selection.selectTag),
  };

  function renderChip(tag: TagReference) {
    const isSelected = containsTag(selectedTags, tag);
    return (
      <Chip
        key={tag.id}
        label={tag.name}
        isSelected={isSelected}
        onPress={() =>
          isSelected ? selection.deselectTag(tag) : selection.selectTag(tag)
        }
      />
    );
  }

  return (
    <>
      <SearchField
        ref={inputRef}
        value={query}
        onChangeText={selection.setQuery}
        placeholder={t('postbox.tagSheet.search')}
        maxLength={MAX_TAG_NAME_LENGTH}
        autoCapitalize="sentences"
        returnKeyType="done"
        onSubmitEditing={selectTypedName}
      />
      {selectedTags.length > 0 && (
        <ChipSection title={t('postbox.tagSheet.selected')}>
          {selectedTags.map(renderChip)}
        </ChipSection>
      )}
      {suggestions.length > 0 && (
        <ChipSection
          title={t('postbox.tagSheet.suggested')}
          action={suggestions.length > 1 ? selectAllAction : undefined}
        >
          {suggestions.map(renderChip)}
        </ChipSection>
      )}
      {(otherTags.length > 0 || !hasExactMatch) && (
        <ChipSection title={t('postbox.tagSheet.yourTags')}>
          {otherTags.map(renderChip)}
          {!hasExactMatch && (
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

interface ChipSectionProps {
  title: string;
  action?: LabeledAction;
  children: ReactNode;
}

function ChipSection({ title, action, children }: ChipSectionProps) {
  return (
    <Section title={title} action={action}>
      <ChipGroup role="group" aria-label={title}>
        {children}
      </ChipGroup>
    </Section>
  );
}
