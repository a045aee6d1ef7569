import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createDeferred } from '../../test/deferred';
import { createDocumentServer } from '../../test/documentServer';
import { ACCOUNT_ID } from '../../test/factories/accounts';
import { buildDocument, DOCUMENT_ID } from '../../test/factories/documents';
import { createPickedFile } from '../../test/factories/uploads';
import { pressButton } from '../../test/formActions';
import { waitForLiveUpdates } from '../../test/liveUpdates';
import { renderLockedApp } from '../../test/renderLockedApp';
import { shareFiles } from '../../test/shareFiles';
import { navigationRef } from '../navigation/navigationRef';
import type { PickerResult } from '../services/types';

it('reveals no hidden toast after a sign-out from the lock screen', async () => {
  const { server } = await renderLockedApp();
  server.respond('get', '/accounts', { items: [] });
  await server.emitAccountEvent({
    type: 'membership_revoked',
    accountId: ACCOUNT_ID,
  });
  await screen.findByText(/no longer/, { includeHiddenElements: true });

  await pressButton('Sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  expect(screen.queryByText(/no longer/)).toBeNull();
});

it('keeps typed text across the lock', async () => {
  const { unlockApp, leaveApp, user } = await renderLockedApp(0, {
    route: ['CreateBusinessAccount'],
  });
  await unlockApp();
  await user.type(await screen.findByLabelText('Business name'), 'Lindhorn');

  await leaveApp(1);
  await unlockApp();

  expect(await screen.findByDisplayValue('Lindhorn')).toBeOnTheScreen();
});

it('hides an open sheet until the app is unlocked', async () => {
  const { unlockApp, leaveApp } = await renderLockedApp(0, {
    route: ['Security'],
  });
  await unlockApp();
  await pressButton(/Lock after/);
  await screen.findByRole('radio', { name: '5 minutes' });

  await leaveApp(1);

  expect(screen.queryByRole('radio')).toBeNull();
});

it('announces nothing of a hidden screen', async () => {
  const { server } = await renderLockedApp();
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  server.respond('get', '/accounts', { items: [] });

  await server.emitAccountEvent({
    type: 'membership_revoked',
    accountId: ACCOUNT_ID,
  });

  await screen.findByText(/no longer/, { includeHiddenElements: true });
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

it('opens a link only after the unlock', async () => {
  const { services, server, unlockApp } = await renderLockedApp(60, {
    server: createDocumentServer({ documents: [buildDocument()] }),
  });
  await act(async () =>
    services.notifications.emitPress(
      `accounts/${ACCOUNT_ID}/documents/${DOCUMENT_ID}`,
    ),
  );
  expect(server.getRequests('get', '/documents/{document_id}')).toEqual([]);

  await unlockApp();

  expect(await screen.findByText('History')).toBeOnTheScreen();
});

it('opens a link above shared files that were already open before the lock', async () => {
  const { services, server, unlockApp, leaveApp } = await renderLockedApp(0, {
    server: createDocumentServer({ documents: [buildDocument()] }),
  });
  await unlockApp();
  await shareFiles(services, 'Rent.pdf');
  await screen.findByText('Rent.pdf');
  await leaveApp(1);
  await act(async () =>
    services.notifications.emitPress(
      `accounts/${ACCOUNT_ID}/documents/${DOCUMENT_ID}`,
    ),
  );

  await unlockApp();
  await waitForLiveUpdates(server);

  expect(navigationRef.getCurrentRoute()?.name).toBe('DocumentDetail');
});

it('turns the camera off below the lock screen', async () => {
  const { unlockApp, leaveApp } = await renderLockedApp(0, { route: ['Scan'] });
  await unlockApp();
  await screen.findByTestId('camera-view', { includeHiddenElements: true });

  await leaveApp(1);

  expect(
    screen.queryByTestId('camera-view', { includeHiddenElements: true }),
  ).toBeNull();
});

it('keeps captured pages across the lock', async () => {
  const { unlockApp, leaveApp } = await renderLockedApp(0, { route: ['Scan'] });
  await unlockApp();
  await pressButton('Capture page');
  await screen.findByText('Page 2');

  await leaveApp(1);
  await unlockApp();

  expect(await screen.findByText('Page 2')).toBeOnTheScreen();
});

it('keeps the files of a picker that returns to the lock screen', async () => {
  const { services, unlockApp, leaveApp } = await renderLockedApp(0);
  await unlockApp();
  const picker = createDeferred<PickerResult>();
  services.pickers.pickFiles.mockReturnValueOnce(picker.promise);
  await act(async () => navigationRef.navigate('Upload', { picker: 'files' }));
  const file = await createPickedFile(services, 'Rent.pdf');

  await leaveApp(1);
  await act(async () =>
    picker.resolve({ files: [file], unreadableFileNames: [] }),
  );
  await unlockApp();

  expect(await screen.findByText('Rent.pdf')).toBeOnTheScreen();
});
