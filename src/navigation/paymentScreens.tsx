import { AddBankScreen } from '../screens/banking/AddBankScreen';
import { BankAccountsScreen } from '../screens/banking/BankAccountsScreen';
import { BankConsentScreen } from '../screens/banking/BankConsentScreen';
import { TransactionAccountScreen } from '../screens/banking/TransactionAccountScreen';
import { InvoiceDetailScreen } from '../screens/invoices/InvoiceDetailScreen';
import { PaymentReviewScreen } from '../screens/invoices/PaymentReviewScreen';
import { Stack } from './stack';

export type PaymentParamList = {
  InvoiceDetail: { invoiceId: string };
  PaymentReview: { invoiceIds: readonly string[] };
  BankAccounts: undefined;
  AddBank: undefined;
  /** The query parameters of the bank's OAuth 2.0 redirect. */
  BankConsent: { state: string; code?: string; error?: string };
  TransactionAccount: undefined;
};

export const paymentScreens = (
  <Stack.Group>
    <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
    <Stack.Screen name="PaymentReview" component={PaymentReviewScreen} />
    <Stack.Screen name="BankAccounts" component={BankAccountsScreen} />
    <Stack.Screen name="AddBank" component={AddBankScreen} />
    <Stack.Screen name="BankConsent" component={BankConsentScreen} />
    <Stack.Screen
      name="TransactionAccount"
      component={TransactionAccountScreen}
    />
  </Stack.Group>
);
