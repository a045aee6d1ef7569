import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { requiredTextSchema } from '../../../components/forms/fieldSchemas';
import { FormTextField } from '../../../components/forms/FormFields';
import { createSubmitKeyProps } from '../../../components/forms/inputProps';
import { SubmitFooter } from '../../../components/forms/SubmitFooter';
import { Button } from '../../../components/ui/Button';
import { Footnote } from '../../../components/ui/Footnote';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { createValidationMessage } from '../../../i18n/validationMessage';
import { formatDate } from '../../../utils/dates';
import { formatIban, isValidIban, normalizeIban } from '../../../utils/iban';
import type { ExportItem } from './exportItems';

const formSchema = z.object({
  debtorIban: requiredTextSchema.refine(
    isValidIban,
    createValidationMessage('errors.fields.invalid_iban'),
  ),
});

interface DebtorIbanFormProps {
  items: ExportItem[];
  /** It can arrive after the first render, and then replaces only an untouched field. */
  defaultIban: string;
  onSubmit: (debtorIban: string) => Promise<void>;
  onBack: () => void;
}

export function DebtorIbanForm({
  items,
  defaultIban,
  onSubmit,
  onBack,
}: DebtorIbanFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    values: { debtorIban: formatIban(defaultIban) },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const submission = useFormSubmission(form, ({ debtorIban }) =>
    onSubmit(normalizeIban(debtorIban)),
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="debtorIban"
        label={t('ebanking.file.debtorIban')}
        hint={t('ebanking.file.debtorIbanHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        formatOnBlur={formatIban}
        {...createSubmitKeyProps(submission.submitForm)}
      />
      <Footnote
        icon="calendar-outline"
        text={t('ebanking.file.executionDate', {
          count: items.length,
          date: formatDate(items[0].executionDate),
        })}
      />
      <SubmitFooter
        submission={submission}
        icon="share-outline"
        label={t('ebanking.file.submit')}
        isConfirmation
      >
        <Button
          variant="text"
          label={t('common.back')}
          isConfirmation
          disabled={submission.isSubmitting}
          onPress={onBack}
        />
      </SubmitFooter>
    </>
  );
}
