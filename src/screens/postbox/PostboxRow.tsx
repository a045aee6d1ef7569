import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentSummary } from '../../api/documents';
import type { DocumentChange } from '../../components/documents/documentChanges';
import { DocumentListItem } from '../../components/documents/DocumentListItem';
import { useHasPermission } from '../../hooks/useHasPermission';
import { SwipeableRow, type SwipeAction } from './SwipeableRow';

interface PostboxRowProps {
  document: DocumentSummary;
  receivedLabel: string;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onOpen: (documentId: string) => void;
  onToggleSelection: (documentId: string) => void;
  onChange: (documents: DocumentSummary[], change: DocumentChange) => void;
}

export const PostboxRow = memo(PostboxRowContent);

function PostboxRowContent({
  document,
  receivedLabel,
  isSelected,
  onOpen,
  onToggleSelection,
  onChange,
}: PostboxRowProps) {
  const { t } = useTranslation();
  const canChange = useHasPermission('change_content');
  const isSelecting = isSelected !== undefined;
  const isProcessed = document.status === 'processed';

  const archiveAction: SwipeAction = {
    label: t('postbox.actions.archive'),
    icon: 'archive',
    onTrigger: () => onChange([document], { status: 'archived' }),
  };
  const statusAction: SwipeAction = {
    label: isProcessed
      ? t('postbox.actions.markNew')
      : t('postbox.actions.markProcessed'),
    icon: isProcessed ? 'arrow-undo' : 'checkmark-circle',
    onTrigger: () =>
      onChange([document], { status: isProcessed ? 'new' : 'processed' }),
  };
  const selectAction = {
    label: t('postbox.selection.start'),
    onTrigger: () => onToggleSelection(document.id),
  };
  const actions = canChange ? [archiveAction, statusAction, selectAction] : [];

  return (
    <SwipeableRow
      rowId={document.id}
      isEnabled={canChange && !isSelecting}
      rightSwipe={archiveAction}
      leftSwipe={statusAction}
      onPress={isSelecting ? selectAction.onTrigger : () => onOpen(document.id)}
    >
      {onPress => (
        <DocumentListItem
          document={document}
          receivedLabel={receivedLabel}
          isSelected={isSelected}
          onPress={onPress}
          onLongPress={canChange ? selectAction.onTrigger : undefined}
          accessibilityActions={actions.map(({ label }) => ({
            name: label,
            label,
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions
              .find(({ label }) => label === nativeEvent.actionName)
              ?.onTrigger()
          }
        />
      )}
    </SwipeableRow>
  );
}
