import { StackActions, useNavigation } from '@react-navigation/native';

/** Pushes a new detail screen. `navigate` would replace the invoice of an open one. */
export function useOpenInvoice(): (invoiceId: string) => void {
  const navigation = useNavigation();
  return invoiceId =>
    navigation.dispatch(StackActions.push('InvoiceDetail', { invoiceId }));
}
