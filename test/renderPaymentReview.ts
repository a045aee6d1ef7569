import { screen, waitFor } from '@testing-library/react-native';

import type { BankAccount } from '../src/api/bankAccounts';
import type { PaymentReview } from '../src/api/invoiceSelection';
import type { BatchPayment } from '../src/api/paymentBatches';
import {
  buildPaymentReview,
  ELECTRICITY,
  PHONE,
} from './factories/paymentReviews';
import { buildBankAccount, buildPayment } from './factories/payments';
import { createMockServer, type RecordedRequest } from './mockServer';
import type { AppOptions } from './prepareApp';
import { renderApp } from './renderApp';

interface PaymentReviewOptions extends AppOptions {
  review?: PaymentReview;
  bankAccounts?: BankAccount[];
}

function readPayments({ body }: RecordedRequest): BatchPayment[] {
  return (body as { payments: BatchPayment[] }).payments;
}

/** Opens the review in the whole app, with a server that schedules every payment. */
export async function renderPaymentReview({
  review = buildPaymentReview([ELECTRICITY, PHONE]),
  bankAccounts = [buildBankAccount()],
  ...options
}: PaymentReviewOptions = {}) {
  const server = createMockServer();

  function buildResult(invoiceId: string) {
    const item = review.payable.find(({ invoice }) => invoice.id === invoiceId);
    const payment = buildPayment({
      id: `payment-of-${invoiceId}`,
      invoiceId,
      creditorName: item?.invoice.creditorName ?? '',
      amount: item?.invoice.amount ?? '',
    });
    return { invoiceId, payment, refusal: null };
  }

  function schedulePayments(request: RecordedRequest) {
    return {
      results: readPayments(request).map(({ invoiceId }) =>
        buildResult(invoiceId),
      ),
    };
  }

  server.respond('get', '/bank-accounts', { items: bankAccounts });
  server.respond('post', '/payments/review', review);
  server.respond('post', '/payments', schedulePayments);
  server.respond('post', '/payments/lookup', {
    payments: [],
    documentsToArchive: [],
  });
  const context = await renderApp({
    ...options,
    server,
    route: ['PaymentReview', { invoiceIds: [ELECTRICITY.id] }],
  });
  await screen.findByText('Review payments');
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  return {
    ...context,
    buildResult,
    schedulePayments,
    /** Returns the payments of each request. */
    getSentPayments: () =>
      server.getRequests('post', '/payments').map(readPayments),
  };
}
