import { screen } from '@testing-library/react-native';

import { buildInvoiceDetail } from '../../../../test/factories/payments';
import { renderInvoiceDetail } from '../../../../test/renderInvoiceDetail';

const BILL = {
  invoiceNumber: '2027-114',
  invoiceDate: '2027-01-04',
  vatNumber: 'CHE-106.017.086',
  vatLines: [
    { rate: '8.1', amount: '5.99' },
    { rate: '2.6', amount: null },
  ],
  debtorName: 'Anna Keller',
  debtorAddress: null,
};

it.each(['open', 'paid'] as const)(
  'shows the number, date, debtor and VAT of an invoice that is %s',
  async status => {
    await renderInvoiceDetail({
      detail: buildInvoiceDetail({ status }, { bill: BILL }),
    });

    expect(screen.getByText('2027-114')).toBeOnTheScreen();
    expect(screen.getByText('04.01.2027')).toBeOnTheScreen();
    expect(screen.getByText('Anna Keller')).toBeOnTheScreen();
    expect(screen.getByText('CHE-106.017.086')).toBeOnTheScreen();
    expect(screen.getByText('CHF 5.99')).toBeOnTheScreen();
    expect(screen.getByText('2.6%')).toBeOnTheScreen();
  },
);

it('omits the values that the bill does not state', async () => {
  await renderInvoiceDetail();

  expect(screen.queryByText('Invoice number')).toBeNull();
});
