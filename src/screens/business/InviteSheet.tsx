import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useInviteMember } from '../../api/members';
import { emailSchema } from '../../components/forms/fieldSchemas';
import { EmailField } from '../../components/forms/LoginFields';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { BottomSheet, type SheetProps } from '../../components/ui/BottomSheet';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useSheetCompletion } from '../../hooks/useSheetCompletion';
import { useSheetDiscardGuard } from '../../hooks/useSheetDiscardGuard';
import { type MemberRights, RightsFields } from './RightsFields';

const formSchema = z.object({ email: emailSchema });

export function InviteSheet({ onClose }: SheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      onClose={onClose}
      title={t('business.invite.title')}
      subtitle={t('business.invite.subtitle')}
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
  const invitation = useInviteMember();
  const completeSheet = useSheetCompletion(onClose, t('business.invite.sent'));
  const [rights, setRights] = useState<MemberRights>({
    role: 'member',
    mayPayInvoices: false,
  });
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: { email: '' },
  });
  const submission = useFormSubmission(form, ({ email }) =>
    invitation.mutateAsync({ email, ...rights }).then(completeSheet),
  );

  useSheetDiscardGuard(form.formState.isDirty);

  return (
    <>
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
