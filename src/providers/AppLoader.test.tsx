import { act, render, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';

import { App } from '../../App';
import { takeConsoleErrors } from '../../test/consoleErrors';
import { createTestServices } from '../../test/createTestServices';
import { pressButton } from '../../test/formActions';
import { prepareApp } from '../../test/prepareApp';
import { AppLoader } from './AppLoader';

const KEYCHAIN_ERROR = new Error('I/O error.');

async function expectLaunchError() {
  await screen.findByText('Couvert could not start');
  expect(takeConsoleErrors().join()).toContain('I/O error.');
}

async function failFirstLoad() {
  const services = createTestServices();
  const loadServices = jest
    .fn(async () => services)
    .mockRejectedValueOnce(KEYCHAIN_ERROR);
  render(
    <AppLoader
      loadServices={loadServices}
      crashReporter={services.crashReporter}
      locale={services.locale}
    >
      {() => <Text>Postbox</Text>}
    </AppLoader>,
  );
  await expectLaunchError();
  return services;
}

async function failSessionRead() {
  const { services } = await prepareApp({});
  await services.files.writeBytes('offline/document.pdf', new Uint8Array());
  jest
    .spyOn(services.secureStore, 'getItem')
    .mockRejectedValueOnce(KEYCHAIN_ERROR);
  render(
    <AppLoader
      loadServices={async () => services}
      crashReporter={services.crashReporter}
      locale={services.locale}
    >
      {() => <App services={services} />}
    </AppLoader>,
  );
  await expectLaunchError();
  return services;
}

it('reports an error at launch', async () => {
  const { crashReporter } = await failFirstLoad();

  expect(crashReporter.recordError).toHaveBeenCalledWith(KEYCHAIN_ERROR);
});

it('starts after Try again', async () => {
  await failFirstLoad();

  await pressButton('Try again');

  expect(await screen.findByText('Postbox')).toBeOnTheScreen();
});

it('tries again when the app comes to the foreground', async () => {
  await failFirstLoad();
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock
    .lastCall!;

  await act(async () => emitAppState('active'));

  expect(screen.getByText('Postbox')).toBeOnTheScreen();
});

it('keeps the session and the cached files when the token cannot be read', async () => {
  const { files } = await failSessionRead();

  await pressButton('Try again');

  expect(await screen.findByLabelText(/^Invoices/)).toBeOnTheScreen();
  expect(await files.hasFile('offline/document.pdf')).toBe(true);
});
