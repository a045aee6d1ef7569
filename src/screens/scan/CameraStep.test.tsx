import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import type { CameraPermissionStatus } from '../../services/types';

function renderScan(status: CameraPermissionStatus) {
  const services = createTestServices();
  services.cameraPermission.setStatus(status);
  return renderApp({ services, route: ['Scan'] });
}

it('explains the use of the camera before the system asks', async () => {
  const { services } = await renderScan('undetermined');

  expect(screen.getByText('Scan with your camera')).toBeOnTheScreen();
  expect(services.cameraPermission.requestPermission).not.toHaveBeenCalled();
});

it('opens the camera when the user allows it', async () => {
  await renderScan('undetermined');

  await pressButton('Continue');

  expect(
    await screen.findByRole('button', { name: 'Capture page' }),
  ).toBeEnabled();
});

it('links to the system settings when access is denied', async () => {
  const { services } = await renderScan('denied');

  await pressButton('Open settings');

  expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('still offers Upload when access is denied', async () => {
  const { services } = await renderScan('denied');

  await pressButton('Upload a file instead');

  expect(services.pickers.pickFiles).toHaveBeenCalledTimes(1);
});

it('opens the camera on return from the settings with access', async () => {
  const { services } = await renderScan('denied');

  act(() => services.cameraPermission.setStatus('granted'));

  expect(
    await screen.findByRole('button', { name: 'Capture page' }),
  ).toBeEnabled();
});

it('shows a message when the phone has no camera', async () => {
  await renderScan('granted');

  fireEvent(
    screen.getByTestId('camera-view', { includeHiddenElements: true }),
    'unavailable',
  );

  expect(await screen.findByText('No camera available')).toBeOnTheScreen();
});

it('keeps captured pages reachable when access is withdrawn', async () => {
  const { services } = await renderScan('granted');
  await pressButton('Capture page');

  act(() => services.cameraPermission.setStatus('denied'));
  await pressButton('Review pages');

  expect(await screen.findByText('1 of 30')).toBeOnTheScreen();
});

it('explains an interruption and disables the shutter', async () => {
  await renderScan('granted');

  fireEvent(
    screen.getByTestId('camera-view', { includeHiddenElements: true }),
    'interruptionChange',
    true,
  );

  expect(screen.getByText(/^The camera is paused/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Capture page' })).toBeDisabled();
});
