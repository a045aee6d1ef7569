import { screen } from '@testing-library/react-native';
import { buildDocument } from '../../../../test/factories/documents';
import { renderComponent } from '../../../../test/renderComponent';
import type { DocumentDetail } from '../../../api/documents';
import { DetailNotices } from './DetailNotices';

const FAILURE: DocumentDetail['history'][number] = {
  id: 'event-1',
  kind: 'forwarding_failed',
  actorName: null,
  detail: 'eva@mail.example',
  changes: [],
  detailChanges: [],
  createdAt: '2027-01-09T13:05:00Z',
};

function renderNotices(history: DocumentDetail['history']) {
  const document = buildDocument({ history, extractedPageLimit: 500 });
  return renderComponent(<DetailNotices document={document} />);
}

it('names the recipient of a forwarding that failed', async () => {
  await renderNotices([FAILURE]);

  expect(
    await screen.findByText(/could not send this document to eva@mail.example/),
  ).toBeOnTheScreen();
});

it('removes that notice once the document is forwarded again', async () => {
  await renderNotices([
    FAILURE,
    { ...FAILURE, id: 'event-2', kind: 'forwarded' },
  ]);

  await screen.findByText(/500/);

  expect(screen.queryByText('Forwarding failed')).toBeNull();
});
