import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Invoice } from '../../../api/invoices';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { spacing } from '../../../theme/tokens';
import { InvoiceFieldRow } from './InvoiceFieldRow';
import { InvoiceTextField } from './InvoiceTextField';

interface CreditorAddressFieldsProps {
  invoice?: Invoice;
}

export function CreditorAddressFields({ invoice }: CreditorAddressFieldsProps) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader
        title={t('invoices.properties.address')}
        style={styles.header}
      />
      <InvoiceFieldRow
        invoice={invoice}
        names={['creditorStreet', 'creditorBuildingNumber']}
        weights={[3, 1]}
      >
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
      </InvoiceFieldRow>
      <InvoiceFieldRow
        invoice={invoice}
        names={['creditorPostalCode', 'creditorTown']}
        weights={[1, 2]}
      >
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
      </InvoiceFieldRow>
      <InvoiceFieldRow invoice={invoice} names={['creditorCountry']}>
        <InvoiceTextField
          invoice={invoice}
          name="creditorCountry"
          hint={t('invoices.form.countryHint')}
          autoCapitalize="characters"
        />
      </InvoiceFieldRow>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 0, paddingTop: spacing.sm },
});
