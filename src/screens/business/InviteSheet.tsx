import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useActiveAccount } from '../../api/ActiveAccountContext';
import { useInviteMember } from '../../api/members';
import { emailSchema } from '../../components/forms/fieldSchemas';
import { EmailField } from '../../components/forms/LoginFields';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { BottomSheet, type SheetProps } from '../../components/ui/BottomSheet';
import { InlineAlert } from '../../components/ui/InlineAlert';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useSheetCompletion } from '../../hooks/useSheetCompletion';
import { useSheetDiscardGuard } from '../../hooks/useSheetDiscardGuard';
import {
  type MemberRights,
  RightsFields,
  getEffectiveAccess,
} from './RightsFields';

const formSchema = z.object({ email: emailSchema });

export function InviteSheet({ onClose }: SheetProps) {
  const { t } = useTranslation();
  const isHousehold = useActiveAccount().type === 'private';

  return (
    <BottomSheet
      onClose={onClose}
      title={t('business.invite.title')}
      subtitle={t(
        isHousehold
          ? 'business.household.inviteSubtitle'
          : 'business.invite.subtitle',
      )}
    >
      <InviteForm onClose={onClose} />
    </BottomSheet>
  );
}

interface InviteFormProps {
  onClose: () => void;
}

function InviteForm({ onClose }: InviteFormProps) {
  const { t } = useTranslation();
  const isHousehold = useActiveAccount().type === 'private';
  const invitation = useInviteMember();
  const completeSheet = useSheetCompletion(onClose, t('business.invite.sent'));
  const [rights, setRights] = useState<MemberRights>({
    role: 'member',
    access: 'full',
    mayPayInvoices: false,
  });
  const access = getEffectiveAccess(rights);
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: { email: '' },
  });
  const submission = useFormSubmission(form, ({ email }) =>
    invitation.mutateAsync({ email, ...rights, access }).then(completeSheet),
  );

  useSheetDiscardGuard(form.formState.isDirty);

  return (
    <>
      {isHousehold && (
        <InlineAlert
          tone="warning"
          icon="eye"
          message={t(
            access === 'assigned'
              ? 'business.household.assignedDocuments'
              : 'business.household.earlierDocuments',
          )}
        />
      )}
      <EmailField
        control={form.control}
        name="email"
        // Autofill would suggest the user's own address.
        autoComplete="off"
        returnKeyType="done"
      />
      <RightsFields
        rights={rights}
        onChange={change => setRights({ ...rights, ...change })}
      />
      <SubmitFooter
        label={t('business.invite.submit')}
        icon="paper-plane-outline"
        submission={submission}
      />
    </>
  );
}
