import { screen } from '@testing-library/react-native';

import { createDocumentServer } from '../../../../test/documentServer';
import {
  buildDocument,
  DOCUMENT_ID,
} from '../../../../test/factories/documents';
import { pressButton } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';
import type { DocumentMail } from './documentMail';

const LINK_URL = 'https://mail.example/confirm?token=a1';
const STATED_SENDER_LABEL = 'Sender named in the message, not verified';

async function renderMail(overrides: Partial<DocumentMail> = {}) {
  const mail: DocumentMail = {
    fromAddress: 'service@firnova.example',
    isFromVerified: false,
    statedSenderAddress: 'service@firnova.example',
    subject: 'Forwarding',
    body: '📬 Please confirm today.',
    links: [{ start: 9, end: 16, url: LINK_URL, host: 'mail.example' }],
    coverNote: null,
    ...overrides,
  };
  const context = await renderApp({
    server: createDocumentServer({ documents: [buildDocument({ mail })] }),
    route: ['DocumentDetail', { documentId: DOCUMENT_ID }],
  });
  await screen.findByText('E-mail message');
  return context;
}

async function pressLink() {
  const { user, services } = await renderMail();
  await user.press(screen.getByRole('link', { name: 'confirm' }));
  return services.links;
}

it('shows the cover note of a forward', async () => {
  await renderMail({ coverNote: 'Please pay by Friday' });

  expect(screen.getByText('Please pay by Friday')).toBeOnTheScreen();
});

describe('sender', () => {
  it.each([
    [true, 'Verified'],
    [false, 'Not verified'],
  ])('shows isFromVerified=%p as "%s"', async (isFromVerified, expected) => {
    await renderMail({ isFromVerified });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows one address for a message that quotes no sender', async () => {
    await renderMail();

    expect(screen.getAllByText(/service@firnova\.example/)).toHaveLength(1);
  });

  it('marks a quoted sender as unverified beside a verified From address', async () => {
    await renderMail({ fromAddress: 'a@other.example', isFromVerified: true });

    expect(screen.getByText('a@other.example')).toBeOnTheScreen();
    expect(screen.getByText(STATED_SENDER_LABEL)).toBeOnTheScreen();
  });

  it('names the forwarder below the sender in the heading', async () => {
    await renderMail({ fromAddress: 'a@other.example' });

    expect(
      screen.getByText(
        'Forwarded by a@other.example. The original sender is not verified.',
      ),
    ).toBeOnTheScreen();
  });

  it('does not show the stated sender in place of a missing From address', async () => {
    await renderMail({ fromAddress: null });

    expect(screen.getByText('Address not recorded')).toBeOnTheScreen();
    expect(screen.getByText(STATED_SENDER_LABEL)).toBeOnTheScreen();
  });
});

describe('body', () => {
  it('shows the text around a link', async () => {
    await renderMail();

    expect(screen.getByText('📬 Please confirm today.')).toBeOnTheScreen();
  });

  it('names the host of a link before it opens', async () => {
    const links = await pressLink();

    expect(await screen.findByText('mail.example')).toBeOnTheScreen();
    expect(links.openInBrowser).not.toHaveBeenCalled();
  });

  it('opens a link after the confirmation', async () => {
    const links = await pressLink();

    await pressButton('Open in browser');

    expect(links.openInBrowser).toHaveBeenCalledWith(LINK_URL);
  });

  it('reports a link that no browser opens', async () => {
    const links = await pressLink();
    links.openInBrowser.mockRejectedValueOnce(new Error('No activity found'));

    await pressButton('Open in browser');

    expect(
      await screen.findByText(/The link could not be opened/),
    ).toBeOnTheScreen();
  });
});
