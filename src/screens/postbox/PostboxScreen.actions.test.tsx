import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDocumentServer } from '../../../test/documentServer';
import {
  buildDocument,
  buildInvoiceChip,
  buildTag,
} from '../../../test/factories/documents';
import { pressButton } from '../../../test/formActions';
import { renderComponent } from '../../../test/renderComponent';
import { PostboxScreen } from './PostboxScreen';

const documents = [
  buildDocument({ id: 'policy' }),
  buildDocument({
    id: 'bill',
    title: 'Electricity bill',
    invoice: buildInvoiceChip(),
  }),
];

function renderPostbox() {
  return renderComponent(<PostboxScreen />, {
    server: createDocumentServer({ documents, tags: [buildTag('Tax')] }),
  });
}

/** Runs the accessibility action that is equivalent to a swipe. */
async function runRowAction(actionName: string) {
  fireEvent(
    await screen.findByRole('button', { name: /Household policy/ }),
    'accessibilityAction',
    {
      nativeEvent: { actionName },
    },
  );
}

async function selectBothDocuments() {
  const context = await renderPostbox();
  await context.user.longPress(
    await screen.findByRole('button', { name: /Household policy/ }),
  );
  await context.user.press(
    screen.getByRole('checkbox', { name: /Electricity bill/ }),
  );
  return context;
}

describe('row actions', () => {
  it('removes an archived row before the server answers', async () => {
    const { server } = await renderPostbox();
    server.hold('patch', '/documents');

    await runRowAction('Archive');

    await waitFor(() =>
      expect(screen.queryByText('Household policy')).not.toBeOnTheScreen(),
    );
  });

  it('marks a row as processed before the server answers', async () => {
    const { server } = await renderPostbox();
    server.hold('patch', '/documents');

    await runRowAction('Mark processed');

    expect(
      await screen.findByRole('button', {
        name: /Household policy.*Processed/,
      }),
    ).toBeOnTheScreen();
  });

  it('restores the row when archiving fails', async () => {
    const { server } = await renderPostbox();
    await screen.findByRole('button', { name: /Household policy/ });
    server.fail('patch', '/documents', 409, 'document_in_trash');
    server.hold('get', '/documents');

    await runRowAction('Archive');

    expect(
      await screen.findByText(
        'This document is in the trash. Restore it first.',
      ),
    ).toBeOnTheScreen();
    expect(await screen.findByText('Household policy')).toBeOnTheScreen();
  });

  it("sends the server's inverse changes on Undo", async () => {
    const { server } = await renderPostbox();
    server.respond('patch', '/documents', {
      undoChanges: [{ documentId: 'policy', status: 'new' }],
    });
    await runRowAction('Archive');

    await pressButton('Undo');

    await waitFor(() =>
      expect(server.getRequests('patch', '/documents')[1]?.body).toEqual({
        changes: [{ documentId: 'policy', status: 'new' }],
      }),
    );
  });

  it('offers no Undo when the request changed nothing', async () => {
    const { server } = await renderPostbox();
    server.respond('patch', '/documents', {
      undoChanges: [{ documentId: 'policy', addTagIds: [], removeTagIds: [] }],
    });

    await runRowAction('Archive');

    await screen.findByText('Archived');
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('selection', () => {
  it('tags all selected documents in one request', async () => {
    const { server, user } = await selectBothDocuments();
    server.respond('patch', '/documents', { undoChanges: [] });

    await pressButton('Edit tags');
    await user.press(await screen.findByRole('checkbox', { name: 'Tax' }));
    await pressButton('Save');

    await screen.findByText('Tags saved');
    expect(server.getRequests('patch', '/documents')[0]?.body).toEqual({
      changes: [
        { documentId: 'policy', addTagIds: ['tax'], removeTagIds: [] },
        { documentId: 'bill', addTagIds: ['tax'], removeTagIds: [] },
      ],
    });
  });

  it('repeats the same request after a lost response has archived the selection', async () => {
    const { server } = await selectBothDocuments();
    server.timeOut('patch', '/documents');
    server.respond('get', '/documents/{document_id}', ({ path }) => ({
      ...documents.find(({ id }) => path.endsWith(id))!,
      status: 'archived',
    }));
    await pressButton('Archive');
    await pressButton('Archive without tags');
    await screen.findByText(/taking too long/);
    await screen.findByText('0 selected', { includeHiddenElements: true });
    server.respond('patch', '/documents', { undoChanges: [] });

    await pressButton('Archive without tags');

    await screen.findByText('2 documents archived');
    const [firstRequest, retry] = server.getRequests('patch', '/documents');
    expect(retry.body).toEqual(firstRequest.body);
  });

  it('warns that an unpaid invoice is deleted with its document', async () => {
    await selectBothDocuments();

    await pressButton('Delete');

    expect(screen.getByText(/An unpaid invoice is deleted/)).toBeOnTheScreen();
  });

  it('restores the deleted documents on Undo', async () => {
    const { server } = await selectBothDocuments();
    server.respond('post', '/trash');
    server.hold('post', '/trash/restore');
    await pressButton('Delete');
    await pressButton('Move to trash');

    await pressButton('Undo');

    await waitFor(() =>
      expect(server.getRequests('post', '/trash/restore')[0]?.body).toEqual({
        documentIds: ['policy', 'bill'],
      }),
    );
  });

  it('disables the bulk actions while nothing is selected', async () => {
    await renderPostbox();

    await pressButton('Select');

    expect(
      await screen.findByRole('button', { name: 'Archive' }),
    ).toBeDisabled();
  });
});
