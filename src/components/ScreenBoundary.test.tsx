import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { takeConsoleErrors } from '../../test/consoleErrors';
import { buildMember } from '../../test/factories/accounts';
import { createMockServer } from '../../test/mockServer';
import { renderComponent } from '../../test/renderComponent';
import { useMembers } from '../api/members';
import { ScreenBoundary } from './ScreenBoundary';

const RENDER_ERROR = new TypeError('render failed');

/** React logs each error that a boundary catches. */
function expectLoggedError(message: string) {
  expect(takeConsoleErrors()).toEqual([expect.stringContaining(message)]);
}

async function renderFailingScreen() {
  const Content = jest.fn().mockImplementation(() => {
    throw RENDER_ERROR;
  });
  const context = await renderComponent(
    <>
      <ScreenBoundary>
        <Content />
      </ScreenBoundary>
      <Text>Tab bar</Text>
    </>,
  );
  expectLoggedError('render failed');
  return { ...context, Content };
}

it('replaces only the failing screen', async () => {
  await renderFailingScreen();

  expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();
  expect(screen.getByText('Tab bar')).toBeOnTheScreen();
});

it('passes the error to the crash reporter', async () => {
  const { services } = await renderFailingScreen();

  expect(services.crashReporter.recordError.mock.calls).toEqual([
    [RENDER_ERROR],
  ]);
});

it('renders the screen again on retry', async () => {
  const { user, Content } = await renderFailingScreen();
  Content.mockImplementation(() => <Text>Recovered</Text>);

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

it('reloads the cached data that the screen failed on', async () => {
  function FirstMemberName() {
    return <Text>{useMembers().data?.[0].name}</Text>;
  }
  const server = createMockServer();
  server.respond('get', '/members', { items: [] });
  const { user } = await renderComponent(
    <ScreenBoundary>
      <FirstMemberName />
    </ScreenBoundary>,
    { server },
  );
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  expectLoggedError("reading 'name'");
  server.respond('get', '/members', { items: [buildMember()] });

  await user.press(retryButton);

  expect(await screen.findByText('Nadia Caflisch')).toBeOnTheScreen();
});
