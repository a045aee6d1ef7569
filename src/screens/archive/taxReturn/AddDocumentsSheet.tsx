import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DocumentSummary } from '../../../api/documents';
import { getSortDate } from '../../../api/documentViews';
import {
  TYPING_DEBOUNCE_MS,
  useSearch,
  type SearchFilters,
} from '../../../api/search';
import type { TagReference } from '../../../api/tags';
import { joinDetails } from '../../../components/documents/documentStatus';
import { useDocumentActions } from '../../../components/documents/useDocumentActions';
import {
  BottomSheet,
  type SheetProps,
} from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { CheckboxIndicator } from '../../../components/ui/Checkbox';
import { Footnote } from '../../../components/ui/Footnote';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListGroupPlaceholder } from '../../../components/ui/ListGroupPlaceholder';
import { LoadingPlaceholder } from '../../../components/ui/LoadingPlaceholder';
import { RetryAlert } from '../../../components/ui/RetryAlert';
import { SearchField } from '../../../components/ui/SearchField';
import { SheetFooter } from '../../../components/ui/SheetFooter';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useSheetDiscardGuard } from '../../../hooks/useSheetDiscardGuard';
import { formatDate } from '../../../utils/dates';
import { TaxDocumentRow } from './TaxDocumentRow';

interface AddDocumentsSheetProps extends SheetProps {
  year: number;
  /** Offers the documents with this tag, all selected, in place of a search. */
  tag?: TagReference;
}

/** Gives the chosen documents the tax year `year`. */
export function AddDocumentsSheet(props: AddDocumentsSheetProps) {
  const { t } = useTranslation();
  const { year, tag, onClose } = props;

  return (
    <BottomSheet
      onClose={onClose}
      title={t('taxReturn.add.title')}
      subtitle={
        tag
          ? t('taxReturn.add.withTag', { name: tag.name })
          : t('taxReturn.add.fromYear', { year })
      }
    >
      <DocumentPicker {...props} />
    </BottomSheet>
  );
}

function DocumentPicker({ year, tag, onClose }: AddDocumentsSheetProps) {
  const { t } = useTranslation();
  const { submitChange } = useDocumentActions();
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDebouncedValue(typedQuery.trim(), TYPING_DEBOUNCE_MS);
  const initialFilters: SearchFilters = tag
    ? { tagIds: [tag.id] }
    : { dateFrom: `${year}-01-01`, dateTo: `${year}-12-31` };
  const search = useSearch({ query, filters: query ? {} : initialFilters });
  const candidates = search.data
    ?.map(hit => hit.document)
    .filter(document => document.taxYear !== year);

  const [chosenDocuments, setChosenDocuments] = useState<DocumentSummary[]>();
  const selection = chosenDocuments ?? (tag && candidates) ?? [];
  const addDocuments = useMutation({
    mutationFn: () => submitChange(selection, { taxYear: year }),
    onSuccess: onClose,
  });
  useSheetDiscardGuard(Boolean(chosenDocuments?.length));

  function renderRow(document: DocumentSummary) {
    const others = selection.filter(({ id }) => id !== document.id);
    const isSelected = others.length < selection.length;
    return (
      <TaxDocumentRow
        key={document.id}
        document={document}
        subtitle={joinDetails(
          document.senderName,
          formatDate(getSortDate(document)),
          document.taxYear === null
            ? null
            : t('details.taxYearPill', { year: document.taxYear }),
        )}
        role="checkbox"
        aria-checked={isSelected}
        indicator={<CheckboxIndicator isChecked={isSelected} />}
        hasChevron={false}
        onPress={() =>
          setChosenDocuments(isSelected ? others : [...others, document])
        }
      />
    );
  }

  return (
    <>
      {!tag && (
        <SearchField
          value={typedQuery}
          onChangeText={setTypedQuery}
          placeholder={t('archive.search.placeholder')}
        />
      )}
      {search.error && (
        <RetryAlert error={search.error} onRetry={search.refetch} />
      )}
      {search.isPending && (
        <LoadingPlaceholder style={styles.placeholder}>
          <ListGroupPlaceholder rowCount={3} />
        </LoadingPlaceholder>
      )}
      {candidates && candidates.length > 0 && (
        <ListGroup>{candidates.map(renderRow)}</ListGroup>
      )}
      {search.hasNextPage ? (
        <Button
          variant="text"
          label={t('ui.loadMore')}
          isPending={search.isFetchingNextPage}
          onPress={() => search.fetchNextPage()}
        />
      ) : (
        candidates?.length === 0 && (
          <Footnote icon="search-outline" text={t('taxReturn.add.noMatches')} />
        )
      )}
      <SheetFooter error={addDocuments.error}>
        <Button
          label={t('taxReturn.add.submit', { count: selection.length })}
          disabled={selection.length === 0}
          isPending={addDocuments.isPending}
          onPress={() => addDocuments.mutate()}
        />
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { padding: 0 },
});
