import { useTranslation } from 'react-i18next';

import { useOptionalActiveAccountId } from '../context/ActiveAccountIdContext';
import { useSession } from '../context/SessionContext';
import { useSheetHost } from '../context/SheetContext';
import { useToast } from '../context/ToastContext';
import { useSharedFiles } from '../hooks/useSharedFiles';
import { navigationRef } from './navigationRef';

/** Opens Upload for the files that other apps have shared, as soon as an account is active. */
export function usePendingShare(canNavigate: boolean): void {
  const { t } = useTranslation();
  const { showInfoToast } = useToast();
  const { closeUnchangedSheets } = useSheetHost();
  const { session } = useSession();
  const accountId = useOptionalActiveAccountId();

  useSharedFiles(canNavigate, ({ length: count }) => {
    if (accountId !== null) {
      closeUnchangedSheets();
      navigationRef.navigate(
        'Upload',
        { picker: 'files', isShared: true },
        { pop: true },
      );
    } else if (!session) {
      showInfoToast(t('shareIn.signIn', { count }));
    }
  });
}
