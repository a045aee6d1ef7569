import { useContext, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Invoice } from '../../../api/invoices';
import { formatFieldValue } from '../../../components/invoices/formatFieldValue';
import { FieldRow } from '../../../components/ui/FieldRow';
import { TextLink } from '../../../components/ui/TextLink';
import { spacing } from '../../../theme/tokens';
import {
  toFormValues,
  type InvoiceFieldName,
  type InvoiceFormValues,
} from './invoiceFormValues';
import { OriginsContext } from './OriginsContext';
import { PageExcerpt } from './PageExcerpt';
import { FieldViewsContext } from './useFieldScrolling';

interface InvoiceFieldRowProps {
  invoice?: Invoice;
  /** The names of the fields in `children`. */
  names: InvoiceFieldName[];
  weights?: number[];
  children: ReactNode;
}

/** A row of the form, with the page excerpt of a field to check and a reset link for an edited one. */
export function InvoiceFieldRow({
  invoice,
  names,
  weights,
  children,
}: InvoiceFieldRowProps) {
  const { t } = useTranslation();
  const fieldViews = useContext(FieldViewsContext);
  const origin = useContext(OriginsContext).find(({ field }) =>
    names.includes(field),
  );
  const { control, setValue } = useFormContext<InvoiceFormValues>();
  const values = useWatch({ control, name: names });
  const extractedValues = toFormValues(invoice?.extractedValues ?? {});
  const resettableNames = names.filter(
    (name, index) =>
      extractedValues[name] !== '' && extractedValues[name] !== values[index],
  );

  return (
    <View ref={view => names.forEach(name => fieldViews.set(name, view))}>
      <FieldRow weights={weights}>{children}</FieldRow>
      {invoice?.document && origin && (
        <PageExcerpt document={invoice.document} origin={origin} />
      )}
      {invoice && resettableNames.length > 0 && (
        <View style={styles.links}>
          {resettableNames.map(name => (
            <TextLink
              key={name}
              icon="arrow-undo-outline"
              label={t('invoices.form.reset', {
                value: formatFieldValue(name, invoice.extractedValues[name], t),
              })}
              accessibilityHint={t(`invoices.fields.${name}`)}
              onPress={() =>
                setValue(name, extractedValues[name], { shouldDirty: true })
              }
              style={styles.link}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginBottom: -spacing.sm,
  },
  link: { flexShrink: 1, marginVertical: 0, paddingVertical: spacing.sm },
});
