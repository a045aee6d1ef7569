import { screen } from '@testing-library/react-native';

import { buildInvoiceDetail } from '../../../../test/factories/payments';
import { buildRepeat } from '../../../../test/factories/repeats';
import { fillFields, pressButton } from '../../../../test/formActions';
import { createMockServer } from '../../../../test/mockServer';
import type { AppOptions } from '../../../../test/prepareApp';
import { renderApp } from '../../../../test/renderApp';
import { renderInvoiceDetail } from '../../../../test/renderInvoiceDetail';

const REPEAT_ROW_NAME =
  'Immobiliare Ceresiana SA, CHF 1’670.00, Monthly, Next due 01.02.2099';

async function openRepeatSheet() {
  const context = await renderInvoiceDetail({
    detail: buildInvoiceDetail({ dueDate: '2099-01-31' }, { canRepeat: true }),
  });
  context.server.respond('put', '/invoices/{invoice_id}/repeat', buildRepeat());
  await pressButton(/^Repeat/);
  return context;
}

function renderRepeats(items = [buildRepeat()], options: AppOptions = {}) {
  const server = createMockServer();
  server.respond('get', '/repeats', { items });
  server.respond('patch', '/repeats/{repeat_id}', buildRepeat());
  server.respond('delete', '/repeats/{repeat_id}');
  return renderApp({ ...options, server, route: ['Repeats'] });
}

describe('the Repeat sheet', () => {
  it('previews the later due dates', async () => {
    await openRepeatSheet();

    expect(
      await screen.findByText('Then 31.03.2099, 30.04.2099 and so on'),
    ).toBeOnTheScreen();
  });

  it('starts the chosen interval one period after the due date', async () => {
    const { server, user } = await openRepeatSheet();

    await user.press(await screen.findByRole('tab', { name: 'Quarterly' }));
    await pressButton('Repeat quarterly');

    await screen.findByText('Repeat set up');
    expect(
      server.getRequests('put', '/invoices/{invoice_id}/repeat')[0].body,
    ).toEqual({
      interval: 'quarterly',
      nextDueDate: '2099-04-30',
      endDate: null,
    });
  });

  it('keeps a typed date when the interval changes', async () => {
    const { user } = await openRepeatSheet();
    await fillFields({ 'Next due date': '15.02.2099' });

    await user.press(screen.getByRole('tab', { name: 'Yearly' }));

    expect(screen.getByLabelText('Next due date')).toHaveDisplayValue(
      '15.02.2099',
    );
  });

  it('shows a refused end date on its field', async () => {
    const { server } = await openRepeatSheet();
    server.fail('put', '/invoices/{invoice_id}/repeat', 422, 'invalid_input', {
      endDate: 'end_before_next_due_date',
    });

    await pressButton('Repeat monthly');

    expect(
      await screen.findByText('The end is before the next due date'),
    ).toBeOnTheScreen();
  });
});

describe('the list of repeats', () => {
  it('sends only the changed amount', async () => {
    const { server } = await renderRepeats();
    await pressButton(REPEAT_ROW_NAME);

    await fillFields({ 'Amount in CHF': '1720' });
    await pressButton('Save');

    await screen.findByText('Repeat saved');
    expect(server.getRequests('patch', '/repeats/{repeat_id}')[0].body).toEqual(
      {
        amount: '1720.00',
      },
    );
  });

  it('sends a changed IBAN without the unchanged reference', async () => {
    const { server } = await renderRepeats([
      buildRepeat({ reference: 'RF18539007547034' }),
    ]);
    await pressButton(REPEAT_ROW_NAME);

    await fillFields({ 'IBAN / QR-IBAN': 'ch56 0483 5012 3456 7800 9' });
    await pressButton('Save');

    await screen.findByText('Repeat saved');
    expect(server.getRequests('patch', '/repeats/{repeat_id}')[0].body).toEqual(
      { iban: 'CH5604835012345678009' },
    );
  });

  it('ends a repeat after a confirmation', async () => {
    const { server } = await renderRepeats();
    await pressButton(REPEAT_ROW_NAME);
    await pressButton('End repeat');
    server.respond('get', '/repeats', { items: [] });

    await pressButton('Yes, end it');

    expect(await screen.findByText('No repeats yet')).toBeOnTheScreen();
    expect(server.getRequests('delete', '/repeats/{repeat_id}')).toHaveLength(
      1,
    );
  });

  it('is read-only for a member who may not pay', async () => {
    await renderRepeats([buildRepeat()], { account: { permissions: [] } });

    await screen.findByText('Immobiliare Ceresiana SA');

    expect(screen.queryByRole('button', { name: REPEAT_ROW_NAME })).toBeNull();
  });
});
