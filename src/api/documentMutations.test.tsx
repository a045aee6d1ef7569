import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button, Text } from 'react-native';

import { createDeferred } from '../../test/deferred';
import { createDocumentServer } from '../../test/documentServer';
import { buildDocument } from '../../test/factories/documents';
import { waitForLiveUpdates } from '../../test/liveUpdates';
import { renderComponent } from '../../test/renderComponent';
import { useChangeDocuments } from './documentMutations';
import {
  type DocumentDetail,
  type DocumentPage,
  useDocuments,
} from './documents';
import { type ResourceEvent, useInvalidateAfterEvent } from './invalidation';

const policy = buildDocument({ id: 'policy', title: 'Policy' });
const bill = buildDocument({ id: 'bill', title: 'Bill' });
const archivedPolicy = buildDocument({
  ...policy,
  status: 'archived',
  archivedAt: '2027-01-09T08:00:00Z',
});

/** Renders the postbox's titles, and records each text that it renders after "Archive". */
async function renderPostbox() {
  const documents = [policy, bill];
  const server = createDocumentServer({ documents });
  const archiveResponse = createDeferred();
  server.respond('patch', '/documents', async () => {
    await archiveResponse.promise;
    documents[0] = archivedPolicy;
    return { undoChanges: [] };
  });
  const renderedTexts = new Set<string | undefined>();
  let invalidate: ReturnType<typeof useInvalidateAfterEvent>;

  function Postbox() {
    const { data, refetch } = useDocuments('postbox');
    const { mutate } = useChangeDocuments();
    invalidate = useInvalidateAfterEvent();
    const text = data?.map(document => document.title).join(', ');
    renderedTexts.add(text);
    const archivePolicy = () =>
      mutate({
        body: { changes: [{ documentId: policy.id, status: 'archived' }] },
        previous: [policy],
        expected: [archivedPolicy],
      });
    return (
      <>
        <Text>{text}</Text>
        <Button title="Archive" onPress={archivePolicy} />
        <Button title="Refresh" onPress={() => refetch()} />
      </>
    );
  }

  await renderComponent(<Postbox />, { server });
  await screen.findByText('Policy, Bill');
  documents[1] = { ...bill, title: 'Renamed' };

  return {
    server,
    renderedTexts,
    async startArchiving() {
      fireEvent.press(screen.getByText(/^Archive$/i));
      await screen.findByText('Bill');
      renderedTexts.clear();
    },
    async finishArchiving() {
      await act(async () => archiveResponse.resolve());
    },
    async receiveEvent(event: ResourceEvent) {
      await act(async () => {
        invalidate(event);
      });
    },
  };
}

describe('an archived row does not return', () => {
  it.each([
    ['that document', 'policy'],
    ['another document', 'bill'],
    ['several documents', null],
  ])('after an event about %s during the request', async (_, resourceId) => {
    const postbox = await renderPostbox();
    await postbox.startArchiving();

    await postbox.receiveEvent({ type: 'document_changed', resourceId });
    await waitForLiveUpdates(postbox.server);

    expect([...postbox.renderedTexts].join()).not.toContain('Policy');
  });

  it('after a pull to refresh during the request', async () => {
    const postbox = await renderPostbox();
    await postbox.startArchiving();

    fireEvent.press(screen.getByText(/^Refresh$/i));
    await waitForLiveUpdates(postbox.server);

    expect([...postbox.renderedTexts].join()).not.toContain('Policy');
  });

  it('when an earlier read of it is answered after the request', async () => {
    const postbox = await renderPostbox();
    const lateResponse = createDeferred<DocumentDetail>();
    postbox.server.respond(
      'get',
      '/documents/{document_id}',
      () => lateResponse.promise,
    );
    await postbox.receiveEvent({
      type: 'document_changed',
      resourceId: 'policy',
    });
    await postbox.startArchiving();
    await postbox.finishArchiving();
    await waitForLiveUpdates(postbox.server);
    postbox.server.hold('get', '/documents/{document_id}');

    lateResponse.resolve(policy);
    await waitForLiveUpdates(postbox.server);

    expect([...postbox.renderedTexts].join()).not.toContain('Policy');
  });
});

it.each([
  ['one document', 'bill'],
  ['several documents', null],
])(
  'applies an event about %s once the request has ended',
  async (_, resourceId) => {
    const postbox = await renderPostbox();
    await postbox.startArchiving();
    await postbox.receiveEvent({ type: 'document_changed', resourceId });

    await postbox.finishArchiving();

    expect(await screen.findByText('Renamed')).toBeOnTheScreen();
  },
);

it('repeats a refetch that the request has cancelled', async () => {
  const postbox = await renderPostbox();
  postbox.server.hold('get', '/documents');
  await postbox.receiveEvent({ type: 'document_changed' });
  await postbox.startArchiving();
  const page: DocumentPage = {
    items: [{ ...bill, title: 'Renamed' }],
    nextCursor: null,
  };
  postbox.server.respond('get', '/documents', page);

  await postbox.finishArchiving();

  expect(await screen.findByText('Renamed')).toBeOnTheScreen();
});
