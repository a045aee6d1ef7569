import type { PaymentFile } from '../../src/api/paymentFiles';

export const DEBTOR_IBAN = 'CH5604835012345678009';

export const PAYMENT_FILE: PaymentFile = {
  id: 'file-1',
  format: 'pain001',
  fileName: 'Couvert.xml',
  mimeType: 'application/xml',
  invoiceCount: 1,
};

export const QR_BILL_FILE: PaymentFile = {
  ...PAYMENT_FILE,
  format: 'qr_bill',
  fileName: 'Couvert.pdf',
  mimeType: 'application/pdf',
};
