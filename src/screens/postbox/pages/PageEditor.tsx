import { StackActions, useNavigation } from '@react-navigation/native';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DocumentDetail } from '../../../api/documents';
import { useEditPages } from '../../../api/pageEditing';
import { ActionBar } from '../../../components/ui/ActionBar';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { RefreshableList } from '../../../components/ui/RefreshableList';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { useToast } from '../../../context/ToastContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { spacing } from '../../../theme/tokens';
import { EditablePage } from './EditablePage';
import { layOutPages, type LayoutEntry } from './pageLayout';
import { COLUMN_GAP, ColumnSplit, RowSplit } from './SplitControls';
import { usePageEdit } from './usePageEdit';

interface PageEditorProps {
  document: DocumentDetail;
  pageCount: number;
}

export function PageEditor({ document, pageCount }: PageEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast, showErrorToast } = useToast();
  const { edit, hasChanges, rotatePage, toggleSplit } = usePageEdit(pageCount);
  const editPages = useEditPages(document.id);
  const allowLeave = useDiscardGuard(hasChanges);
  const contentWidth = useWindowDimensions().width - 2 * spacing.md;
  const partCount = edit.splitAfterPages.length + 1;

  function closeEditor() {
    allowLeave();
    // After a split, the list behind Document Detail shows all the parts.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.pop(partCount > 1 ? 2 : 1));
    }
    showToast(t('editPages.saved', { count: partCount }));
  }

  function saveEdit() {
    editPages
      .mutateAsync({ ...edit, renditionVersion: document.renditionVersion })
      .then(closeEditor, showErrorToast);
  }

  function renderEntry({ item }: ListRenderItemInfo<LayoutEntry>) {
    if (item.type === 'header') {
      const number = item.documentNumber;
      return <SectionHeader title={t('editPages.document', { number })} />;
    }
    if (item.type === 'gap') {
      const { afterPage, isSplit } = item;
      return (
        <RowSplit
          afterPage={afterPage}
          isSplit={isSplit}
          onToggle={toggleSplit}
        />
      );
    }
    return (
      <View style={styles.row}>
        {item.pageNumbers.map((pageNumber, column) => (
          <Fragment key={pageNumber}>
            {column > 0 && (
              <ColumnSplit afterPage={pageNumber - 1} onToggle={toggleSplit} />
            )}
            <EditablePage
              document={document}
              pageNumber={pageNumber}
              rotation={edit.rotations[pageNumber - 1]}
              width={(contentWidth - COLUMN_GAP) / 2}
              onRotate={() => rotatePage(pageNumber)}
            />
          </Fragment>
        ))}
      </View>
    );
  }

  return (
    <>
      <View style={[styles.list, editPages.isPending && styles.disabled]}>
        <RefreshableList
          data={layOutPages(pageCount, edit.splitAfterPages)}
          renderItem={renderEntry}
          keyExtractor={entry => entry.key}
          getItemType={entry => entry.type}
          ListFooterComponent={OriginalNote}
        />
      </View>
      <ActionBar>
        <Button
          label={t('editPages.save', { count: partCount })}
          disabled={!hasChanges}
          isPending={editPages.isPending}
          onPress={saveEdit}
        />
      </ActionBar>
    </>
  );
}

function OriginalNote() {
  const { t } = useTranslation();

  return (
    <AppText
      variant="label"
      color="tertiary"
      align="center"
      style={styles.note}
    >
      {t('editPages.originalIsKept')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  disabled: { pointerEvents: 'none' },
  row: { flexDirection: 'row' },
  note: { marginTop: spacing.md },
});
