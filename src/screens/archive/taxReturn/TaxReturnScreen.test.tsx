import { screen, waitFor } from '@testing-library/react-native';

import { createDocumentServer } from '../../../../test/documentServer';
import { buildAccount } from '../../../../test/factories/accounts';
import { buildDocument, buildTag } from '../../../../test/factories/documents';
import { pressButton } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';
import type { Tag } from '../../../api/tags';
import type { TaxReturn } from '../../../api/taxReturns';

const RETURN_PATH = '/tax-returns/{year}';
const DISMISSAL_PATH = '/tax-returns/{year}/dismissed-hints/{document_id}';

const certificate = buildDocument({
  id: 'certificate',
  title: 'Salary certificate',
  category: 'certificate',
  taxYear: 2026,
});
const receipt = buildDocument({ id: 'receipt', title: 'Course receipt' });
const hint = {
  documentId: 'certificate',
  senderName: 'Bank Aarhorn',
  lastDate: '2026-01-14',
  receivedCount: 0,
  expectedCount: 1,
  isDismissed: false,
};

function createServer(taxReturn: Partial<TaxReturn> = {}, tags: Tag[] = []) {
  const server = createDocumentServer({
    documents: [certificate, receipt],
    tags,
  });
  server.respond('get', '/tax-returns', {
    currentYear: 2026,
    items: [
      { year: 2026, documentCount: 1, missingCount: 1 },
      { year: 2025, documentCount: 3, missingCount: 0 },
    ],
  });
  server.respond('get', RETURN_PATH, {
    documents: [certificate],
    missingCertificates: [hint],
    ...taxReturn,
  });
  server.respond('patch', '/documents', { undoChanges: [] });
  return server;
}

function renderTaxReturn(server = createServer()) {
  return renderApp({ server, route: ['TaxReturn', { year: 2026 }] });
}

describe('the card in the Archive', () => {
  function renderArchive(type: 'private' | 'business') {
    return renderApp({
      server: createServer(),
      accounts: [buildAccount({ type })],
      route: ['Tabs', { screen: 'Archive' }],
    });
  }

  it('opens the tax return', async () => {
    await renderArchive('private');

    await pressButton('Tax return 2026, 1 document, 1 still missing');

    expect(await screen.findByText('Certificates found (1)')).toBeOnTheScreen();
  });

  it('is absent in a business account', async () => {
    await renderArchive('business');

    await screen.findByText('Nothing archived yet');
    expect(screen.queryByText(/Tax return/)).toBeNull();
  });
});

it('explains how documents are added to an empty year', async () => {
  await renderTaxReturn(
    createServer({ documents: [], missingCertificates: [] }),
  );

  expect(await screen.findByText('Nothing for 2026 yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Export/ })).toBeNull();
});

it('shows the received and the expected certificate count of a sender', async () => {
  const partialHint = { ...hint, receivedCount: 1, expectedCount: 2 };
  await renderTaxReturn(createServer({ missingCertificates: [partialHint] }));

  expect(
    await screen.findByText('1 of 2 certificates received'),
  ).toBeOnTheScreen();
});

it('exports the year although a certificate is missing', async () => {
  const { server } = await renderTaxReturn();
  server.hold('post', '/exports');

  await pressButton('Export 1 document');

  await waitFor(() =>
    expect(server.getRequests('post', '/exports')[0]?.body).toEqual({
      query: '',
      filters: { taxYear: 2026 },
    }),
  );
});

it('moves a dismissed hint out of the missing certificates', async () => {
  const { server } = await renderTaxReturn();
  await pressButton(/Bank Aarhorn/);
  server.respond('put', DISMISSAL_PATH);
  server.respond('get', RETURN_PATH, {
    documents: [certificate],
    missingCertificates: [{ ...hint, isDismissed: true }],
  });

  await pressButton('Not expected for 2026');

  expect(await screen.findByText('Not expected (1)')).toBeOnTheScreen();
  expect(screen.queryByText(/Still missing/)).toBeNull();
});

it('lists a certificate that arrives while the screen is open', async () => {
  const { server } = await renderTaxReturn(createServer({ documents: [] }));
  await screen.findByText('Still missing (1)');
  server.respond('get', RETURN_PATH, {
    documents: [certificate],
    missingCertificates: [],
  });

  await server.emitAccountEvent({
    type: 'document_changed',
    accountId: buildAccount().id,
    resourceId: 'certificate',
  });

  expect(await screen.findByText('Certificates found (1)')).toBeOnTheScreen();
});

it('adds a chosen document', async () => {
  const { user, server } = await renderTaxReturn();
  await pressButton('Add');

  await user.press(await screen.findByRole('checkbox', { name: /Course/ }));
  await pressButton('Add 1 document');

  await screen.findByText('Added to tax year 2026');
  expect(server.getRequests('patch', '/documents')[0].body).toEqual({
    changes: [{ documentId: 'receipt', taxYear: 2026 }],
  });
});

it('preselects the documents with the tag of the year', async () => {
  await renderTaxReturn(createServer({}, [buildTag('Steuern 2026', 1)]));

  await pressButton('Review and add');

  expect(await screen.findByRole('checkbox', { name: /Course/ })).toBeChecked();
});

it('switches to another year', async () => {
  const { user } = await renderTaxReturn();
  await pressButton('Other years');

  await user.press(
    await screen.findByRole('radio', { name: '2025, 3 documents' }),
  );

  expect(await screen.findByText('Tax return 2025')).toBeOnTheScreen();
});
