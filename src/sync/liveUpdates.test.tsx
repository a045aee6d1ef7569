import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ACCOUNT_ID, buildMember } from '../../test/factories/accounts';
import { createMockServer } from '../../test/mockServer';
import { countOpenSockets, emitSocketEvent } from '../../test/mockSocket';
import { renderComponent } from '../../test/renderComponent';
import { useMembers } from '../api/members';

const MEMBER_EVENT = { type: 'member_changed', accountId: ACCOUNT_ID } as const;

function MemberCount() {
  return <Text>Members: {useMembers().data?.length}</Text>;
}

/** Renders an empty member list, after which the server has one member. */
async function renderOutdatedList() {
  const server = createMockServer();
  server.respond('get', '/members', { items: [] });
  const context = await renderComponent(<MemberCount />, { server });
  await screen.findByText('Members: 0');
  server.respond('get', '/members', { items: [buildMember()] });
  return context;
}

beforeEach(() => focusManager.setFocused(true));

it('refetches the data that an event names', async () => {
  const { server } = await renderOutdatedList();

  await server.emitAccountEvent(MEMBER_EVENT);

  expect(await screen.findByText('Members: 1')).toBeOnTheScreen();
});

it('refetches once for a burst of events', async () => {
  const { server } = await renderOutdatedList();

  [MEMBER_EVENT, MEMBER_EVENT, MEMBER_EVENT].forEach(event =>
    emitSocketEvent('account_event', event),
  );
  await screen.findByText('Members: 1');

  expect(server.getRequests('get', '/members')).toHaveLength(2);
});

it('refetches after a reconnection, since events may have been missed', async () => {
  await renderOutdatedList();

  emitSocketEvent('connect');

  expect(await screen.findByText('Members: 1')).toBeOnTheScreen();
});

it('closes the socket in the background and reopens it in the foreground', async () => {
  await renderOutdatedList();

  await act(async () => focusManager.setFocused(false));
  expect(countOpenSockets()).toBe(0);

  await act(async () => focusManager.setFocused(true));
  expect(countOpenSockets()).toBe(1);
});
