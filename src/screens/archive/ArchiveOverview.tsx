import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActiveAccount } from '../../api/ActiveAccountContext';
import { useDocuments, type DocumentSummary } from '../../api/documents';
import { getSortDate } from '../../api/documentViews';
import { useOfflineDocuments } from '../../api/offlineDocuments';
import type { SearchCriteria } from '../../api/search';
import { DocumentCard } from '../../components/documents/DocumentCard';
import { DocumentListPlaceholder } from '../../components/documents/DocumentListPlaceholder';
import { DocumentSelectionBar } from '../../components/documents/DocumentSelectionBar';
import { useMatchingTags } from '../../components/documents/tagSearch';
import { useOpenDocument } from '../../components/documents/useOpenDocument';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { PagedList } from '../../components/ui/PagedList';
import { QueryState } from '../../components/ui/QueryState';
import { Section } from '../../components/ui/Section';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { StateMessage } from '../../components/ui/StateMessage';
import { useHasPermission } from '../../hooks/useHasPermission';
import { useLanguage } from '../../hooks/useLanguage';
import type { Selection } from '../../hooks/useSelection';
import { spacing } from '../../theme/tokens';
import { formatMonth, getMonthKey } from '../../utils/dates';
import { RecentSearches } from './RecentSearches';
import { TaxReturnCard } from './taxReturn/TaxReturnCard';

const MAX_VISIBLE_TAGS = 6;

interface SearchShortcutProps {
  onSearch: (criteria: SearchCriteria) => void;
}

interface ArchiveOverviewProps extends SearchShortcutProps {
  selection: Selection;
}

function prependDocuments(
  firstDocuments: DocumentSummary[],
  documents: DocumentSummary[] | undefined,
): DocumentSummary[] | undefined {
  if (firstDocuments.length === 0) {
    return documents;
  }
  const firstIds = new Set(firstDocuments.map(({ id }) => id));
  return [
    ...firstDocuments,
    ...(documents ?? []).filter(({ id }) => !firstIds.has(id)),
  ];
}

/**
 * The Archive tab without a search: the tax return, recent searches, the most used tags and the
 * archived documents by month. Offline, the documents that can be opened come first.
 */
export function ArchiveOverview({ selection, onSearch }: ArchiveOverviewProps) {
  const { t } = useTranslation();
  const canChange = useHasPermission('change_content');
  const navigation = useNavigation();
  const language = useLanguage();
  const account = useActiveAccount();
  const query = useDocuments('archive');
  const offlineDocuments = useOfflineDocuments();
  const openDocument = useOpenDocument();
  const { selectedIds } = selection;
  const offlineCount = offlineDocuments.length;
  const data = useMemo(
    () => prependDocuments(offlineDocuments, query.data),
    [offlineDocuments, query.data],
  );

  /** Returns the title of the group that starts at `index`, if one does. */
  function findGroupTitle(documents: DocumentSummary[], index: number) {
    if (index < offlineCount) {
      return index === 0 ? t('archive.onThisPhone') : null;
    }
    const date = getSortDate(documents[index]);
    const isFirstOfMonth =
      index === offlineCount ||
      getMonthKey(date) !== getMonthKey(getSortDate(documents[index - 1]));
    return isFirstOfMonth ? formatMonth(date, language) : null;
  }

  /** The title of the first group is in the list's header, beside its actions. */
  function renderGroupHeader(documents: DocumentSummary[], index: number) {
    const title = index > 0 && findGroupTitle(documents, index);
    return (
      title && <SectionHeader title={title} style={styles.sectionHeader} />
    );
  }

  return (
    <>
      {selectedIds && (
        <DocumentSelectionBar
          documents={data?.filter(({ id }) => selectedIds.includes(id)) ?? []}
          isArchive
          onClose={selection.endSelection}
        />
      )}
      <QueryState
        query={{ ...query, data }}
        placeholder={<DocumentListPlaceholder />}
      >
        {documents => (
          <PagedList
            query={query}
            data={documents}
            keyExtractor={document => document.id}
            renderItem={({ item, index }) => (
              <>
                {renderGroupHeader(documents, index)}
                <DocumentCard
                  document={item}
                  isSelected={selectedIds?.includes(item.id)}
                  onOpen={openDocument}
                  onToggleSelection={
                    canChange ? selection.toggleSelection : undefined
                  }
                />
              </>
            )}
            ListHeaderComponent={
              <View style={styles.header}>
                {account.type === 'private' && <TaxReturnCard />}
                <RecentSearches onSearch={onSearch} />
                <TagShortcuts onSearch={onSearch} />
                <SectionHeader
                  title={
                    (documents.length > 0 && findGroupTitle(documents, 0)) ||
                    t('archive.documents')
                  }
                  secondaryAction={
                    canChange && documents.length > 0 && !selectedIds
                      ? {
                          label: t('postbox.selection.start'),
                          onPress: selection.startSelection,
                        }
                      : undefined
                  }
                  action={{
                    label: t('archive.trash.title'),
                    onPress: () => navigation.navigate('Trash'),
                  }}
                />
              </View>
            }
            ListEmptyComponent={
              <StateMessage
                badge={{ icon: 'archive-outline', tone: 'accent' }}
                title={t('archive.empty.title')}
                body={t('archive.empty.body')}
              >
                <Button
                  variant="tinted"
                  label={t('archive.empty.action')}
                  onPress={() =>
                    navigation.navigate('Tabs', { screen: 'Postbox' })
                  }
                />
              </StateMessage>
            }
          />
        )}
      </QueryState>
    </>
  );
}

function TagShortcuts({ onSearch }: SearchShortcutProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useHasPermission('manage_directory');
  const tags = useMatchingTags('').slice(0, MAX_VISIBLE_TAGS);

  if (tags.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('archive.tags.title')}
      action={
        canManage
          ? {
              label: t('archive.tags.manage'),
              onPress: () => navigation.navigate('Tags'),
            }
          : undefined
      }
    >
      <ChipGroup>
        {tags.map(tag => (
          <Chip
            key={tag.id}
            label={tag.name}
            count={tag.documentCount}
            onPress={() =>
              onSearch({ query: '', filters: { tagIds: [tag.id] } })
            }
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  sectionHeader: { paddingVertical: spacing.sm },
});
