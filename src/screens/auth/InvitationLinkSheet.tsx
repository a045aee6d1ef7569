import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../components/forms/FormFields';
import { createSubmitKeyProps } from '../../components/forms/inputProps';
import { BottomSheet, type SheetProps } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { SheetFooter } from '../../components/ui/SheetFooter';
import { createValidationMessage } from '../../i18n/validationMessage';
import { useAppDispatch } from '../../store/hooks';
import { linkReceived } from '../../store/pendingLinkSlice';

/** Matches the link in the e-mail and the app link behind it. */
const INVITATION_LINK_PATTERN = /\/invitation\/([\w-]+)/;

const formSchema = z
  .object({ link: z.string() })
  .transform(({ link }) => ({
    token: INVITATION_LINK_PATTERN.exec(link)?.[1] ?? '',
  }))
  .refine(({ token }) => token !== '', {
    path: ['link'],
    ...createValidationMessage('auth.invitationLink.invalid'),
  });

/** Opens an invitation from a pasted link, for a mail client that cannot open the app. */
export function InvitationLinkSheet({ onClose }: SheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      onClose={onClose}
      title={t('auth.invitationLink.title')}
      subtitle={t('auth.invitationLink.subtitle')}
    >
      <InvitationLinkForm onClose={onClose} />
    </BottomSheet>
  );
}

interface InvitationLinkFormProps {
  onClose: () => void;
}

function InvitationLinkForm({ onClose }: InvitationLinkFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { link: '' },
  });
  const openInvitation = form.handleSubmit(params => {
    onClose();
    dispatch(linkReceived({ name: 'InvitationJoin', params }));
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="link"
        label={t('auth.invitationLink.label')}
        inputMode="url"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        {...createSubmitKeyProps(openInvitation)}
      />
      <SheetFooter>
        <Button label={t('common.continue')} onPress={openInvitation} />
      </SheetFooter>
    </>
  );
}
