import type { TemplateSource, TemplateValues } from '../api/newPayments';
import type { SearchCriteria } from '../api/search';
import { AddBankScreen } from '../screens/banking/AddBankScreen';
import { BankAccountsScreen } from '../screens/banking/BankAccountsScreen';
import { BankConsentScreen } from '../screens/banking/BankConsentScreen';
import { TransactionAccountScreen } from '../screens/banking/TransactionAccountScreen';
import { InvoiceDetailScreen } from '../screens/invoices/InvoiceDetailScreen';
import { NewPaymentFormScreen } from '../screens/invoices/newPayment/NewPaymentFormScreen';
import { NewPaymentScreen } from '../screens/invoices/newPayment/NewPaymentScreen';
import { PaymentReviewScreen } from '../screens/invoices/PaymentReviewScreen';
import { RepeatsScreen } from '../screens/invoices/repeats/RepeatsScreen';
import { DocumentlessInvoicesScreen } from '../screens/invoices/totals/DocumentlessInvoicesScreen';
import { Stack } from './stack';

export type PaymentParamList = {
  InvoiceDetail: { invoiceId: string };
  PaymentReview: { invoiceIds: readonly string[] };
  NewPayment: undefined;
  NewPaymentForm: TemplateSource & { typedValues?: TemplateValues };
  Repeats: undefined;
  DocumentlessInvoices: { criteria: SearchCriteria };
  BankAccounts: undefined;
  AddBank: undefined;
  /** The query parameters of the bank's OAuth 2.0 redirect. */
  BankConsent: { state: string; code?: string; error?: string; iss?: string };
  TransactionAccount: undefined;
};

export const paymentScreens = (
  <Stack.Group>
    <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
    <Stack.Screen name="PaymentReview" component={PaymentReviewScreen} />
    <Stack.Screen name="NewPayment" component={NewPaymentScreen} />
    <Stack.Screen name="NewPaymentForm" component={NewPaymentFormScreen} />
    <Stack.Screen name="Repeats" component={RepeatsScreen} />
    <Stack.Screen
      name="DocumentlessInvoices"
      component={DocumentlessInvoicesScreen}
    />
    <Stack.Screen name="BankAccounts" component={BankAccountsScreen} />
    <Stack.Screen name="AddBank" component={AddBankScreen} />
    <Stack.Screen name="BankConsent" component={BankConsentScreen} />
    <Stack.Screen
      name="TransactionAccount"
      component={TransactionAccountScreen}
    />
  </Stack.Group>
);
