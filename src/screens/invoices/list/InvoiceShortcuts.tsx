import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCanPayInvoices } from '../../../components/invoices/useCanPayInvoices';
import { TextLink } from '../../../components/ui/TextLink';
import { spacing } from '../../../theme/tokens';

export function InvoiceShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canPay = useCanPayInvoices();

  return (
    <View style={styles.links}>
      {canPay && (
        <TextLink
          icon="add"
          label={t('newPayment.title')}
          onPress={() => navigation.navigate('NewPayment')}
          style={styles.link}
        />
      )}
      <TextLink
        icon="repeat"
        label={t('repeats.list.title')}
        onPress={() => navigation.navigate('Repeats')}
        style={styles.link}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  // The links can wrap, so their touch targets must not overlap.
  link: { marginVertical: 0 },
});
