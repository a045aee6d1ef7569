import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentSummary } from '../../api/documents';
import type { TagReference } from '../../api/tags';
import { useSheetDiscardGuard } from '../../hooks/useSheetDiscardGuard';
import { BottomSheet, type SheetProps } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { SheetFooter } from '../ui/SheetFooter';
import { diffTags, findCommonTags } from './documentChanges';
import { TagPicker } from './TagPicker';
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

  return (
    <BottomSheet
      onClose={props.onClose}
      title={
        props.mode === 'archive'
          ? t('postbox.tagSheet.archiveTitle')
          : t('archive.tags.title')
      }
      subtitle={t('postbox.tagSheet.subtitle')}
    >
      <TagForm {...props} />
    </BottomSheet>
  );
}

function TagForm({
  mode,
  documents,
  suggestedTags = [],
  onClose,
  onSubmitted,
}: TagSheetProps) {
  const { t } = useTranslation();
  const { changeDocuments } = useDocumentActions();
  const [initialTags] = useState(() => findCommonTags(documents));
  const selection = useTagSelection(initialTags);
  const hasSelection = selection.tagCount > 0;
  const submitSelection = () => selection.selectTypedName(submitTags);
  useSheetDiscardGuard(
    selection.query.trim() !== '' || selection.selectedTags !== initialTags,
  );

  function submitTags(tags: TagReference[]) {
    onClose();
    changeDocuments(documents, {
      ...diffTags(initialTags, tags),
      status: mode === 'archive' ? 'archived' : undefined,
    });
    onSubmitted?.();
  }

  return (
    <>
      <TagPicker selection={selection} suggestedTags={suggestedTags} />
      <SheetFooter error={selection.creationError}>
        {mode === 'edit' ? (
          <Button
            label={t('common.save')}
            isPending={selection.isCreating}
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
                isPending={selection.isCreating}
                onPress={submitSelection}
              />
            )}
            <Button
              variant={hasSelection ? 'text' : 'filled'}
              icon={hasSelection ? undefined : 'archive-outline'}
              label={t('postbox.tagSheet.archiveWithoutTags')}
              onPress={() => submitTags([])}
            />
          </>
        )}
      </SheetFooter>
    </>
  );
}
