import {
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InvoiceDetail } from '../../../api/invoices';
import { getPayLabel } from '../../../components/invoices/invoiceTexts';
import { ActionBar } from '../../../components/ui/ActionBar';
import { Button } from '../../../components/ui/Button';
import { FieldRow } from '../../../components/ui/FieldRow';
import { FormContent } from '../../../components/ui/FormContent';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { useSheetHost } from '../../../context/SheetContext';
import { useToast } from '../../../context/ToastContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { spacing } from '../../../theme/tokens';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { InvoiceCollaboration } from '../detail/InvoiceCollaboration';
import { OriginalThumbnail } from '../detail/OriginalThumbnail';
import { useOpenOriginal } from '../detail/useOpenOriginal';
import { CreditorAddressFields } from './CreditorAddressFields';
import { InvoiceFieldRow } from './InvoiceFieldRow';
import { parseMoney } from './invoiceFormValues';
import { InvoiceTextField } from './InvoiceTextField';
import { OriginsContext } from './OriginsContext';
import { PaymentFields } from './PaymentFields';
import { UnsavedEditContext } from './UnsavedEditContext';
import { FieldViewsContext, useFieldScrolling } from './useFieldScrolling';
import { useInvoiceForm } from './useInvoiceForm';

/**
 * `edit`: the user chose Edit. `check`: the extracted values are uncertain or incomplete.
 * `correct`: Pay found invalid values, whose errors show at once.
 */
export type InvoiceFormMode = 'edit' | 'check' | 'correct';

interface InvoiceFormProps {
  detail: InvoiceDetail;
  mode: InvoiceFormMode;
  onClose: () => void;
  onPay: () => void;
}

export function InvoiceForm({
  detail,
  mode,
  onClose,
  onPay,
}: InvoiceFormProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { invoice } = detail;
  const { showToast } = useToast();
  const { confirmDiscard } = useSheetHost();
  const openOriginal = useOpenOriginal(invoice);
  const { scrollViewRef, contentRef, fieldViews, scrollToField } =
    useFieldScrolling();
  const {
    form,
    saveChanges,
    saveForPayment,
    validateAllFields,
    resetForm,
    isSaving,
  } = useInvoiceForm(detail, scrollToField);
  const { isDirty } = form.formState;
  const [amount, currency] = form.watch(['amount', 'currency']);
  const leadsToPayment = mode !== 'edit' && detail.canPay;
  useDiscardGuard(isDirty);
  useImperativeHandle(useContext(UnsavedEditContext), () => ({
    runAfterDiscard,
  }));

  const showErrors = useEffectEvent(validateAllFields);
  useEffect(() => {
    if (mode === 'correct') {
      showErrors();
    }
  }, [mode]);

  function saveAndClose() {
    saveChanges(() => {
      showToast(t('invoices.form.saved'));
      onClose();
    });
  }

  function runAfterDiscard(action: () => void) {
    if (!isDirty) {
      action();
      return;
    }
    confirmDiscard({
      onDiscard: () => {
        resetForm();
        action();
      },
    });
  }

  return (
    <FormProvider {...form}>
      <FormContent ref={scrollViewRef}>
        <FieldViewsContext value={fieldViews}>
          <OriginsContext value={detail.originsToCheck}>
            <View ref={contentRef} style={styles.content}>
              {mode !== 'edit' && (
                <InlineAlert
                  tone="warning"
                  title={t('invoices.form.checkTitle')}
                  message={t(
                    invoice.needsCheck
                      ? 'invoices.form.uncertainBody'
                      : 'invoices.form.incompleteBody',
                  )}
                  trailing={
                    !isNarrow && <OriginalThumbnail invoice={invoice} />
                  }
                />
              )}
              {mode === 'check' && <InvoiceCollaboration invoice={invoice} />}
              <PaymentFields invoice={invoice} />
              {openOriginal && (
                <Button
                  variant="tinted"
                  size="small"
                  icon="document-text-outline"
                  label={t('invoices.actions.viewOriginal')}
                  onPress={openOriginal}
                />
              )}
              <InvoiceFieldRow invoice={invoice} names={['message']}>
                <InvoiceTextField
                  invoice={invoice}
                  name="message"
                  nextName="creditorStreet"
                />
              </InvoiceFieldRow>
              <CreditorAddressFields invoice={invoice} />
              {leadsToPayment && (
                <Button
                  variant="outlined"
                  label={t('invoices.form.saveWithoutPaying')}
                  disabled={isSaving}
                  onPress={saveAndClose}
                />
              )}
            </View>
          </OriginsContext>
        </FieldViewsContext>
      </FormContent>
      <ActionBar>
        {leadsToPayment ? (
          <Button
            label={getPayLabel(parseMoney({ amount, currency }), t)}
            isPending={isSaving}
            onPress={() => saveForPayment(onPay)}
          />
        ) : (
          <FieldRow>
            {mode === 'edit' && (
              <Button
                variant="outlined"
                label={t('common.cancel')}
                onPress={() => runAfterDiscard(onClose)}
              />
            )}
            <Button
              label={t('common.save')}
              isPending={isSaving}
              onPress={saveAndClose}
            />
          </FieldRow>
        )}
      </ActionBar>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.row },
});
