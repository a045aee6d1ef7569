import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useCreateNewPayment,
  type TemplateSource,
  type TemplateValues,
} from '../../../api/newPayments';
import { ActionBar } from '../../../components/ui/ActionBar';
import { Button } from '../../../components/ui/Button';
import { Footnote } from '../../../components/ui/Footnote';
import { FormContent } from '../../../components/ui/FormContent';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { spacing } from '../../../theme/tokens';
import { CreditorAddressFields } from '../form/CreditorAddressFields';
import { InvoiceFieldRow } from '../form/InvoiceFieldRow';
import { toDetails, toFormValues } from '../form/invoiceFormValues';
import { InvoiceTextField } from '../form/InvoiceTextField';
import { PaymentFields } from '../form/PaymentFields';
import {
  FieldViewsContext,
  useFieldScrolling,
} from '../form/useFieldScrolling';
import { useInvoiceFields } from '../form/useInvoiceFields';

const ROUTE_NAMES = ['NewPayment', 'NewPaymentForm'];

interface NewPaymentFormProps {
  source: TemplateSource;
  templateValues: TemplateValues;
  typedValues?: TemplateValues;
}

/** Stores nothing until its values are payable. The payment itself is confirmed on the invoice. */
export function NewPaymentForm({
  source,
  templateValues,
  typedValues,
}: NewPaymentFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const creation = useCreateNewPayment();
  // A refetched template must not replace a value that the user has already looked at.
  const [template] = useState(templateValues);
  const { scrollViewRef, contentRef, fieldViews, scrollToField } =
    useFieldScrolling();
  const { form, showRefusal, validateAllFields } = useInvoiceFields(
    createInitialValues({ ...template, ...typedValues }),
    {},
    scrollToField,
  );
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  function replaceWithInvoice(invoiceId: string) {
    allowLeaving();
    navigation.dispatch(state => {
      const routes = [
        ...state.routes.filter(({ name }) => !ROUTE_NAMES.includes(name)),
        { name: 'InvoiceDetail', params: { invoiceId } },
      ];
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });
  }

  async function createInvoice() {
    if (!(await validateAllFields())) {
      return;
    }
    const values = form.getValues();
    creation.mutate(
      { ...toDetails(values), ...source, templateIban: template.iban },
      {
        onSuccess: ({ invoice }) => replaceWithInvoice(invoice.id),
        onError: error => showRefusal(error, values),
      },
    );
  }

  return (
    <FormProvider {...form}>
      <FormContent ref={scrollViewRef}>
        <FieldViewsContext value={fieldViews}>
          <View ref={contentRef} style={styles.content}>
            <PaymentFields />
            <InvoiceFieldRow names={['message']}>
              <InvoiceTextField name="message" nextName="creditorStreet" />
            </InvoiceFieldRow>
            <CreditorAddressFields />
            <Footnote text={t('newPayment.nextStep')} />
          </View>
        </FieldViewsContext>
      </FormContent>
      <ActionBar>
        <Button
          label={t('common.continue')}
          isPending={creation.isPending}
          onPress={createInvoice}
        />
      </ActionBar>
    </FormProvider>
  );
}

function createInitialValues(values: TemplateValues) {
  return toFormValues({
    ...values,
    currency: values.currency ?? 'CHF',
    creditorCountry: values.creditorCountry ?? values.iban?.slice(0, 2) ?? 'CH',
  });
}

const styles = StyleSheet.create({
  content: { gap: spacing.row },
});
