import { screen, waitFor } from '@testing-library/react-native';

import {
  DEBTOR_IBAN,
  PAYMENT_FILE,
} from '../../../../test/factories/paymentFiles';
import {
  buildPaymentReview,
  ELECTRICITY,
  HOTEL,
  PHONE,
} from '../../../../test/factories/paymentReviews';
import {
  buildInvoiceDetail,
  buildInvoiceWarning,
} from '../../../../test/factories/payments';
import { pressButton } from '../../../../test/formActions';
import { renderInvoiceDetail } from '../../../../test/renderInvoiceDetail';
import { renderPaymentReview } from '../../../../test/renderPaymentReview';

describe('an exported invoice', () => {
  const ownWarning = buildInvoiceWarning('possible_duplicate', {
    earlierInvoice: null,
    earlierPayment: null,
  });
  const detail = buildInvoiceDetail(
    { exportDate: '2027-01-09' },
    { warnings: [ownWarning], paymentFile: PAYMENT_FILE },
  );

  it('shows the date of the export', async () => {
    await renderInvoiceDetail({ detail });

    expect(
      screen.getByText('Exported for e-banking on 09.01.2027'),
    ).toBeOnTheScreen();
  });

  it('offers Mark as paid in place of Archive without paying', async () => {
    await renderInvoiceDetail({ detail });

    expect(screen.getByText('Mark as paid')).toBeOnTheScreen();
    expect(screen.queryByText('Archive without paying')).toBeNull();
  });

  it('shares its stored file again', async () => {
    const { services } = await renderInvoiceDetail({ detail });

    await pressButton(/^Share the same file again/);

    await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
    expect(services.files.downloadFile.mock.lastCall?.[0].url).toMatch(
      /\/payment-files\/file-1$/,
    );
  });
});

it('exports the payable invoices of a review without a linked bank', async () => {
  const review = buildPaymentReview([ELECTRICITY, HOTEL], {
    excluded: [{ invoice: PHONE, reason: 'new_iban' }],
  });
  const { server } = await renderPaymentReview({ review, bankAccounts: [] });
  server.respond('get', '/payment-files/defaults', { debtorIban: DEBTOR_IBAN });
  server.respond('post', '/payment-files', {
    ...PAYMENT_FILE,
    invoiceCount: 2,
  });

  await pressButton(/^Pay in your own e-banking/);
  await pressButton(/^Export payment file/);
  await pressButton('Export and share');

  await screen.findByText('The file with 2 payments is ready');
  expect(server.getRequests('post', '/payment-files')[0].body).toMatchObject({
    invoiceIds: [ELECTRICITY.id, HOTEL.id],
  });
});

it('shows the number of excluded invoices of the review', async () => {
  const review = buildPaymentReview([ELECTRICITY], {
    excluded: [{ invoice: PHONE, reason: 'new_iban' }],
  });
  const { server } = await renderPaymentReview({ review });
  server.respond('get', '/payment-files/defaults', { debtorIban: null });

  await pressButton(/^Pay in your own e-banking/);

  expect(
    await screen.findByText('1 invoice is left out until you check it'),
  ).toBeOnTheScreen();
});
