import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ACCOUNT_ID } from '../../test/factories/accounts';
import { renderComponent } from '../../test/renderComponent';
import { Button } from '../components/ui/Button';
import { eraseOfflineFiles } from '../services/offlineFiles';
import { useShareDownload } from './useShareDownload';

const EXPORT = {
  apiPath: '/exports/1',
  fileName: 'Tax 2026.zip',
  mimeType: 'application/zip',
};

function ExportControls() {
  const { shareDownload, cancelDownload, receivedBytes } = useShareDownload();
  return (
    <>
      <Button label="Export" onPress={() => shareDownload(EXPORT)} />
      <Button label="Cancel" onPress={cancelDownload} />
      <Text>{receivedBytes === null ? 'Idle' : `${receivedBytes} bytes`}</Text>
    </>
  );
}

async function startPendingDownload() {
  const app = await renderComponent(<ExportControls />);
  app.services.files.downloadFile.mockImplementation(
    ({ signal, onProgress }) => {
      onProgress(40);
      return new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      );
    },
  );
  await app.user.press(screen.getByText('Export'));
  return app;
}

it('shares the downloaded file under its name', async () => {
  const { user, services } = await renderComponent(<ExportControls />);

  await user.press(screen.getByText('Export'));

  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/\/Tax 2026\.zip$/),
    'application/zip',
  );
});

it.each([
  ['deletes the shared file when its account is erased', ACCOUNT_ID, 0],
  ['keeps the shared file when another account is erased', 'other-account', 1],
])('%s', async (_description, accountId, expectedFileCount) => {
  const { user, services } = await renderComponent(<ExportControls />);
  await user.press(screen.getByText('Export'));

  await eraseOfflineFiles(services, accountId);

  expect(services.files.listPaths('temporary')).toHaveLength(expectedFileCount);
});

it('reports the progress of the download', async () => {
  await startPendingDownload();

  expect(screen.getByText('40 bytes')).toBeOnTheScreen();
});

it('shares nothing after a cancellation', async () => {
  const { user, services } = await startPendingDownload();

  await user.press(screen.getByText('Cancel'));

  expect(await screen.findByText('Idle')).toBeOnTheScreen();
  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});
