import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentSummary } from '../../api/documents';
import type { TagReference } from '../../api/tags';
import { useSheetDiscardGuard } from '../../hooks/useSheetDiscardGuard';
import { useSheetFailure } from '../../hooks/useSheetFailure';
import { BottomSheet, type SheetProps } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { SheetFooter } from '../ui/SheetFooter';
import { containsTag, diffTags, findCommonTags } from './documentChanges';
import { TagPicker } from './TagPicker';
import { findOfferedTaxYear } from './taxTags';
import { useDocumentActions } from './useDocumentActions';
import { useTagSelection } from './useTagSelection';

interface TagSheetProps extends SheetProps {
  /** `archive` also moves the documents to the archive. */
  mode: 'archive' | 'edit';
  documents: DocumentSummary[];
  suggestedTags?: TagReference[];
  onSubmitted?: () => void;
}

/** Edits the tags that all `documents` share. Tags that only some of them have are kept. */
export function TagSheet(props: TagSheetProps) {
  const { t } = useTranslation();
  const failure = useSheetFailure(props.onClose);
  // After a lost response, the caller's documents are already changed or have left its list.
  const [documents] = useState(props.documents);

  return (
    <BottomSheet
      onClose={failure.closeSheet}
      title={
        props.mode === 'archive'
          ? t('postbox.tagSheet.archiveTitle')
          : t('archive.tags.title')
      }
      subtitle={t('postbox.tagSheet.subtitle')}
    >
      <TagForm {...props} documents={documents} failure={failure} />
    </BottomSheet>
  );
}

interface TagFormProps extends TagSheetProps {
  failure: ReturnType<typeof useSheetFailure>;
}

function TagForm({
  mode,
  documents,
  suggestedTags = [],
  onSubmitted,
  failure,
}: TagFormProps) {
  const { t } = useTranslation();
  const { submitChange } = useDocumentActions();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [initialTags] = useState(() => findCommonTags(documents));
  const selection = useTagSelection(initialTags);
  const hasSelection = selection.tagCount > 0;
  const keepsInitialTag = initialTags.some(tag =>
    containsTag(selection.selectedTags, tag),
  );
  const [acceptedTaxYear, setAcceptedTaxYear] = useState<number | null>(null);
  const offeredTaxYear = findOfferedTaxYear(
    [...selection.selectedTags.map(tag => tag.name), selection.query],
    documents,
  );
  const taxYear =
    offeredTaxYear && offeredTaxYear === acceptedTaxYear
      ? offeredTaxYear
      : undefined;
  const submitSelection = () => selection.selectTypedName(submitTags);
  useSheetDiscardGuard(
    selection.query.trim() !== '' || selection.selectedTags !== initialTags,
  );

  const isPending = selection.isCreating || isSubmitting;

  async function submitTags(tags: TagReference[]) {
    setIsSubmitting(true);
    failure.clearFailure();
    try {
      await submitChange(documents, {
        ...diffTags(initialTags, tags),
        taxYear,
        status: mode === 'archive' ? 'archived' : undefined,
      });
      failure.closeSheet();
      onSubmitted?.();
    } catch (error) {
      failure.reportFailure(error);
    }
    setIsSubmitting(false);
  }

  return (
    <>
      <TagPicker selection={selection} suggestedTags={suggestedTags} />
      <SheetFooter error={selection.creationError ?? failure.error}>
        {offeredTaxYear !== null && (
          <Checkbox
            label={t('details.offerTaxYear', { year: offeredTaxYear })}
            isChecked={taxYear !== undefined}
            onChange={isChecked =>
              setAcceptedTaxYear(isChecked ? offeredTaxYear : null)
            }
          />
        )}
        {mode === 'edit' ? (
          <Button
            label={t('common.save')}
            isPending={isPending}
            onPress={submitSelection}
          />
        ) : (
          <>
            {hasSelection && (
              <Button
                icon="archive-outline"
                label={t('postbox.tagSheet.archiveWithTags', {
                  count: selection.tagCount,
                })}
                isPending={isPending}
                onPress={submitSelection}
              />
            )}
            {/* Existing tags are removed only by deselecting them. */}
            {!keepsInitialTag && (
              <Button
                variant={hasSelection ? 'text' : 'filled'}
                icon={hasSelection ? undefined : 'archive-outline'}
                label={t('postbox.tagSheet.archiveWithoutTags')}
                isPending={isPending && !hasSelection}
                disabled={isPending && hasSelection}
                onPress={() => submitTags([])}
              />
            )}
          </>
        )}
      </SheetFooter>
    </>
  );
}
