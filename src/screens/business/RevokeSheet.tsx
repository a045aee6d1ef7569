import { noop } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { type Member, useRevokeMember } from '../../api/members';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { useSheetCompletion } from '../../hooks/useSheetCompletion';

interface RevokeSheetProps {
  member: Member;
  onClose: () => void;
}

export function RevokeSheet({ member, onClose }: RevokeSheetProps) {
  const { t } = useTranslation();
  const subject = member.status === 'invited' ? 'invitation' : 'access';
  const revocation = useRevokeMember(member.id);
  const completeSheet = useSheetCompletion(
    onClose,
    t(`business.revoke.${subject}.done`),
  );

  // The refetched list unmounts this sheet, which would drop an `onSuccess` option of `mutate`.
  function revokeMember() {
    revocation.mutateAsync().then(completeSheet, noop);
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      icon="person-remove-outline"
      title={t(`business.revoke.${subject}.title`)}
      body={t(`business.revoke.${subject}.body`, {
        name: member.name ?? member.email,
      })}
      confirmLabel={t(`business.revoke.${subject}.action`)}
      onConfirm={revokeMember}
      isPending={revocation.isPending}
      error={revocation.error}
    />
  );
}
