import { screen } from '@testing-library/react-native';

import { createDocumentServer } from '../../../test/documentServer';
import { buildPartner } from '../../../test/factories/documents';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderComponent } from '../../../test/renderComponent';
import { PartnersScreen } from './PartnersScreen';

const partners = [
  buildPartner({ iban: 'CH4431999123000889012' }),
  buildPartner({
    id: 'partner-2',
    name: 'Flurina Müller',
    kind: 'person',
    iban: 'CH9300762011623852957',
    email: 'post@cadalbert.example',
  }),
];

async function renderPartners() {
  const context = await renderComponent(<PartnersScreen />, {
    server: createDocumentServer({ partners }),
  });
  await screen.findByText('Aarlicht Energie AG');
  return context;
}

async function submitNewPartner(iban: string) {
  const { server } = await renderPartners();
  server.respond('post', '/partners', buildPartner());
  await pressButton('Add partner');
  await fillFields({ Name: ' Garage Rietwyl ' });
  await fillFields({ 'IBAN (optional)': iban });
  await pressButton('Save');
  return server;
}

it.each(['muller', 'florina', 'cadalbert', 'ch93 0076'])(
  'finds the one partner that matches "%s"',
  async query => {
    await renderPartners();

    await fillFields({ 'Search name, IBAN or e-mail': query });

    expect(
      screen.getByRole('button', { name: /documents$/ }),
    ).toHaveAccessibleName(/^Flurina Müller/);
  },
);

it('hides people in the Companies segment', async () => {
  const { user } = await renderPartners();

  await user.press(screen.getByRole('tab', { name: 'Companies' }));

  expect(screen.queryByText('Flurina Müller')).toBeNull();
});

it('sends a typed IBAN in its electronic form and an empty field as null', async () => {
  const server = await submitNewPartner('ch93 0076 2011 6238 5295 7');

  await screen.findByText('Partner saved');
  expect(server.getRequests('post', '/partners')[0]?.body).toEqual({
    kind: 'company',
    name: 'Garage Rietwyl',
    iban: 'CH9300762011623852957',
    email: null,
    clientId: expect.any(String),
  });
});

it('repeats its client id after a lost response', async () => {
  const { server } = await renderPartners();
  server.timeOut('post', '/partners');
  await pressButton('Add partner');
  await fillFields({ Name: 'Garage Rietwyl' });
  await pressButton('Save');
  await screen.findByText(/taking too long/);
  server.respond('post', '/partners', buildPartner());

  await pressButton('Save');

  await screen.findByText('Partner saved');
  const [first, second] = server.getRequests('post', '/partners');
  expect(second.body).toEqual(first.body);
});

it('rejects an IBAN with a wrong checksum', async () => {
  const server = await submitNewPartner('CH93 0076 2011 6238 5295 8');

  expect(await screen.findByText(/This IBAN is not valid/)).toBeOnTheScreen();
  expect(server.getRequests('post', '/partners')).toEqual([]);
});
