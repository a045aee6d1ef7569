import type { BankAccount } from '../../src/api/bankAccounts';
import type {
  Invoice,
  InvoiceDetail,
  InvoiceSummary,
  InvoiceWarning,
} from '../../src/api/invoices';
import type { Payment } from '../../src/api/payments';
import type {
  Movement,
  TopUpInstructions,
} from '../../src/api/transactionAccount';
import type { Schemas } from '../../src/api/types';
import { USER_ID } from './accounts';

export const TOP_UP_INSTRUCTIONS: TopUpInstructions = {
  recipient: {
    name: 'Couvert AG',
    street: 'Postweg',
    buildingNumber: '1',
    postalCode: '8049',
    town: 'Zürich',
  },
  iban: 'CH1130997000100200884',
  reference: '900000000000000042718003516',
  qrCodeSvg: '<svg viewBox="0 0 1 1"><rect width="1" height="1"/></svg>',
};

const PAYMENT_DETAILS = {
  creditorName: 'Aarlicht Energie AG',
  creditorStreet: 'Werkstrasse',
  creditorBuildingNumber: '4',
  creditorPostalCode: '5000',
  creditorTown: 'Aarau',
  creditorCountry: 'CH',
  iban: 'CH4431999123000889012',
  reference: '210000000003139471430009017',
  message: null,
  amount: '80.00',
  currency: 'CHF',
} as const;

/** An open invoice over CHF 80, read from a valid QR code. */
export function buildInvoice(overrides: Partial<Invoice> = {}): Invoice {
  return {
    id: 'invoice-1',
    version: 1,
    status: 'open',
    statusDate: null,
    exportDate: null,
    documentId: 'document-1',
    document: {
      id: 'document-1',
      title: 'Electricity',
      hasThumbnail: false,
      renditionVersion: 0,
    },
    isManual: false,
    repeatInterval: null,
    slipNumber: 1,
    slipCount: 1,
    unpaidCopyId: null,
    ...PAYMENT_DETAILS,
    dueDate: '2099-01-15',
    extractedValues: {},
    defaultExecutionDate: '2099-01-15',
    extractionConfidence: 1,
    needsCheck: false,
    fieldsToCheck: [],
    isOverdue: false,
    isMarkedPaid: false,
    isInTrash: false,
    canEdit: true,
    checkedBy: null,
    checkedVersion: null,
    checkedAt: null,
    assignee: null,
    latestComment: null,
    commentCount: 0,
    ...overrides,
  };
}

export function buildInvoiceDetail(
  invoice: Partial<Invoice> = {},
  overrides: Partial<InvoiceDetail> = {},
): InvoiceDetail {
  return {
    invoice: buildInvoice(invoice),
    bill: {
      invoiceNumber: null,
      invoiceDate: null,
      vatNumber: null,
      vatLines: null,
      debtorName: null,
      debtorAddress: null,
    },
    originsToCheck: [],
    siblingInvoices: [],
    fieldErrors: {},
    warnings: [],
    payment: null,
    cancelledPayment: null,
    latestExecutionDate: '2099-12-31',
    transactionAccountError: null,
    qrBillError: null,
    paymentFile: null,
    canPay: true,
    canCancel: false,
    canSettle: false,
    canCheck: false,
    canArchiveDocument: false,
    canMarkPaid: invoice.canEdit ?? true,
    canMarkUnpaid: invoice.isMarkedPaid ?? false,
    canDismiss: invoice.canEdit ?? true,
    canPayAgain: false,
    canRepeat: false,
    repeat: null,
    ...overrides,
  };
}

export function buildScheduledDetail(
  overrides: Partial<InvoiceDetail> = {},
): InvoiceDetail {
  return buildInvoiceDetail(
    {
      version: 2,
      status: 'scheduled',
      statusDate: '2099-01-15',
      canEdit: false,
    },
    { payment: buildPayment(), canPay: false, canCancel: true, ...overrides },
  );
}

export function buildInvoiceSummary(
  overrides: Partial<InvoiceSummary> = {},
): InvoiceSummary {
  return {
    openCount: 0,
    failedCount: 0,
    overdueCount: 0,
    uncountedSlipCount: 0,
    openChf: '0.00',
    overdueChf: '0.00',
    openEur: '0.00',
    overdueEur: '0.00',
    periodTotals: [],
    ...overrides,
  };
}

export function buildInvoiceWarning(
  kind: InvoiceWarning['kind'],
  overrides: Partial<InvoiceWarning> = {},
): InvoiceWarning {
  const earlierPaymentCause = {
    earlierInvoice: buildEarlierInvoice(),
    earlierPayment: buildPayment({ id: 'payment-0', status: 'executed' }),
  };
  const causes = {
    possible_duplicate: earlierPaymentCause,
    new_iban: earlierPaymentCause,
    first_payment: { mail: buildWarningMail() },
    changed_details: { changes: [buildWarningChange()] },
  };
  return {
    kind,
    earlierInvoice: null,
    earlierPayment: null,
    mail: null,
    changes: [],
    isCauseHidden: false,
    ...causes[kind],
    ...overrides,
  };
}

export function buildEarlierInvoice(
  overrides: Partial<Schemas['EarlierInvoice']> = {},
): Schemas['EarlierInvoice'] {
  return {
    id: 'invoice-0',
    status: 'paid',
    statusDate: '2026-12-18',
    isDismissed: false,
    repeatInterval: null,
    creditorName: 'Aarlicht Energie AG',
    iban: 'CH9300762011623852957',
    reference: '210000000003139471430009017',
    amount: '80.00',
    currency: 'CHF',
    ...overrides,
  };
}

export function buildWarningMail(
  overrides: Partial<Schemas['WarningMail']> = {},
): Schemas['WarningMail'] {
  return {
    fromAddress: 'bills@quickmail.example',
    isFromVerified: false,
    receivedAt: '2027-01-08T09:00:00Z',
    ...overrides,
  };
}

export function buildWarningChange(
  overrides: Partial<Schemas['WarningChange']> = {},
): Schemas['WarningChange'] {
  return {
    field: 'amount',
    previousValue: '60.00',
    newValue: '80.00',
    authorName: 'Nadia Caflisch',
    changedAt: '2027-01-08T15:20:00Z',
    ...overrides,
  };
}

export function buildBankAccount(
  overrides: Partial<BankAccount> = {},
): BankAccount {
  return {
    id: 'bank-account-1',
    bankId: 'aarhorn',
    bankName: 'Bank Aarhorn',
    ibanMasked: 'CH•• •••• 4821',
    consentExpiresAt: '2027-04-04T10:00:00Z',
    status: 'active',
    ...overrides,
  };
}

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: 'payment-1',
    invoiceId: 'invoice-1',
    status: 'pending',
    sourceType: 'bank',
    bankAccount: buildBankAccount(),
    ...PAYMENT_DETAILS,
    executionDate: '2099-01-15',
    notice: null,
    isOverdue: false,
    isSettledManually: false,
    bankMessage: null,
    confirmedBy: { id: USER_ID, name: 'Lena Brändli' },
    createdAt: '2027-01-09T08:41:00Z',
    acceptedAt: null,
    sentAt: null,
    settledAt: null,
    ...overrides,
  };
}

export function buildMovement(overrides: Partial<Movement> = {}): Movement {
  return {
    id: 'movement-1',
    kind: 'topup',
    amount: '300.00',
    date: '2026-12-02',
    reference: null,
    creditorName: null,
    invoiceId: null,
    ...overrides,
  };
}
