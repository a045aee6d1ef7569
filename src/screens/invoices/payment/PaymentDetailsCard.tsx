import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Invoice } from '../../../api/invoices';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { TextLink } from '../../../components/ui/TextLink';
import { radii, spacing } from '../../../theme/tokens';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { formatIban, formatReference } from '../../../utils/iban';

interface PaymentDetailsCardProps {
  invoice: Invoice;
  /** Undefined if the details are read-only. */
  onEdit: (() => void) | undefined;
}

export function PaymentDetailsCard({
  invoice,
  onEdit,
}: PaymentDetailsCardProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();

  return (
    <Card style={styles.card}>
      <View style={styles.details}>
        <AppText
          variant="label"
          weight="medium"
          selectable
          style={isNarrow && styles.besideEditIcon}
        >
          {invoice.iban
            ? formatIban(invoice.iban)
            : t('invoices.properties.noIban')}
        </AppText>
        <AppText variant="caption" color="tertiary" selectable>
          {invoice.reference
            ? t('invoices.properties.shortReference', {
                reference: formatReference(invoice.reference),
              })
            : t('invoices.properties.noReference')}
        </AppText>
      </View>
      {onEdit &&
        (isNarrow ? (
          <IconButton
            icon="create-outline"
            iconSize={20}
            color="accent"
            label={t('common.edit')}
            onPress={onEdit}
            style={styles.editIcon}
          />
        ) : (
          <TextLink label={t('common.edit')} onPress={onEdit} />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    paddingVertical: 10,
    borderRadius: radii.md,
  },
  details: { flex: 1, gap: spacing.xxs },
  // The icon shares the line of the IBAN, so that a QR reference has the full width.
  editIcon: { position: 'absolute', top: -spacing.xs, right: 0 },
  besideEditIcon: { marginRight: spacing.lg },
});
