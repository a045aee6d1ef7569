import { screen } from '@testing-library/react-native';

import { buildInvoiceDetail } from '../../../../test/factories/payments';
import { fillFields, pressButton } from '../../../../test/formActions';
import { renderComponent } from '../../../../test/renderComponent';
import { BillDetails } from './BillDetails';

const VAT_PATH = '/invoices/{invoice_id}/vat';

async function openVatSheet() {
  const context = await renderComponent(
    <BillDetails detail={buildInvoiceDetail()} />,
  );
  context.server.respond('put', VAT_PATH);
  await pressButton('VAT, Add VAT');
  return context;
}

it('sends a rate and an amount as if typed cleanly', async () => {
  const { server } = await openVatSheet();

  await fillFields({ 'Rate (%)': '8,1 %', 'VAT (CHF)': "1'200.–" });
  await pressButton('Save');

  await screen.findByText('VAT saved');
  expect(server.getRequests('put', VAT_PATH)[0].body).toEqual({
    vatNumber: null,
    vatLines: [{ rate: '8.10', amount: '1200.00' }],
  });
});

it('omits an empty line', async () => {
  const { server } = await openVatSheet();

  await pressButton('Save');

  await screen.findByText('VAT saved');
  expect(server.getRequests('put', VAT_PATH)[0].body).toEqual({
    vatNumber: null,
    vatLines: [],
  });
});

it('asks for the rate of an amount', async () => {
  await openVatSheet();

  await fillFields({ 'VAT (CHF)': '6' });
  await pressButton('Save');

  expect(
    await screen.findByText('Enter a rate such as 8.1.'),
  ).toBeOnTheScreen();
});
