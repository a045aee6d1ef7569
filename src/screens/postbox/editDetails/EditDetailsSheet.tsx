import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useEditDocument } from '../../../api/documentMutations';
import type { DocumentSummary } from '../../../api/documents';
import { CategoryChips } from '../../../components/documents/CategoryChips';
import { MAX_TITLE_LENGTH } from '../../../components/documents/inputLimits';
import {
  FormDateField,
  FormTextField,
} from '../../../components/forms/FormFields';
import { SubmitFooter } from '../../../components/forms/SubmitFooter';
import {
  BottomSheet,
  type SheetProps,
} from '../../../components/ui/BottomSheet';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Field } from '../../../components/ui/Field';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useSheetDiscardGuard } from '../../../hooks/useSheetDiscardGuard';
import { pickChangedValues } from '../../../utils/changedValues';
import { detailsSchema, getDetails, toFormValues } from './detailsForm';
import { SenderField } from './SenderField';
import { TaxYearField } from './TaxYearField';

interface EditDetailsSheetProps extends SheetProps {
  document: DocumentSummary;
}

export function EditDetailsSheet(props: EditDetailsSheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      onClose={props.onClose}
      title={t('details.title')}
      subtitle={
        props.document.extractionStatus === 'completed'
          ? t('details.subtitle')
          : undefined
      }
    >
      <DetailsForm {...props} />
    </BottomSheet>
  );
}

function DetailsForm({ document, onClose }: EditDetailsSheetProps) {
  const { t } = useTranslation();
  const editDocument = useEditDocument(document.id);
  // Extraction or another member can change the document meanwhile. Only edited values are sent.
  const [initialDetails] = useState(() => getDetails(document));
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    mode: 'onTouched',
    defaultValues: toFormValues(initialDetails),
  });
  const { control } = form;
  const { field: category } = useController({ control, name: 'category' });
  useSheetDiscardGuard(form.formState.isDirty);

  const submission = useFormSubmission(form, async details => {
    const body = pickChangedValues(initialDetails, details);
    await editDocument.mutateAsync({
      body,
      previous: [document],
      expected: [{ ...document, ...body }],
    });
    onClose();
  });

  return (
    <FormProvider {...form}>
      <FormTextField
        control={control}
        name="title"
        label={t('details.fields.title')}
        maxLength={MAX_TITLE_LENGTH}
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
      <SenderField />
      <FormDateField
        control={control}
        name="documentDate"
        label={t('details.fields.documentDate')}
      />
      <Field
        label={t('details.fields.category')}
        hint={document.isInvoice ? t('details.invoiceHint') : undefined}
      >
        {document.isInvoice ? (
          <ChipGroup>
            <Chip label={t('details.categories.invoice')} isSelected />
          </ChipGroup>
        ) : (
          <CategoryChips value={category.value} onChange={category.onChange} />
        )}
      </Field>
      <TaxYearField />
      <FormDateField
        control={control}
        name="deadline"
        label={t('details.fields.deadline')}
      />
      <SubmitFooter submission={submission} label={t('common.save')} />
    </FormProvider>
  );
}
