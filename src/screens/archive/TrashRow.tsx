import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DocumentSummary } from '../../api/documents';
import { DocumentCard } from '../../components/documents/DocumentCard';
import { joinDetails } from '../../components/documents/documentStatus';
import { DocumentThumbnail } from '../../components/documents/DocumentThumbnail';
import { useCanPurgeDocuments } from '../../components/documents/PurgeDocumentsSheet';
import { useOpenDocument } from '../../components/documents/useOpenDocument';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { useHasPermission } from '../../hooks/useHasPermission';
import { spacing } from '../../theme/tokens';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { countDaysUntil } from '../../utils/dates';

interface TrashRowProps {
  document: DocumentSummary;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggleSelection: (documentId: string) => void;
  onRestore: (documents: DocumentSummary[]) => void;
  onPurge: (documents: DocumentSummary[]) => void;
}

export const TrashRow = memo(TrashRowContent);

function TrashRowContent({
  document,
  isSelected,
  onToggleSelection,
  onRestore,
  onPurge,
}: TrashRowProps) {
  const { t } = useTranslation();
  const canChange = useHasPermission('change_content');
  const openDocument = useOpenDocument();
  const canPurge = useCanPurgeDocuments();
  const isNarrow = useIsNarrowLayout();
  const timeLeft =
    document.purgeAt &&
    t('archive.trash.daysLeft', {
      count: Math.max(countDaysUntil(document.purgeAt), 0),
    });
  const subtitle = joinDetails(timeLeft, document.senderName);

  if (isSelected !== undefined) {
    return (
      <DocumentCard
        document={document}
        caption={subtitle}
        isSelected={isSelected}
        onOpen={openDocument}
        onToggleSelection={onToggleSelection}
      />
    );
  }
  return (
    <ListGroup>
      <ListRow
        leading={
          !isNarrow && (
            <DocumentThumbnail
              documentId={document.id}
              renditionVersion={document.renditionVersion}
              hasThumbnail={document.hasThumbnail}
            />
          )
        }
        title={document.title}
        subtitle={subtitle}
        subtitleVariant="caption"
        numberOfLines={2}
        hasChevron={false}
        onPress={() => openDocument(document.id)}
        action={
          canChange && (
            <View style={styles.actions}>
              {canPurge && (
                <IconButton
                  icon="trash-outline"
                  iconSize={20}
                  size={40}
                  color="danger"
                  label={t('archive.trash.purge.actionNamed', {
                    title: document.title,
                  })}
                  onPress={() => onPurge([document])}
                />
              )}
              <IconButton
                icon="arrow-undo-outline"
                iconSize={20}
                size={40}
                variant="tinted"
                label={t('archive.trash.restoreNamed', {
                  title: document.title,
                })}
                onPress={() => onRestore([document])}
              />
            </View>
          )
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignSelf: 'flex-end', gap: spacing.xs },
});
