import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  usePartnerSuggestion,
  useSavePartner,
  type Partner,
} from '../../api/partners';
import { useToast } from '../../context/ToastContext';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useSheetDiscardGuard } from '../../hooks/useSheetDiscardGuard';
import { createValidationMessage } from '../../i18n/validationMessage';
import { formatIban, isValidIban, normalizeIban } from '../../utils/iban';
import { emailSchema } from '../forms/fieldSchemas';
import { requiredTextSchema } from '../forms/fieldSchemas';
import { FormTextField } from '../forms/FormFields';
import {
  createNextKeyProps,
  createSubmitKeyProps,
  EMAIL_INPUT_PROPS,
} from '../forms/inputProps';
import { SubmitFooter } from '../forms/SubmitFooter';
import { BottomSheet, type SheetProps } from '../ui/BottomSheet';
import { ListGroupPlaceholder } from '../ui/ListGroupPlaceholder';
import { LoadingPlaceholder } from '../ui/LoadingPlaceholder';
import { SegmentedControl } from '../ui/SegmentedControl';
import { MAX_PARTNER_NAME_LENGTH } from './inputLimits';

const partnerSchema = z.object({
  kind: z.enum(['company', 'person']),
  name: requiredTextSchema,
  iban: z
    .string()
    .transform(text => normalizeIban(text) || null)
    .refine(
      iban => iban === null || isValidIban(iban),
      createValidationMessage('errors.fields.invalid_iban'),
    ),
  email: z
    .string()
    .transform(text => text.trim() || null)
    .pipe(emailSchema.nullable()),
});

interface PartnerFormSheetProps extends SheetProps {
  /** The partner to edit if it has an `id`, and otherwise the initial values of a new one. */
  partner?: Partial<Partner>;
  onSaved?: (partner: Partner) => void;
}

export function PartnerFormSheet(props: PartnerFormSheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      onClose={props.onClose}
      title={props.partner?.id ? t('partners.edit') : t('partners.add')}
      subtitle={t('partners.form.subtitle')}
    >
      <PartnerForm {...props} />
    </BottomSheet>
  );
}

interface SenderPartnerSheetProps extends SheetProps {
  documentId: string;
  onSaved: (partner: Partner) => void;
}

/** Adds the sender of `documentId` as a partner. If its details fail to load, the form is empty. */
export function SenderPartnerSheet({
  documentId,
  ...formProps
}: SenderPartnerSheetProps) {
  const { t } = useTranslation();
  const suggestion = usePartnerSuggestion(documentId);

  return (
    <BottomSheet
      onClose={formProps.onClose}
      title={t('partners.add')}
      subtitle={t('partners.form.subtitle')}
    >
      {suggestion.isFetched ? (
        <PartnerForm {...formProps} partner={suggestion.data} />
      ) : (
        <LoadingPlaceholder>
          <ListGroupPlaceholder rowCount={4} />
        </LoadingPlaceholder>
      )}
    </BottomSheet>
  );
}

function PartnerForm({
  partner = {},
  onClose,
  onSaved,
}: PartnerFormSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const savePartner = useSavePartner(partner);
  const form = useForm({
    resolver: zodResolver(partnerSchema),
    mode: 'onTouched',
    defaultValues: {
      kind: partner.kind ?? 'company',
      name: partner.name ?? '',
      iban: formatIban(partner.iban ?? ''),
      email: partner.email ?? '',
    },
  });
  const { field: kind } = useController({
    control: form.control,
    name: 'kind',
  });
  useSheetDiscardGuard(form.formState.isDirty);

  const submission = useFormSubmission(form, async values => {
    const savedPartner = await savePartner.mutateAsync(values);
    onClose();
    showToast(t('partners.form.saved'));
    onSaved?.(savedPartner);
  });

  return (
    <>
      <SegmentedControl
        label={t('partners.fields.kind')}
        options={[
          {
            value: 'company',
            label: t('partners.kinds.company'),
            icon: 'business-outline',
          },
          {
            value: 'person',
            label: t('partners.kinds.person'),
            icon: 'person-outline',
          },
        ]}
        value={kind.value}
        onChange={kind.onChange}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('postbox.nameLabel')}
        maxLength={MAX_PARTNER_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        {...createNextKeyProps(() => form.setFocus('iban'))}
      />
      <FormTextField
        control={form.control}
        name="iban"
        label={t('partners.form.iban')}
        formatOnBlur={formatIban}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...createNextKeyProps(() => form.setFocus('email'))}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('partners.form.email')}
        {...EMAIL_INPUT_PROPS}
        {...createSubmitKeyProps(submission.submitForm)}
      />
      <SubmitFooter submission={submission} label={t('common.save')} />
    </>
  );
}
