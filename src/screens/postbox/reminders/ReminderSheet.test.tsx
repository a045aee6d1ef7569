import { screen, waitFor, within } from '@testing-library/react-native';

import { createDocumentServer } from '../../../../test/documentServer';
import {
  buildDocument,
  DOCUMENT_ID,
} from '../../../../test/factories/documents';
import { fillFields, pressButton } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';
import type { DocumentDetail } from '../../../api/documents';

const REMINDER_PATH = '/documents/{document_id}/reminder';
const WITH_DEADLINE = {
  deadline: '2099-01-27',
  deadlineQuote: {
    before: '… return the form by ',
    deadline: '27 January 2099',
    after: '.',
  },
};
const REMINDER = { dueDate: '2099-09-15', note: 'Cancel', repeatsYearly: true };
const WITH_REMINDER = { reminder: { ...REMINDER, lastDueDate: null } };

function renderDetail(overrides: Partial<DocumentDetail>) {
  const server = createDocumentServer({
    documents: [buildDocument(overrides)],
  });
  server.respond('put', REMINDER_PATH);
  server.respond('delete', REMINDER_PATH);
  return renderApp({
    server,
    route: ['DocumentDetail', { documentId: DOCUMENT_ID }],
  });
}

async function openSheetForDeadline() {
  const context = await renderDetail(WITH_DEADLINE);
  await pressButton(/The deadline is 27\.01\.2099/);
  return context;
}

it('quotes the deadline in the first choice', async () => {
  await openSheetForDeadline();

  expect(
    await screen.findByRole('radio', { name: /A week before/, checked: true }),
  ).toHaveTextContent(/return the form by 27 January 2099\./);
});

it('saves the chosen date, the note and the repeat', async () => {
  const { server, user } = await openSheetForDeadline();
  await user.press(await screen.findByRole('radio', { name: /On the dead/ }));
  await fillFields({ 'Note (optional)': 'Sign the form' });
  await user.press(screen.getByRole('switch', { name: 'Every year' }));

  await pressButton('Remind me on 27.01.2099');

  await screen.findByText('It returns to your postbox on 27.01.2099');
  expect(server.getRequests('put', REMINDER_PATH)[0].body).toEqual({
    dueDate: '2099-01-27',
    note: 'Sign the form',
    repeatsYearly: true,
  });
});

it('takes a date from the calendar', async () => {
  const { user } = await openSheetForDeadline();
  await user.press(await screen.findByRole('radio', { name: 'Choose a date' }));
  const picker = within(await screen.findByTestId('date-picker'));

  await user.paste(picker.getByLabelText('Choose a date'), '2099-03-01');
  await pressButton('Done');

  expect(await screen.findByText('Remind me on 01.03.2099')).toBeOnTheScreen();
});

it('shows that the server refuses the date', async () => {
  const { server } = await openSheetForDeadline();
  server.fail('put', REMINDER_PATH, 422, 'invalid_input', {
    dueDate: 'date_not_in_future',
  });

  await pressButton(/Remind me on/);

  expect(
    await screen.findByText('Choose tomorrow or a later date.'),
  ).toBeOnTheScreen();
});

it('keeps the note when saving fails', async () => {
  const { server } = await openSheetForDeadline();
  await fillFields({ 'Note (optional)': 'Sign the form' });
  server.fail('put', REMINDER_PATH, 500, 'internal_error');

  await pressButton(/Remind me on/);

  expect(
    await screen.findByText(
      'Something went wrong on our side. Please try again.',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Sign the form')).toBeOnTheScreen();
});

it('opens an existing reminder with its values', async () => {
  await renderDetail(WITH_REMINDER);

  await pressButton(/Reminder on 15\.09\.2099/);

  expect(await screen.findByText('Remind me on 15.09.2099')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Cancel')).toBeOnTheScreen();
});

it('restores a removed reminder with Undo', async () => {
  const { server } = await renderDetail(WITH_REMINDER);
  await pressButton('Remove reminder');

  await pressButton('Undo');

  await waitFor(() =>
    expect(server.getRequests('put', REMINDER_PATH)[0].body).toEqual(REMINDER),
  );
});
