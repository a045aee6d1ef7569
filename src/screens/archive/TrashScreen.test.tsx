import { screen } from '@testing-library/react-native';

import { createDocumentServer } from '../../../test/documentServer';
import { buildDocument } from '../../../test/factories/documents';
import { pressButton } from '../../../test/formActions';
import { renderComponent } from '../../../test/renderComponent';
import { addCalendarDays, getToday } from '../../utils/dates';
import { TrashScreen } from './TrashScreen';

function renderTrash() {
  const purgeAt = `${addCalendarDays(getToday(), 12)}T12:00:00Z`;
  const document = buildDocument({
    status: 'archived',
    deletedAt: '2026-12-22T12:00:00Z',
    purgeAt,
  });
  return renderComponent(<TrashScreen />, {
    server: createDocumentServer({ documents: [document] }),
  });
}

it('shows how long a document can still be restored', async () => {
  await renderTrash();

  expect(await screen.findByText(/^12 days left/)).toBeOnTheScreen();
});

it('says where a document was restored to', async () => {
  const { server } = await renderTrash();
  server.respond('post', '/trash/restore');

  await pressButton('Restore Household policy');

  expect(await screen.findByText('Restored to the archive')).toBeOnTheScreen();
});
