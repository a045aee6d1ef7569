import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Invoice } from '../../../api/invoices';
import { FieldRow } from '../../../components/ui/FieldRow';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { spacing } from '../../../theme/tokens';
import { InvoiceTextField } from './InvoiceTextField';

interface CreditorAddressFieldsProps {
  invoice: Invoice;
}

export function CreditorAddressFields({ invoice }: CreditorAddressFieldsProps) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader
        title={t('invoices.properties.address')}
        style={styles.header}
      />
      <FieldRow weights={[3, 1]}>
        <InvoiceTextField
          invoice={invoice}
          name="creditorStreet"
          nextName="creditorBuildingNumber"
        />
        <InvoiceTextField
          invoice={invoice}
          name="creditorBuildingNumber"
          nextName="creditorPostalCode"
        />
      </FieldRow>
      <FieldRow weights={[1, 2]}>
        <InvoiceTextField
          invoice={invoice}
          name="creditorPostalCode"
          nextName="creditorTown"
          autoCapitalize="characters"
        />
        <InvoiceTextField
          invoice={invoice}
          name="creditorTown"
          nextName="creditorCountry"
          autoCapitalize="words"
        />
      </FieldRow>
      <InvoiceTextField
        invoice={invoice}
        name="creditorCountry"
        hint={t('invoices.form.countryHint')}
        autoCapitalize="characters"
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 0, paddingTop: spacing.sm },
});
