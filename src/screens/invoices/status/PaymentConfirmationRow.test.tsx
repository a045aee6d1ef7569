import { screen, waitFor } from '@testing-library/react-native';

import {
  buildInvoiceDetail,
  buildPayment,
} from '../../../../test/factories/payments';
import { pressButton } from '../../../../test/formActions';
import { renderInvoiceDetail } from '../../../../test/renderInvoiceDetail';

it('shares the confirmation of an executed payment', async () => {
  const { services } = await renderInvoiceDetail({
    detail: buildInvoiceDetail(
      { status: 'paid', statusDate: '2027-01-04' },
      { payment: buildPayment({ status: 'executed' }) },
    ),
  });

  await pressButton(/^Payment confirmation/);

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.stringContaining('2027-01-04 Payment confirmation.pdf'),
      'application/pdf',
    ),
  );
});

it('offers no confirmation for an invoice that was marked as paid', async () => {
  await renderInvoiceDetail({
    detail: buildInvoiceDetail({ status: 'paid', isMarkedPaid: true }),
  });

  expect(screen.queryByText('Payment confirmation')).toBeNull();
});
