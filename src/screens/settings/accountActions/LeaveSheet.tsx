import { useTranslation } from 'react-i18next';
import { useLeaveAccount } from '../../../api/accountChanges';
import { useActiveAccount } from '../../../api/ActiveAccountContext';
import type { SheetProps } from '../../../components/ui/BottomSheet';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { MutationSheet } from '../../../components/ui/MutationSheet';

export function LeaveSheet({ onClose }: SheetProps) {
  const { t } = useTranslation();
  const { name, permissions } = useActiveAccount();
  const departure = useLeaveAccount();

  return (
    <MutationSheet
      onClose={onClose}
      icon="exit-outline"
      title={t('accountActions.leave.title')}
      body={t('accountActions.leave.body', { name })}
      confirmLabel={t('accountActions.leave.confirm')}
      mutation={departure}
      successMessage={t('accounts.accessRemoved', { name })}
    >
      {permissions.includes('manage_members') && (
        <InlineAlert message={t('accountActions.leave.invitationsEnd')} />
      )}
    </MutationSheet>
  );
}
