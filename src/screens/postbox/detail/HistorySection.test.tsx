import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../test/renderComponent';
import type { Schemas } from '../../../api/types';
import { HistorySection } from './HistorySection';

function renderEvent(overrides: Partial<Schemas['DocumentEvent']>) {
  const event: Schemas['DocumentEvent'] = {
    id: 'event-1',
    kind: 'edited',
    actorName: 'Nadia Caflisch',
    detail: 'CHF 80.00',
    changes: [],
    detailChanges: [],
    createdAt: '2027-01-08T15:20:00Z',
    ...overrides,
  };
  return renderComponent(<HistorySection events={[event]} />);
}

it.each([
  ['amount', '532.95', '1532.95', ['532.95', '→ 1’532.95']],
  [
    'iban',
    null,
    'CH9300762011623852957',
    ['empty', '→ CH93 0076 2011 6238 5295 7'],
  ],
  ['dueDate', '2027-02-01', null, ['01.02.2027', '→ empty']],
] as const)(
  'shows both values of a changed %s',
  async (field, previousValue, newValue, [previousText, newText]) => {
    await renderEvent({ changes: [{ field, previousValue, newValue }] });

    expect(screen.getByText(previousText)).toBeOnTheScreen();
    expect(screen.getByText(newText)).toBeOnTheScreen();
  },
);

it('names the amount of an invoice that was marked as unpaid', async () => {
  await renderEvent({ kind: 'marked_unpaid' });

  expect(screen.getByText('Invoice marked as unpaid')).toBeOnTheScreen();
  expect(screen.getByText(/^CHF 80.00 · Nadia Caflisch/)).toBeOnTheScreen();
});
