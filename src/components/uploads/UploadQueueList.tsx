import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccountUploads } from '../../sync/uploadHooks';
import { spacing } from '../../theme/tokens';
import { ActionSheet } from '../ui/ActionSheet';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { UploadListItem } from './UploadListItem';
import { useUploadActions } from './useUploadActions';

export function UploadQueueList() {
  const { t } = useTranslation();
  const uploads = useAccountUploads();
  const { shareUpload, discardUpload } = useUploadActions();
  // The sheets refer to their upload by id, so they close when it has been sent.
  const [menuClientId, setMenuClientId] = useState<string | null>(null);
  const [removalClientId, setRemovalClientId] = useState<string | null>(null);
  const menuUpload = uploads.find(({ clientId }) => clientId === menuClientId);
  const removalUpload = uploads.find(
    ({ clientId }) => clientId === removalClientId,
  );

  if (uploads.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {uploads.map(upload => (
        <UploadListItem
          key={upload.clientId}
          upload={upload}
          onOpenMenu={() => setMenuClientId(upload.clientId)}
          onShare={() => shareUpload(upload)}
          onRemove={() => setRemovalClientId(upload.clientId)}
        />
      ))}
      {menuUpload && (
        <ActionSheet
          onClose={() => setMenuClientId(null)}
          title={menuUpload.name}
          subtitle={t('scan.queue.savedOnPhone')}
          actions={[
            {
              label: t('scan.queue.share'),
              icon: 'share-outline',
              onPress: () => shareUpload(menuUpload),
            },
            {
              label: t('common.remove'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setRemovalClientId(menuUpload.clientId),
            },
          ]}
        />
      )}
      {removalUpload && (
        <ConfirmSheet
          onClose={() => setRemovalClientId(null)}
          icon="trash-outline"
          title={t('scan.queue.removeTitle')}
          body={t(`scan.queue.removeBody.${removalUpload.content.source}`, {
            name: removalUpload.name,
          })}
          confirmLabel={t('common.remove')}
          cancelLabel={t('scan.queue.keep')}
          onConfirm={() => discardUpload(removalUpload)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
