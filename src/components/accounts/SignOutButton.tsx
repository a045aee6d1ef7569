import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import {
  useDiscardUnsentUploads,
  useUnsentUploadCount,
} from '../../sync/uploadHooks';
import { Button, type ButtonProps } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** Signs out, after a warning if that would delete unsent scans or files. */
export function SignOutButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const { signOut } = useSession();
  const unsentCount = useUnsentUploadCount();
  const discardUnsentUploads = useDiscardUnsentUploads();
  const warning = useDisclosure();

  // The last upload can finish while the warning is open.
  if (warning.isOpen && unsentCount === 0) {
    warning.close();
  }

  async function discardUploadsAndSignOut() {
    await discardUnsentUploads().catch(crashReporter.recordError);
    signOut();
  }

  return (
    <>
      <Button
        label={t('accounts.signOut.action')}
        icon="log-out-outline"
        variant={variant}
        onPress={unsentCount > 0 ? warning.open : discardUploadsAndSignOut}
      />
      {warning.isOpen && (
        <ConfirmSheet
          onClose={warning.close}
          icon="cloud-upload-outline"
          title={t('accounts.signOut.title')}
          body={t('accounts.signOut.unsentWarning', { count: unsentCount })}
          confirmLabel={t('accounts.signOut.confirm')}
          cancelLabel={t('accounts.signOut.cancel')}
          onConfirm={discardUploadsAndSignOut}
        />
      )}
    </>
  );
}
