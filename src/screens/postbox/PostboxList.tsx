import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActiveAccount } from '../../api/ActiveAccountContext';
import type { DocumentSummary, useDocuments } from '../../api/documents';
import { getPostboxTime, type PostboxFilter } from '../../api/documentViews';
import { AccountBanners } from '../../components/accounts/AccountBanners';
import { useDocumentActions } from '../../components/documents/useDocumentActions';
import { useOpenDocument } from '../../components/documents/useOpenDocument';
import { Footnote } from '../../components/ui/Footnote';
import { PagedList } from '../../components/ui/PagedList';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { UploadQueueList } from '../../components/uploads/UploadQueueList';
import { useHasPermission } from '../../hooks/useHasPermission';
import { useLanguage } from '../../hooks/useLanguage';
import type { Selection } from '../../hooks/useSelection';
import { spacing } from '../../theme/tokens';
import { formatShortTimestamp, getToday } from '../../utils/dates';
import { groupByDate, groupUnderTitle, type PostboxEntry } from './dateGroups';
import { PostboxRow } from './PostboxRow';

interface PostboxListProps {
  filter: PostboxFilter;
  query: ReturnType<typeof useDocuments>;
  documents: DocumentSummary[];
  selection: Selection;
}

export function PostboxList({
  filter,
  query,
  documents,
  selection,
}: PostboxListProps) {
  const { t } = useTranslation();
  const canChange = useHasPermission('change_content');
  const language = useLanguage();
  const openDocument = useOpenDocument();
  const { changeDocuments } = useDocumentActions();
  const { selectedIds, startSelection, toggleSelection } = selection;
  const today = getToday();
  const entries = useMemo(
    () =>
      filter === 'reminders'
        ? groupUnderTitle(documents, t('reminders.listTitle'))
        : groupByDate(documents, { today, t, language }),
    [filter, documents, today, t, language],
  );

  function renderEntry({ item, index }: ListRenderItemInfo<PostboxEntry>) {
    if (item.type === 'header') {
      const selectAction = {
        label: t('postbox.selection.start'),
        onPress: startSelection,
      };
      return (
        <SectionHeader
          title={item.title}
          action={
            canChange && index === 0 && !selectedIds ? selectAction : undefined
          }
          style={index === 0 ? styles.firstGroupHeader : styles.groupHeader}
        />
      );
    }
    return (
      <View style={styles.row}>
        <PostboxRow
          document={item.document}
          receivedLabel={formatShortTimestamp(getPostboxTime(item.document))}
          isSelected={selectedIds?.includes(item.document.id)}
          onOpen={openDocument}
          onToggleSelection={toggleSelection}
          onChange={changeDocuments}
        />
      </View>
    );
  }

  return (
    <PagedList
      query={query}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      ItemSeparatorComponent={null}
      ListHeaderComponent={PostboxNotices}
      contentContainerStyle={styles.content}
    />
  );
}

function PostboxNotices() {
  const { t } = useTranslation();
  const { access } = useActiveAccount();

  return (
    <>
      <AccountBanners style={styles.notice} />
      {access !== 'full' && (
        <View style={styles.notice}>
          <Footnote
            icon="eye-outline"
            text={t(`business.access.notes.${access}`)}
          />
        </View>
      )}
      <UploadQueueList style={styles.notice} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  notice: { marginTop: spacing.row },
  groupHeader: { paddingVertical: spacing.sm },
  // The padding contains the 44 pt target of the header's link.
  firstGroupHeader: { paddingVertical: spacing.row },
  row: { paddingBottom: spacing.sm },
});
