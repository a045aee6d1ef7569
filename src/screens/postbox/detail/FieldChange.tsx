import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../api/types';
import { formatFieldValue } from '../../../components/invoices/formatFieldValue';
import { AppText } from '../../../components/ui/AppText';
import { spacing } from '../../../theme/tokens';

interface FieldChangeProps {
  change: Schemas['InvoiceFieldChange'];
}

/** Both values of a changed invoice field. Long values, such as IBANs, get a line each. */
export function FieldChange({ change }: FieldChangeProps) {
  const { t } = useTranslation();
  const { field, previousValue, newValue } = change;

  return (
    <View style={styles.change}>
      <AppText variant="caption" color="tertiary">
        {t(`invoices.fields.${field}`)}
      </AppText>
      <View style={styles.values}>
        <AppText variant="label" color="tertiary" style={styles.previousValue}>
          {formatFieldValue(field, previousValue, t)}
        </AppText>
        <AppText variant="label" style={styles.newValue}>
          {`→ ${formatFieldValue(field, newValue, t)}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { paddingVertical: spacing.xs },
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  previousValue: { flexShrink: 1, textDecorationLine: 'line-through' },
  newValue: { flexShrink: 1 },
});
