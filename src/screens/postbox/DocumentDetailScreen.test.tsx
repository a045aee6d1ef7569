import { screen, waitFor } from '@testing-library/react-native';

import { createDocumentServer } from '../../../test/documentServer';
import {
  buildDocument,
  buildPartner,
  DOCUMENT_ID,
} from '../../../test/factories/documents';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import type { DocumentDetail } from '../../api/documents';

const COMMENTS_PATH = '/documents/{document_id}/comments';

async function renderDetail(overrides: Partial<DocumentDetail> = {}) {
  const server = createDocumentServer({
    documents: [buildDocument(overrides)],
    partners: [buildPartner()],
  });
  const context = await renderApp({
    server,
    route: ['DocumentDetail', { documentId: DOCUMENT_ID }],
  });
  await screen.findByText('Details');
  return context;
}

describe('content', () => {
  it('shows the file type, page count and size', async () => {
    await renderDetail();

    expect(screen.getByText('PDF · 3 pages · 412 KB')).toBeOnTheScreen();
  });

  it('shows who did what and when in the history', async () => {
    await renderDetail({
      history: [
        {
          id: 'event-1',
          kind: 'forwarded',
          actorName: 'Reto Zumbühl',
          detail: 'Nadia',
          changes: [],
          detailChanges: [],
          createdAt: '2027-01-09T08:31:00Z',
        },
      ],
    });

    expect(screen.getByText('Forwarded to Nadia')).toBeOnTheScreen();
    expect(
      screen.getByText('Reto Zumbühl · 09.01.2027, 09:31'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['pending', 'We are reading this document'],
    ['password_protected', 'This file is password-protected'],
    ['damaged', 'This file is damaged'],
  ] as const)(
    'explains the extraction status %s and offers the original',
    async (extractionStatus, expected) => {
      await renderDetail({ extractionStatus, hasViewerPdf: false });

      expect(screen.getByText(expected)).toBeOnTheScreen();
      expect(
        await screen.findByRole('button', { name: 'Open original' }),
      ).toBeEnabled();
    },
  );

  it('names the attachments that were not imported', async () => {
    await renderDetail({ skippedAttachmentNames: ['terms.zip', 'logo.gif'] });

    expect(
      screen.getByText('2 attachments were not imported'),
    ).toBeOnTheScreen();
    expect(screen.getByText('terms.zip logo.gif')).toBeOnTheScreen();
  });

  it('offers no editing for a document in the trash', async () => {
    await renderDetail({
      deletedAt: '2027-01-09T08:00:00Z',
      purgeAt: '2027-02-08T08:00:00Z',
    });

    expect(
      screen.getByText('In the trash. Deleted for good on 08.02.2027.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/^(Archive|Edit|Delete|Add tag)$/)).toBeNull();
  });
});

describe('actions', () => {
  it('marks an unread document as read once, even if the request fails', async () => {
    const server = createDocumentServer({
      documents: [buildDocument({ isUnread: true })],
    });
    server.fail('post', '/documents/{document_id}/read', 500, 'internal_error');

    await renderApp({
      server,
      route: ['DocumentDetail', { documentId: DOCUMENT_ID }],
    });

    await waitFor(() =>
      expect(
        server.getRequests('get', '/documents/{document_id}'),
      ).toHaveLength(2),
    );
    expect(
      server.getRequests('post', '/documents/{document_id}/read'),
    ).toHaveLength(1);
  });

  it('shares the original under its title', async () => {
    const { services } = await renderDetail();

    await pressButton('Share');

    await waitFor(() =>
      expect(services.sharing.shareFile).toHaveBeenCalledWith(
        expect.stringMatching(/\/Household policy\.pdf$/),
        'application/pdf',
      ),
    );
  });

  it('moves an archived document back before the server answers', async () => {
    const { server } = await renderDetail({
      status: 'archived',
      archivedAt: '2027-01-09T08:00:00Z',
    });
    server.hold('patch', '/documents');

    await pressButton('Move to postbox');

    expect(
      await screen.findByRole('button', { name: 'Mark processed' }),
    ).toBeOnTheScreen();
  });

  it('keeps the typed title when renaming fails', async () => {
    const { server } = await renderDetail();
    server.fail('patch', '/documents/{document_id}', 409, 'document_in_trash');

    await pressButton('More actions');
    await pressButton('Rename');
    await fillFields({ Title: 'Policy 2027' });
    await pressButton('Save');

    await screen.findByText(/Restore it first/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Policy 2027');
  });

  it('shows the chosen partner as the sender before the server answers', async () => {
    const { user, server } = await renderDetail();
    server.hold('patch', '/documents/{document_id}');

    await pressButton('More actions');
    await pressButton('Change partner');
    await user.press(
      await screen.findByRole('radio', { name: 'Aarlicht Energie AG' }),
    );

    expect(
      await screen.findByRole('button', {
        name: 'Sender, Aarlicht Energie AG',
      }),
    ).toBeOnTheScreen();
  });

  it('explains why a document with a scheduled payment cannot be deleted', async () => {
    await renderDetail({ hasScheduledPayment: true });

    await pressButton('Delete');

    expect(
      screen.getByText(
        'A document with a scheduled payment cannot be deleted.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('comments', () => {
  async function typeComment() {
    const context = await renderDetail();
    await fillFields({ 'Write a comment': ' Call them ' });
    return context;
  }

  async function sendCommentIntoTimeout() {
    const context = await typeComment();
    context.server.timeOut('post', COMMENTS_PATH);
    await pressButton('Send comment');
    return context;
  }

  it('shows a comment before the server answers', async () => {
    const { server } = await typeComment();
    server.hold('post', COMMENTS_PATH);

    await pressButton('Send comment');

    expect(await screen.findByText('Call them')).toBeOnTheScreen();
  });

  it('moves a failed comment back into the field', async () => {
    await sendCommentIntoTimeout();

    expect(await screen.findByDisplayValue('Call them')).toBeOnTheScreen();
    expect(await screen.findByText('Comments')).toBeOnTheScreen();
  });

  it('retries a failed comment with the same client id', async () => {
    const { server } = await sendCommentIntoTimeout();
    await waitFor(() =>
      expect(screen.getByLabelText('Send comment')).toBeEnabled(),
    );

    await pressButton('Send comment');

    await waitFor(() =>
      expect(server.getRequests('post', COMMENTS_PATH)).toHaveLength(2),
    );
    const [firstRequest, retryRequest] = server.getRequests(
      'post',
      COMMENTS_PATH,
    );
    expect(retryRequest?.body).toEqual(firstRequest?.body);
  });

  it('asks before an unsent comment is discarded', async () => {
    await typeComment();

    await pressButton('Back');

    expect(screen.getByText('Discard your comment?')).toBeOnTheScreen();
  });
});

it('omits Delete without the permission', async () => {
  await renderDetail({ mayDelete: false });

  await pressButton('More actions');

  expect(await screen.findByText('Rename')).toBeOnTheScreen();
  expect(
    screen.queryByText('Delete', { includeHiddenElements: true }),
  ).toBeNull();
});
