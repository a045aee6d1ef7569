import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Partner } from '../../api/partners';
import { useFuzzySearch } from '../../hooks/useFuzzySearch';
import { BottomSheet, type SheetProps } from '../ui/BottomSheet';
import { Footnote } from '../ui/Footnote';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { RadioRow } from '../ui/RadioRow';
import { SearchField } from '../ui/SearchField';
import { PartnerAvatar } from './PartnerAvatar';

const SEARCH_KEYS = ['name'];
/** Further options are reached through the search field. */
const MAX_VISIBLE_OPTIONS = 30;

export type SenderOption = { id: string; name: string; kind?: Partner['kind'] };

interface SenderSheetProps<Option extends SenderOption> extends SheetProps {
  title: string;
  options: readonly Option[];
  selectedId: string | null;
  /** The label of the row that selects null, if there is one. */
  emptyLabel?: string;
  onSelect: (option: Option | null) => void;
  /** Rendered between the search field and the options. */
  children?: ReactNode;
}

/** Picks one partner or sender by fuzzy search, and closes on selection. */
export function SenderSheet<Option extends SenderOption>(
  props: SenderSheetProps<Option>,
) {
  return (
    <BottomSheet onClose={props.onClose} title={props.title}>
      <SenderOptions {...props} />
    </BottomSheet>
  );
}

function SenderOptions<Option extends SenderOption>({
  title,
  options,
  selectedId,
  emptyLabel,
  onSelect,
  onClose,
  children,
}: SenderSheetProps<Option>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useFuzzySearch(options, SEARCH_KEYS, query);

  function selectOption(option: Option | null) {
    onClose();
    onSelect(option);
  }

  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('partners.picker.search')}
      />
      {children}
      <ListGroup role="radiogroup" aria-label={title}>
        {emptyLabel && (
          <RadioRow
            title={emptyLabel}
            leading={<IconTile icon="people-outline" tone="neutral" />}
            isSelected={selectedId === null}
            onPress={() => selectOption(null)}
          />
        )}
        {matches.slice(0, MAX_VISIBLE_OPTIONS).map(option => (
          <RadioRow
            key={option.id}
            title={option.name}
            leading={<PartnerAvatar name={option.name} kind={option.kind} />}
            isSelected={option.id === selectedId}
            onPress={() => selectOption(option)}
          />
        ))}
      </ListGroup>
      {matches.length > MAX_VISIBLE_OPTIONS && (
        <Footnote
          icon="search-outline"
          text={t('partners.picker.moreMatches')}
        />
      )}
      {matches.length === 0 && query !== '' && (
        <Footnote icon="search-outline" text={t('partners.noMatches.title')} />
      )}
    </>
  );
}
