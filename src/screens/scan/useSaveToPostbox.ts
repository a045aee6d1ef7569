import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { DiscardPrompt } from '../../context/SheetContext';
import { useToast } from '../../context/ToastContext';
import { useDeviceAction } from '../../hooks/useDeviceAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

interface SaveOptions {
  documentCount: number;
  enqueueDocuments(): Promise<void>;
  discardPrompt: DiscardPrompt;
  onDiscard?(): void;
}

/**
 * Guards the screen while it has documents. `saveDocuments` queues them and opens the Postbox, or
 * calls `onSaved` if it is given.
 */
export function useSaveToPostbox({
  documentCount,
  enqueueDocuments,
  discardPrompt,
  onDiscard,
}: SaveOptions) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const allowLeave = useDiscardGuard(
    documentCount > 0,
    discardPrompt,
    onDiscard,
  );

  function openPostbox() {
    allowLeave();
    navigation.navigate('Tabs', { screen: 'Postbox' }, { pop: true });
  }

  const { runAction: saveDocuments, isPending: isSaving } = useDeviceAction(
    async (onSaved: () => void = openPostbox) => {
      await enqueueDocuments();
      onSaved();
      showToast(t('scan.saved', { count: documentCount }));
    },
    t('scan.saveFailed'),
  );

  return { saveDocuments, isSaving, openPostbox, allowLeave };
}
