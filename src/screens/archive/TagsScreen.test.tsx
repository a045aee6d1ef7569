import { screen } from '@testing-library/react-native';

import { createDocumentServer } from '../../../test/documentServer';
import { buildTag } from '../../../test/factories/documents';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderComponent } from '../../../test/renderComponent';
import { TagsScreen } from './TagsScreen';

async function renderTags() {
  const context = await renderComponent(<TagsScreen />, {
    server: createDocumentServer({ tags: [buildTag('Tax', 6)] }),
  });
  await screen.findByText('Tax');
  return context;
}

async function typeNewName(name: string) {
  const context = await renderTags();
  await context.user.press(screen.getByText('Tax'));
  await fillFields({ Name: name });
  return context;
}

it('shows how many documents have each tag', async () => {
  await renderTags();

  expect(screen.getByText('6 documents')).toBeOnTheScreen();
});

it('saves a new name without its outer spaces', async () => {
  const { server } = await typeNewName(' Taxes ');
  server.respond('patch', '/tags/{tag_id}', buildTag('Taxes'));
  server.respond('get', '/tags', { items: [buildTag('Taxes')] });

  await pressButton('Save');

  await screen.findByText('Taxes');
  expect(server.getRequests('patch', '/tags/{tag_id}')[0]?.body).toEqual({
    name: 'Taxes',
  });
});

it('reports a name that another tag has', async () => {
  const { server } = await typeNewName('Home');
  server.fail('patch', '/tags/{tag_id}', 409, 'tag_name_taken', {
    name: 'tag_name_taken',
  });

  await pressButton('Save');

  expect(
    await screen.findByText('A tag with this name already exists.'),
  ).toBeOnTheScreen();
});

it('deletes a tag after confirmation', async () => {
  const { server } = await renderTags();
  server.respond('delete', '/tags/{tag_id}');
  server.respond('get', '/tags', { items: [] });

  await pressButton('Delete Tax');
  await pressButton('Delete');

  expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
});
