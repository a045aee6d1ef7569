import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useActiveAccount } from '../../api/ActiveAccountContext';
import { type DocumentDetail, useIsAccountShared } from '../../api/documents';
import { useForwardDocument } from '../../api/forwarding';
import { useToast } from '../../context/ToastContext';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useSheetDiscardGuard } from '../../hooks/useSheetDiscardGuard';
import { createValidationMessage } from '../../i18n/validationMessage';
import { emailSchema } from '../forms/fieldSchemas';
import { FormTextField } from '../forms/FormFields';
import { createNextKeyProps, EMAIL_INPUT_PROPS } from '../forms/inputProps';
import { SubmitFooter } from '../forms/SubmitFooter';
import { BottomSheet, type SheetProps } from '../ui/BottomSheet';
import { Footnote } from '../ui/Footnote';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ForwardSizeNotice } from './ForwardSizeNotice';
import { MAX_COMMENT_LENGTH } from './inputLimits';
import { MemberPicker } from './MemberPicker';
import { RecipientSuggestions } from './RecipientSuggestions';

const forwardingSchema = z.discriminatedUnion('channel', [
  z.object({
    channel: z.literal('email'),
    email: emailSchema,
    message: z.string().trim(),
  }),
  z.object({
    channel: z.literal('member'),
    member: z.object(
      { userId: z.string(), name: z.string() },
      createValidationMessage('postbox.forward.chooseMember'),
    ),
    message: z.string().trim(),
  }),
]);

interface ForwardSheetProps extends SheetProps {
  document: DocumentDetail;
  /** Called when a member with assigned access has passed the document to another member. */
  onHandedOver: () => void;
}

export function ForwardSheet({
  document,
  onHandedOver,
  ...sheetProps
}: ForwardSheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      {...sheetProps}
      title={t('postbox.actions.forward')}
      subtitle={document.title}
    >
      <ForwardForm
        document={document}
        onSent={sheetProps.onClose}
        onHandedOver={onHandedOver}
      />
    </BottomSheet>
  );
}

interface ForwardFormProps {
  document: DocumentDetail;
  onSent: () => void;
  onHandedOver: () => void;
}

function ForwardForm({ document, onSent, onHandedOver }: ForwardFormProps) {
  const { t } = useTranslation();
  const { showToast, showInfoToast } = useToast();
  const account = useActiveAccount();
  const isShared = useIsAccountShared();
  const canAssign = account.type === 'business' || isShared;
  const isTooLarge =
    document.sharedFile.sizeBytes > account.forwardingLimitBytes;
  const forwardDocument = useForwardDocument(document.id);
  const form = useForm({
    resolver: zodResolver(forwardingSchema),
    mode: 'onTouched',
    defaultValues: {
      channel: canAssign ? 'member' : 'email',
      email: '',
      message: '',
    },
  });
  const { control, formState } = form;
  const { field: channel } = useController({ control, name: 'channel' });
  const { field: member, fieldState: memberState } = useController({
    control,
    name: 'member',
  });
  const isHandover =
    channel.value === 'member' && account.access === 'assigned';
  const typedEmail = useWatch({ control, name: 'email' });
  useSheetDiscardGuard(
    'email' in formState.dirtyFields || 'message' in formState.dirtyFields,
  );

  const submission = useFormSubmission(form, async values => {
    const message = values.message || undefined;
    if (values.channel === 'email') {
      await forwardDocument.mutateAsync({ email: values.email, message });
      // The server has only queued the mail.
      showInfoToast(t('postbox.forward.queued', { recipient: values.email }));
    } else {
      const { userId, name } = values.member;
      await forwardDocument.mutateAsync({ userId, message });
      showToast(t('postbox.forward.sent', { recipient: name }));
    }
    onSent();
    if (isHandover) {
      onHandedOver();
    }
  });

  const channelControl = canAssign && (
    <SegmentedControl
      label={t('postbox.forward.recipient')}
      options={[
        {
          value: 'member',
          label: t('postbox.forward.toMember'),
          icon: 'people-outline',
        },
        { value: 'email', label: t('postbox.forward.byEmail'), icon: 'at' },
      ]}
      value={channel.value}
      onChange={channel.onChange}
    />
  );

  if (channel.value === 'email' && isTooLarge) {
    return (
      <>
        {channelControl}
        <ForwardSizeNotice document={document} />
      </>
    );
  }
  return (
    <>
      {channelControl}
      {channel.value === 'member' ? (
        <MemberPicker
          selectedUserId={member.value?.userId}
          error={memberState.error?.message}
          onSelect={member.onChange}
        />
      ) : (
        <>
          <FormTextField
            control={control}
            name="email"
            label={t('partners.fields.email')}
            hint={t('postbox.forward.emailHint')}
            {...EMAIL_INPUT_PROPS}
            {...createNextKeyProps(() => form.setFocus('message'))}
          />
          <RecipientSuggestions
            typedText={typedEmail}
            onSelect={email =>
              form.setValue('email', email, { shouldValidate: true })
            }
          />
        </>
      )}
      <FormTextField
        control={control}
        name="message"
        label={t('postbox.forward.message')}
        maxLength={MAX_COMMENT_LENGTH}
        autoComplete="off"
        multiline
      />
      {isHandover && <Footnote text={t('business.access.forwardingNote')} />}
      <SubmitFooter
        submission={submission}
        icon="arrow-redo-outline"
        label={
          channel.value === 'member' && member.value
            ? t('postbox.forward.submitTo', {
                name: member.value.name.split(' ')[0],
              })
            : t('postbox.actions.forward')
        }
      />
    </>
  );
}
