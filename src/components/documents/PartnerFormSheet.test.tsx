import { screen } from '@testing-library/react-native';

import { createDocumentServer } from '../../../test/documentServer';
import { DOCUMENT_ID } from '../../../test/factories/documents';
import { renderComponent } from '../../../test/renderComponent';
import { SenderPartnerSheet } from './PartnerFormSheet';

const SUGGESTION_PATH = '/documents/{document_id}/partner-suggestion';

const sheet = (
  <SenderPartnerSheet
    documentId={DOCUMENT_ID}
    onClose={jest.fn()}
    onSaved={jest.fn()}
  />
);

it('fills in what the document states about its sender', async () => {
  const server = createDocumentServer();
  server.respond('get', SUGGESTION_PATH, {
    name: 'Seeholm',
    kind: 'company',
    iban: 'CH9300762011623852957',
    email: 'info@seeholm.example',
  });

  await renderComponent(sheet, { server });

  expect(await screen.findByDisplayValue('Seeholm')).toBeOnTheScreen();
  expect(
    screen.getByDisplayValue('CH93 0076 2011 6238 5295 7'),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('info@seeholm.example')).toBeOnTheScreen();
});

it('shows an empty form if the suggestion fails to load', async () => {
  const server = createDocumentServer();
  server.timeOut('get', SUGGESTION_PATH);

  await renderComponent(sheet, { server });

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});
