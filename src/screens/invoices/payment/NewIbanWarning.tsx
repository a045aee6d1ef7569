import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Invoice, InvoiceWarning } from '../../../api/invoices';
import { AppText } from '../../../components/ui/AppText';
import { Divider } from '../../../components/ui/Divider';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { formatDate } from '../../../utils/dates';
import { formatIban } from '../../../utils/iban';

interface NewIbanWarningProps {
  invoice: Invoice;
  warning: InvoiceWarning;
}

export function NewIbanWarning({
  invoice,
  warning: { earlierInvoice },
}: NewIbanWarningProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <InlineAlert
      tone="warning"
      icon="shield-half"
      title={t('invoices.newIban.title')}
      message={t('invoices.newIban.body')}
    >
      <View style={styles.comparison}>
        <View accessible>
          <AppText variant="caption" color="tertiary">
            {t('invoices.newIban.lastPaid', {
              date: formatDate(earlierInvoice.statusDate),
            })}
          </AppText>
          <AppText variant="label" weight="medium">
            {formatIban(earlierInvoice.iban)}
          </AppText>
        </View>
        <Divider />
        <View accessible>
          <AppText variant="caption" weight="semibold" color="warning">
            {t('invoices.newIban.current')}
          </AppText>
          <AppText variant="label" weight="semibold" style={styles.highlight}>
            {formatIban(invoice.iban ?? '')}
          </AppText>
        </View>
      </View>
    </InlineAlert>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  comparison: { gap: spacing.sm, padding: spacing.row },
  highlight: { alignSelf: 'flex-start', backgroundColor: colors.highlight },
}));
