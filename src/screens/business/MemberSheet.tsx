import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Member,
  useResendInvitation,
  useUpdateMember,
} from '../../api/members';
import { BottomSheet, type SheetProps } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { InlineAlert } from '../../components/ui/InlineAlert';
import { SheetFooter } from '../../components/ui/SheetFooter';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSheetCompletion } from '../../hooks/useSheetCompletion';
import { useSheetDiscardGuard } from '../../hooks/useSheetDiscardGuard';
import { pickChangedValues } from '../../utils/changedValues';
import { allowEmailWrapping } from '../../utils/emailWrapping';
import { RevokeSheet } from './RevokeSheet';
import {
  type MemberRights,
  RightsFields,
  getEffectiveAccess,
} from './RightsFields';

interface MemberSheetProps extends SheetProps {
  member: Member;
}

export function MemberSheet({ member, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const revokeSheet = useDisclosure();

  if (revokeSheet.isOpen) {
    return <RevokeSheet member={member} onClose={onClose} />;
  }
  return (
    <BottomSheet
      onClose={onClose}
      title={member.name ?? t('business.members.invitation')}
      subtitle={allowEmailWrapping(member.email)}
    >
      <MemberActions
        member={member}
        onClose={onClose}
        onRevoke={revokeSheet.open}
      />
    </BottomSheet>
  );
}

interface MemberActionsProps extends MemberSheetProps {
  onRevoke: () => void;
}

function MemberActions({ member, onClose, onRevoke }: MemberActionsProps) {
  const { t } = useTranslation();
  const update = useUpdateMember(member.id);
  const resend = useResendInvitation(member.id);
  const completeUpdate = useSheetCompletion(
    onClose,
    t('business.rights.saved'),
  );
  const completeResend = useSheetCompletion(onClose, t('business.invite.sent'));
  // Only the edited fields are state, so the others follow another admin's changes.
  const [changes, setChanges] = useState<Partial<MemberRights>>({});
  const savedRights: MemberRights = {
    role: member.role === 'admin' ? 'admin' : 'member',
    access: member.access,
    mayPayInvoices: member.mayPayInvoices,
  };
  const rights = { ...savedRights, ...changes };
  const hasChanges = Object.keys(changes).length > 0;
  const isInvited = member.status === 'invited';

  useSheetDiscardGuard(hasChanges);

  return (
    <>
      <RightsFields
        rights={rights}
        onChange={edit =>
          setChanges(pickChangedValues(savedRights, { ...changes, ...edit }))
        }
      />
      {changes.role === 'member' && !isInvited && (
        <InlineAlert message={t('business.rights.invitationsEnd')} />
      )}
      <SheetFooter error={update.error ?? resend.error}>
        {isInvited && !hasChanges ? (
          <Button
            label={t('business.invite.resend')}
            icon="paper-plane-outline"
            variant="tinted"
            isPending={resend.isPending}
            onPress={() =>
              resend.mutate(undefined, { onSuccess: completeResend })
            }
          />
        ) : (
          <Button
            label={t(
              changes.mayPayInvoices !== undefined || changes.access
                ? 'business.rights.saveChanges'
                : 'business.rights.changeRole',
            )}
            disabled={!hasChanges}
            isPending={update.isPending}
            onPress={() =>
              update.mutate(
                {
                  ...changes,
                  access: changes.access && getEffectiveAccess(rights),
                },
                { onSuccess: completeUpdate },
              )
            }
          />
        )}
        <Button
          label={t(
            isInvited
              ? 'business.revoke.invitation.action'
              : 'business.revoke.access.action',
          )}
          icon="person-remove-outline"
          variant="destructiveTinted"
          onPress={onRevoke}
        />
      </SheetFooter>
    </>
  );
}
