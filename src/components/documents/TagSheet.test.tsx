import { screen, waitFor } from '@testing-library/react-native';

import { createDocumentServer } from '../../../test/documentServer';
import {
  buildDocument,
  buildTag,
  DOCUMENT_ID,
} from '../../../test/factories/documents';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderComponent } from '../../../test/renderComponent';
import { TagSheet } from './TagSheet';

const home = buildTag('Home');
const car = buildTag('Car');

async function renderTagSheet(query = '') {
  const server = createDocumentServer({
    tags: [car, home, buildTag('Insurance'), buildTag('Tax')],
  });
  server.hold('patch', '/documents');
  const onClose = jest.fn();
  const context = await renderComponent(
    <TagSheet
      onClose={onClose}
      mode="archive"
      documents={[buildDocument({ tags: [home] })]}
      suggestedTags={[car]}
    />,
    { server },
  );
  await screen.findByText('Tax');
  await fillFields({ 'Find or create a tag': query });
  return { ...context, onClose };
}

it('finds a tag despite a typo', async () => {
  await renderTagSheet('insurence');

  expect(screen.getByRole('checkbox', { name: 'Insurance' })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Tax' })).toBeNull();
});

it('suggests the tags last used for the sender', async () => {
  await renderTagSheet();

  expect(screen.getByLabelText('Last used for this sender')).toHaveTextContent(
    'Car',
  );
});

it('does not offer to create a name that differs only in case and outer spaces', async () => {
  await renderTagSheet(' TAX ');

  expect(screen.queryByText(/^Create/)).toBeNull();
});

it('creates and selects a new tag', async () => {
  const { server } = await renderTagSheet(' Tax 2025 ');
  server.respond('post', '/tags', buildTag('Tax 2025'));

  await pressButton('Create “Tax 2025”');

  expect(
    await screen.findByRole('checkbox', { name: 'Tax 2025' }),
  ).toBeChecked();
});

it('archives with the added tags', async () => {
  const { user, server } = await renderTagSheet();

  await user.press(screen.getByRole('checkbox', { name: 'Tax' }));
  await pressButton('Archive with 2 tags');

  await waitFor(() =>
    expect(server.getRequests('patch', '/documents')[0]?.body).toEqual({
      changes: [
        {
          documentId: DOCUMENT_ID,
          status: 'archived',
          addTagIds: ['tax'],
          removeTagIds: [],
        },
      ],
    }),
  );
});

it('archives with a typed name that was not confirmed', async () => {
  const { server } = await renderTagSheet('Receipts');
  server.respond('post', '/tags', buildTag('Receipts'));

  await pressButton('Archive with 2 tags');

  await waitFor(() =>
    expect(server.getRequests('patch', '/documents')[0]?.body).toMatchObject({
      changes: [{ addTagIds: ['receipts'] }],
    }),
  );
});

it('asks before a typed name is discarded', async () => {
  await renderTagSheet('Receipts');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('offers no "Archive without tags" while an existing tag is selected', async () => {
  await renderTagSheet();

  expect(
    screen.queryByRole('button', { name: 'Archive without tags' }),
  ).toBeNull();
});

it('keeps the chosen tags when archiving fails', async () => {
  const { user, server, onClose } = await renderTagSheet();
  server.fail('patch', '/documents', 409, 'document_in_trash');

  await user.press(screen.getByRole('checkbox', { name: 'Tax' }));
  await pressButton('Archive with 2 tags');

  await screen.findByText(/in the trash/);
  expect(onClose).not.toHaveBeenCalled();
});
