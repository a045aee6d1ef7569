import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DocumentDetail } from '../../../api/documents';
import { useDocumentActions } from '../../../components/documents/useDocumentActions';
import { ActionBar } from '../../../components/ui/ActionBar';
import type { SheetAction } from '../../../components/ui/ActionSheet';
import { Button } from '../../../components/ui/Button';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { spacing } from '../../../theme/tokens';
import type { DetailSheetName } from './DetailSheets';
import { TrashBar } from './TrashBar';
import { ToolbarButton } from './ToolbarButton';

/** The window width, at a font scale of 1, from which the main button's label fits beside its icon. */
const MIN_WIDTH_FOR_INLINE_LABEL = 390;

interface DetailToolbarProps {
  document: DocumentDetail;
  onOpenSheet: (sheet: DetailSheetName) => void;
  onComment: () => void;
}

export function DetailToolbar({
  document,
  onOpenSheet,
  onComment,
}: DetailToolbarProps) {
  const { t } = useTranslation();
  const canChange = useHasPermission('change_content');
  const { width, fontScale } = useWindowDimensions();
  const { changeDocuments } = useDocumentActions();
  const markNew = () => changeDocuments([document], { status: 'new' });

  if (!canChange) {
    return null;
  }
  if (document.deletedAt) {
    return (
      <TrashBar document={document} onPurge={() => onOpenSheet('purge')} />
    );
  }
  // Unlock is the main action of a password-protected document.
  const isLocked = document.extractionStatus === 'password_protected';
  const mainAction: SheetAction =
    document.status === 'archived'
      ? {
          label: t('postbox.actions.moveToPostbox'),
          icon: 'mail-open-outline',
          onPress: markNew,
        }
      : {
          label: t('postbox.actions.archive'),
          icon: 'archive-outline',
          onPress: () => onOpenSheet('archive'),
        };

  return (
    <ActionBar>
      <View style={styles.toolbar}>
        {document.status === 'new' && (
          <ToolbarButton
            icon="checkmark-circle-outline"
            label={t('postbox.actions.markProcessed')}
            onPress={() => changeDocuments([document], { status: 'processed' })}
          />
        )}
        {document.status === 'processed' && (
          <ToolbarButton
            icon="checkmark-circle"
            variant="success"
            label={t('postbox.actions.markNew')}
            onPress={markNew}
          />
        )}
        <ToolbarButton
          icon="arrow-redo-outline"
          label={t('postbox.actions.forward')}
          onPress={() => onOpenSheet('forward')}
        />
        <ToolbarButton
          icon="chatbubble-outline"
          label={t('postbox.actions.comment')}
          onPress={onComment}
        />
        {width / fontScale >= MIN_WIDTH_FOR_INLINE_LABEL ? (
          <Button
            {...mainAction}
            variant={isLocked ? 'tinted' : 'filled'}
            style={styles.mainButton}
          />
        ) : (
          <ToolbarButton
            {...mainAction}
            variant={isLocked ? 'plain' : 'filled'}
          />
        )}
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainButton: { paddingHorizontal: spacing.row },
});
