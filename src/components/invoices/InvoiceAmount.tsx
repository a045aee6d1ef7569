import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Invoice } from '../../api/invoices';
import { typography } from '../../theme/tokens';
import { formatAmount } from '../../utils/money';
import { AppText } from '../ui/AppText';

const CURRENCY_VARIANTS = {
  body: 'caption',
  title: 'body',
  display: 'heading',
} as const;

interface InvoiceAmountProps {
  invoice: Pick<Invoice, 'amount' | 'currency'>;
  variant: keyof typeof CURRENCY_VARIANTS;
}

/** The amount after a smaller currency code. */
export function InvoiceAmount({ invoice, variant }: InvoiceAmountProps) {
  const { t } = useTranslation();
  const isCompact = variant === 'body';

  if (invoice.amount === null) {
    return (
      <AppText
        variant={isCompact ? 'label' : 'heading'}
        color="tertiary"
        style={styles.amount}
      >
        {t('invoices.noAmount')}
      </AppText>
    );
  }
  return (
    <AppText
      variant={variant}
      weight={isCompact ? 'semibold' : 'bold'}
      style={styles.amount}
    >
      {invoice.currency && (
        <AppText
          variant={CURRENCY_VARIANTS[variant]}
          weight={isCompact ? 'medium' : 'semibold'}
          color="tertiary"
          style={{ lineHeight: typography[variant].lineHeight }}
        >
          {`${invoice.currency} `}
        </AppText>
      )}
      {formatAmount(invoice.amount)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0 },
});
