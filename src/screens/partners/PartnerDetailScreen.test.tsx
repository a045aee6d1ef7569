import { screen } from '@testing-library/react-native';

import { createDocumentServer } from '../../../test/documentServer';
import { buildDocument, buildPartner } from '../../../test/factories/documents';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';

const partner = buildPartner({
  iban: 'CH9300762011623852957',
  documentCount: 1,
});

function renderPartner(
  server = createDocumentServer({
    partners: [partner],
    documents: [buildDocument()],
  }),
) {
  return renderApp({
    server,
    route: ['PartnerDetail', { partnerId: partner.id }],
  });
}

it('lists each linked document with its location', async () => {
  await renderPartner();

  expect(await screen.findByText('In postbox · 09.01.2026')).toBeOnTheScreen();
});

it('copies the IBAN without spaces', async () => {
  const { services } = await renderPartner();

  await pressButton('Copy IBAN');

  expect(services.clipboard.copyText).toHaveBeenCalledWith(
    'CH9300762011623852957',
  );
});

it('sends only the edited field', async () => {
  const { server } = await renderPartner();
  server.respond('patch', '/partners/{partner_id}', partner);

  await pressButton('Edit partner');
  await fillFields({ Name: 'Aarlicht AG' });
  await pressButton('Save');

  await screen.findByText('Partner saved');
  expect(server.getRequests('patch', '/partners/{partner_id}')[0].body).toEqual(
    { name: 'Aarlicht AG' },
  );
});

it('sends a field that was changed back after a lost response', async () => {
  const { server } = await renderPartner();
  server.timeOut('patch', '/partners/{partner_id}');
  await pressButton('Edit partner');
  await fillFields({ Name: 'Aarlicht AG' });
  await pressButton('Save');
  await screen.findByText(/taking too long/);
  server.respond('patch', '/partners/{partner_id}', partner);

  await fillFields({ Name: partner.name });
  await pressButton('Save');

  await screen.findByText('Partner saved');
  expect(server.getRequests('patch', '/partners/{partner_id}')[1].body).toEqual(
    { name: partner.name },
  );
});

it('keeps the contact data visible when the documents fail to load', async () => {
  const server = createDocumentServer({ partners: [partner] });
  server.timeOut('post', '/search');

  await renderPartner(server);

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('CH93 0076 2011 6238 5295 7')).toBeOnTheScreen();
});

it('merges the chosen partner into this one after a confirmation', async () => {
  const duplicate = buildPartner({ id: 'duplicate', name: 'Firnova Vers.' });
  const { server, user } = await renderPartner(
    createDocumentServer({ partners: [partner, duplicate] }),
  );
  server.respond('post', '/partners/{partner_id}/merge', partner);

  await pressButton('Merge partners');
  await user.press(screen.getByRole('radio', { name: /Firnova Vers\.$/ }));
  await pressButton('Merge');

  await screen.findByText('Partners merged');
  expect(
    server.getRequests('post', '/partners/{partner_id}/merge')[0].body,
  ).toMatchObject({ sourcePartnerId: 'duplicate' });
});

it('offers no merge for the only partner', async () => {
  await renderPartner();

  await screen.findByRole('button', { name: 'Edit partner' });

  expect(screen.queryByRole('button', { name: 'Merge partners' })).toBeNull();
});
