import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { DiscardPrompt } from '../../context/SheetContext';
import { useToast } from '../../context/ToastContext';
import { useDeviceAction } from '../../hooks/useDeviceAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEnqueueUploads, type UploadDraft } from '../../sync/uploadHooks';

/** Guards the screen while it has `drafts`. `saveDrafts` queues them and opens the Postbox. */
export function useSaveToPostbox(
  drafts: UploadDraft[],
  discardPrompt: DiscardPrompt,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const enqueueUploads = useEnqueueUploads();
  const allowLeave = useDiscardGuard(drafts.length > 0, discardPrompt);

  const { runAction: saveDrafts, isPending: isSaving } = useDeviceAction(
    async () => {
      await enqueueUploads(drafts);
      allowLeave();
      navigation.navigate('Tabs', { screen: 'Postbox' }, { pop: true });
      showToast(t('scan.saved', { count: drafts.length }));
    },
    t('scan.saveFailed'),
  );

  return { saveDrafts, isSaving };
}
