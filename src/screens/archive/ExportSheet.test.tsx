import { screen, waitFor } from '@testing-library/react-native';

import { createDocumentServer } from '../../../test/documentServer';
import { pressButton } from '../../../test/formActions';
import { renderComponent } from '../../../test/renderComponent';
import { ExportSheet } from './ExportSheet';

async function renderExportSheet(unreadableTitles: string[] = []) {
  const server = createDocumentServer();
  server.respond('post', '/exports', {
    downloadPath: '/exports/token',
    fileName: 'Couvert.zip',
    documentCount: 3,
    sizeBytes: 409_600,
    unreadableTitles,
  });
  const context = await renderComponent(
    <ExportSheet
      onClose={jest.fn()}
      criteria={{ query: 'premium', filters: {} }}
    />,
    { server },
  );
  await screen.findByText('3 documents');
  return context;
}

async function startStalledExport() {
  const context = await renderExportSheet();
  context.services.files.downloadFile.mockImplementation(
    ({ onProgress, signal }) => {
      onProgress(102_400);
      return new Promise((_, reject) =>
        signal.addEventListener('abort', reject),
      );
    },
  );
  await pressButton('Export and share');
  return context;
}

it('opens the share sheet with the ZIP archive', async () => {
  const { services } = await renderExportSheet();

  await pressButton('Export and share');

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/\/Couvert\.zip$/),
      'application/zip',
    ),
  );
});

it('shows the progress of the download', async () => {
  await startStalledExport();

  expect(await screen.findByText('100 KB of 400 KB')).toBeOnTheScreen();
});

it('shares nothing after Cancel', async () => {
  const { services } = await startStalledExport();

  await pressButton('Cancel');

  await screen.findByRole('button', { name: 'Export and share' });
  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});

it('reports an interrupted download', async () => {
  const { services } = await renderExportSheet();
  services.files.downloadFile.mockRejectedValue(new Error('Connection reset'));

  await pressButton('Export and share');

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});

it('names a document whose file cannot be read', async () => {
  await renderExportSheet(['Household policy']);

  expect(
    screen.getByText('1 file cannot be read and is left out'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Household policy')).toBeOnTheScreen();
});
