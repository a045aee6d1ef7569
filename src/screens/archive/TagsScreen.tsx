import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  useCreateTag,
  useDeleteTag,
  useRenameTag,
  useTags,
  type Tag,
} from '../../api/tags';
import { MAX_TAG_NAME_LENGTH } from '../../components/documents/inputLimits';
import { NameSheet } from '../../components/forms/NameSheet';
import { AppBar } from '../../components/ui/AppBar';
import type { SheetProps } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroupItem } from '../../components/ui/ListGroupItem';
import { ListRow } from '../../components/ui/ListRow';
import { MutationSheet } from '../../components/ui/MutationSheet';
import { QueryState } from '../../components/ui/QueryState';
import { RefreshableList } from '../../components/ui/RefreshableList';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useBottomToasts } from '../../hooks/useBottomToasts';
import { useHasPermission } from '../../hooks/useHasPermission';

type OpenSheet = { name: 'create' } | { name: 'rename' | 'delete'; tag: Tag };

export function TagsScreen() {
  const { t } = useTranslation();
  const canChange = useHasPermission('change_content');
  const query = useTags();
  const createTag = useCreateTag();
  const renameTag = useRenameTag();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const openCreateSheet = () => setSheet({ name: 'create' });
  const closeSheet = () => setSheet(null);
  useBottomToasts();

  return (
    <Screen>
      <AppBar
        title={t('archive.tags.title')}
        actions={
          canChange && (
            <IconButton
              icon="add"
              color="accent"
              label={t('archive.tags.new')}
              onPress={openCreateSheet}
            />
          )
        }
      />
      <QueryState query={query}>
        {tags => (
          <RefreshableList
            data={tags}
            onRefresh={query.refetch}
            keyExtractor={tag => tag.id}
            ItemSeparatorComponent={null}
            renderItem={({ item, index }) => (
              <ListGroupItem
                isFirst={index === 0}
                isLast={index === tags.length - 1}
              >
                <TagRow tag={item} onOpenSheet={setSheet} />
              </ListGroupItem>
            )}
            ListEmptyComponent={
              <StateMessage
                badge={{ icon: 'pricetag-outline', tone: 'accent' }}
                title={t('archive.tags.empty.title')}
                body={t('archive.tags.empty.body')}
              >
                {canChange && (
                  <Button
                    variant="tinted"
                    icon="add"
                    label={t('archive.tags.empty.action')}
                    onPress={openCreateSheet}
                  />
                )}
              </StateMessage>
            }
          />
        )}
      </QueryState>
      {sheet?.name === 'create' && (
        <NameSheet
          onClose={closeSheet}
          title={t('archive.tags.new')}
          initialName=""
          maxLength={MAX_TAG_NAME_LENGTH}
          onSave={createTag.mutateAsync}
        />
      )}
      {sheet?.name === 'rename' && (
        <NameSheet
          onClose={closeSheet}
          title={t('archive.tags.rename')}
          initialName={sheet.tag.name}
          maxLength={MAX_TAG_NAME_LENGTH}
          onSave={name => renameTag.mutateAsync({ id: sheet.tag.id, name })}
        />
      )}
      {sheet?.name === 'delete' && (
        <DeleteTagSheet tag={sheet.tag} onClose={closeSheet} />
      )}
    </Screen>
  );
}

interface TagRowProps {
  tag: Tag;
  onOpenSheet: (sheet: OpenSheet) => void;
}

function TagRow({ tag, onOpenSheet }: TagRowProps) {
  const { t } = useTranslation();
  const canManage = useHasPermission('manage_directory');
  const rowProps = {
    icon: 'pricetag-outline',
    title: tag.name,
    subtitle: t('archive.documentCount', { count: tag.documentCount }),
  } as const;

  if (!canManage) {
    return <ListRow {...rowProps} />;
  }
  return (
    <ListRow
      {...rowProps}
      accessibilityHint={t('archive.tags.rename')}
      hasChevron={false}
      indicator={<Icon name="create-outline" size={20} color="tertiary" />}
      onPress={() => onOpenSheet({ name: 'rename', tag })}
      action={
        <IconButton
          icon="trash-outline"
          iconSize={20}
          color="tertiary"
          label={t('archive.tags.deleteNamed', { name: tag.name })}
          onPress={() => onOpenSheet({ name: 'delete', tag })}
          style={styles.deleteButton}
        />
      }
    />
  );
}

interface DeleteTagSheetProps extends SheetProps {
  tag: Tag;
}

function DeleteTagSheet({ tag, onClose }: DeleteTagSheetProps) {
  const { t } = useTranslation();
  const deletion = useDeleteTag(tag.id);

  return (
    <MutationSheet
      onClose={onClose}
      icon="trash-outline"
      title={t('archive.tags.deleteTitle', { name: tag.name })}
      body={t('archive.tags.deleteBody')}
      confirmLabel={t('common.delete')}
      mutation={deletion}
      successMessage={t('archive.tags.deleted')}
    />
  );
}

const styles = StyleSheet.create({
  deleteButton: { alignSelf: 'flex-end' },
});
