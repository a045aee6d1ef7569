import { useTranslation } from 'react-i18next';
import { type Member, useRevokeMember } from '../../api/members';
import type { SheetProps } from '../../components/ui/BottomSheet';
import { InlineAlert } from '../../components/ui/InlineAlert';
import { MutationSheet } from '../../components/ui/MutationSheet';
import { allowEmailWrapping } from '../../utils/emailWrapping';

interface RevokeSheetProps extends SheetProps {
  member: Member;
}

export function RevokeSheet({ member, onClose }: RevokeSheetProps) {
  const { t } = useTranslation();
  const subject = member.status === 'invited' ? 'invitation' : 'access';
  const revocation = useRevokeMember(member.id);

  return (
    <MutationSheet
      onClose={onClose}
      icon="person-remove-outline"
      title={t(`business.revoke.${subject}.title`)}
      body={t(`business.revoke.${subject}.body`, {
        name: member.name ?? allowEmailWrapping(member.email),
      })}
      confirmLabel={t(`business.revoke.${subject}.action`)}
      mutation={revocation}
      successMessage={t(`business.revoke.${subject}.done`)}
    >
      {subject === 'access' && member.role === 'admin' && (
        <InlineAlert message={t('business.rights.invitationsEnd')} />
      )}
    </MutationSheet>
  );
}
