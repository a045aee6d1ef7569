import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { QueuedUpload } from '../../store/uploadQueueSlice';
import { useDiscardEntry, useUnsentDocuments } from '../../sync/uploadHooks';
import { spacing } from '../../theme/tokens';
import { ActionSheet } from '../ui/ActionSheet';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ScanDraftCard } from './ScanDraftCard';
import { UploadListItem } from './UploadListItem';
import { useShareUpload } from './useShareUpload';

function describeRemoval(
  { name, content, mayHaveArrived }: QueuedUpload,
  t: TFunction,
) {
  const state = mayHaveArrived ? 'sent' : 'unsent';
  return {
    title: t(`scan.queue.removal.${state}.title`),
    body: t(`scan.queue.removal.${state}.${content.source}`, { name }),
  };
}

interface UploadQueueListProps {
  style?: StyleProp<ViewStyle>;
}

export function UploadQueueList({ style }: UploadQueueListProps) {
  const { t } = useTranslation();
  const { draft, uploads, isEmpty } = useUnsentDocuments();
  const shareUpload = useShareUpload();
  const discardEntry = useDiscardEntry();
  // The sheets refer to their upload by id, so they close when it has been sent.
  const [menuClientId, setMenuClientId] = useState<string | null>(null);
  const [removalClientId, setRemovalClientId] = useState<string | null>(null);
  const menuUpload = uploads.find(({ clientId }) => clientId === menuClientId);
  const removalUpload = uploads.find(
    ({ clientId }) => clientId === removalClientId,
  );

  if (isEmpty) {
    return null;
  }
  return (
    <View style={[styles.list, style]}>
      {draft && <ScanDraftCard draft={draft} />}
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
          {...describeRemoval(removalUpload, t)}
          confirmLabel={t('common.remove')}
          cancelLabel={t('scan.queue.keep')}
          onConfirm={() => discardEntry(removalUpload.clientId)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
