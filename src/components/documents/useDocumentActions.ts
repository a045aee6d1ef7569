import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useChangeDocuments,
  useRestoreDocuments,
  useTrashDocuments,
} from '../../api/documentMutations';
import type { DocumentSummary } from '../../api/documents';
import { useToast } from '../../context/ToastContext';
import { applyChange, type DocumentChange } from './documentChanges';

/**
 * Returns the actions that move documents between postbox, archive and trash. Each updates the
 * screen at once and then shows a toast, also if the calling screen has closed in the meantime.
 * The functions are referentially stable, so memoised rows can take them as props.
 */
export function useDocumentActions() {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const { mutateAsync: sendChanges } = useChangeDocuments();
  const { mutateAsync: sendToTrash } = useTrashDocuments();
  const { mutateAsync: sendRestore } = useRestoreDocuments();

  return useMemo(() => {
    function offerUndo(message: string, undoAction: () => Promise<unknown>) {
      showToast(message, {
        label: t('common.undo'),
        onPress: () => undoAction().catch(showErrorToast),
      });
    }

    /** Rejects if the request fails, so that a sheet can keep its input. */
    async function submitChange(
      documents: DocumentSummary[],
      change: DocumentChange,
    ) {
      const changedDocuments = documents.map(document =>
        applyChange(document, change),
      );
      const changes = documents.map(document => ({
        documentId: document.id,
        status: change.status,
        taxYear: change.taxYear,
        addTagIds: change.addedTags?.map(tag => tag.id),
        removeTagIds: change.removedTags?.map(tag => tag.id),
      }));
      const message =
        change.taxYear && !change.status
          ? t('details.taxYearSet', { year: change.taxYear })
          : t(`postbox.toasts.${classifyChange(documents, change)}`, {
              count: documents.length,
            });

      const { undoChanges } = await sendChanges({
        body: { changes },
        previous: documents,
        expected: changedDocuments,
      });
      // A repeated request changes nothing, so it has nothing to undo.
      const canUndo = undoChanges.some(
        ({ status, taxYear, clearsTaxYear, addTagIds, removeTagIds }) =>
          status ||
          taxYear ||
          clearsTaxYear ||
          addTagIds?.length ||
          removeTagIds?.length,
      );
      if (!canUndo) {
        showToast(message);
        return;
      }
      offerUndo(message, () =>
        sendChanges({
          body: { changes: undoChanges },
          previous: changedDocuments,
          expected: documents,
        }),
      );
    }

    function changeDocuments(
      documents: DocumentSummary[],
      change: DocumentChange,
    ) {
      submitChange(documents, change).catch(showErrorToast);
    }

    function deleteDocuments(documents: DocumentSummary[]) {
      const body = { documentIds: documents.map(document => document.id) };
      const deletedAt = new Date().toISOString();
      const deletedDocuments = documents.map(document => ({
        ...document,
        deletedAt,
      }));

      sendToTrash({
        body,
        previous: documents,
        expected: deletedDocuments,
      }).then(
        () =>
          offerUndo(
            t('postbox.toasts.deleted', { count: documents.length }),
            () =>
              sendRestore({
                body,
                previous: deletedDocuments,
                expected: documents,
              }),
          ),
        showErrorToast,
      );
    }

    function restoreDocuments(documents: DocumentSummary[]) {
      const message = t(`postbox.toasts.${classifyRestoration(documents)}`, {
        total: documents.length,
      });

      sendRestore({
        body: { documentIds: documents.map(document => document.id) },
        previous: documents,
        expected: documents.map(document => ({
          ...document,
          deletedAt: null,
          purgeAt: null,
        })),
      }).then(() => showToast(message), showErrorToast);
    }

    return { submitChange, changeDocuments, deleteDocuments, restoreDocuments };
  }, [t, showToast, showErrorToast, sendChanges, sendToTrash, sendRestore]);
}

function classifyChange(
  documents: DocumentSummary[],
  { status }: DocumentChange,
) {
  if (!status) {
    return 'tagged';
  }
  return documents.every(document => document.status === 'archived')
    ? 'movedToPostbox'
    : status;
}

function classifyRestoration(documents: DocumentSummary[]) {
  if (documents.length > 1) {
    return 'restored';
  }
  return documents[0].status === 'archived'
    ? 'restoredToArchive'
    : 'restoredToPostbox';
}
