import { screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../../test/createTestServices';
import { buildInvoiceDetail } from '../../../../test/factories/payments';
import { renderInvoiceDetail } from '../../../../test/renderInvoiceDetail';
import type { FieldOrigin } from '../../../api/invoices';

const AMOUNT_ORIGIN: FieldOrigin = {
  field: 'amount',
  pageNumber: 2,
  box: { left: 0.5, top: 0.25, right: 0.75, bottom: 0.3 },
};
const EXCERPT = { name: 'Amount: show page 2 of the original' };

function buildUncertainDetail(originsToCheck: FieldOrigin[]) {
  return buildInvoiceDetail(
    { needsCheck: true, fieldsToCheck: ['iban', 'amount', 'currency'] },
    { originsToCheck },
  );
}

it('shows the strip that the server renders for the box of a field to check', async () => {
  const { services } = await renderInvoiceDetail({
    detail: buildUncertainDetail([AMOUNT_ORIGIN]),
  });

  await screen.findByTestId('page-excerpt');

  expect(services.files.downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({
      url: expect.stringContaining(
        '/excerpt?pageNumber=2&left=0.5&top=0.25&right=0.75&bottom=0.3',
      ),
    }),
  );
});

it('opens the page of the excerpt', async () => {
  const { user } = await renderInvoiceDetail({
    detail: buildUncertainDetail([AMOUNT_ORIGIN]),
  });

  await user.press(screen.getByRole('button', EXCERPT));

  expect(await screen.findByTestId('pdf-view')).toHaveProp(
    'initialPageNumber',
    2,
  );
});

it('shows one excerpt for the fields of one row', async () => {
  await renderInvoiceDetail({
    detail: buildUncertainDetail([
      AMOUNT_ORIGIN,
      { ...AMOUNT_ORIGIN, field: 'currency' },
    ]),
  });

  expect(await screen.findAllByTestId('page-excerpt')).toHaveLength(1);
});

it('shows no excerpt for an invoice without origins', async () => {
  await renderInvoiceDetail({ detail: buildUncertainDetail([]) });

  expect(screen.queryByRole('button', { name: /show page/ })).toBeNull();
});

it('removes an excerpt that cannot be loaded', async () => {
  const services = createTestServices();
  services.files.downloadFile.mockRejectedValue(new Error('Network error'));

  await renderInvoiceDetail({
    detail: buildUncertainDetail([AMOUNT_ORIGIN]),
    services,
  });

  await waitFor(() => expect(screen.queryByRole('button', EXCERPT)).toBeNull());
});
