import { screen, waitFor } from '@testing-library/react-native';

import { buildDocument } from '../../../../test/factories/documents';
import { fillFields, pressButton } from '../../../../test/formActions';
import { renderComponent } from '../../../../test/renderComponent';
import { ReceiptAmountRow } from './ReceiptAmountRow';

const AMOUNT_PATH = '/documents/{document_id}/receipt-amount';

async function saveAmount(typedAmount: string) {
  const context = await renderComponent(
    <ReceiptAmountRow
      document={buildDocument({
        receiptAmount: { amount: '9.00', currency: 'EUR' },
      })}
      isEditable
    />,
  );
  context.server.respond('put', AMOUNT_PATH);
  await pressButton(/^Amount, EUR/);
  await fillFields({ Amount: typedAmount });
  await pressButton('Save');
  return context;
}

it.each([
  ['12,5 €', '12.50'],
  ['', null],
])('sends “%s” as %s', async (typedAmount, amount) => {
  const { server } = await saveAmount(typedAmount);

  await waitFor(() =>
    expect(screen.queryByText('Amount of the receipt')).toBeNull(),
  );
  expect(server.getRequests('put', AMOUNT_PATH)[0].body).toEqual({
    amount,
    currency: 'EUR',
  });
});

it('refuses text that is no amount', async () => {
  await saveAmount('twelve');

  expect(await screen.findByText(/Enter an amount/)).toBeOnTheScreen();
});
