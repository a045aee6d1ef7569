import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/formActions';
import { createMockServer } from '../../../test/mockServer';
import type { AppOptions } from '../../../test/prepareApp';
import { renderComponent } from '../../../test/renderComponent';
import { DataSection } from './DataSection';

async function openSheet(options?: AppOptions) {
  const server = createMockServer();
  server.respond('get', '/account/export', {
    downloadPath: '/account/export/file',
    fileName: 'Couvert-My-data.zip',
    documentCount: 3,
    sizeBytes: 409_600,
    unreadableTitles: [],
  });
  const context = await renderComponent(<DataSection />, {
    ...options,
    server,
  });
  await pressButton('Download all my data');
  await screen.findByText('3 documents');
  return context;
}

it('opens the share sheet with the ZIP archive', async () => {
  const { services } = await openSheet();

  await pressButton('Export and share');

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/\/Couvert-My-data\.zip$/),
      'application/zip',
    ),
  );
});

it('promises no movements to a member who sees only assigned mail', async () => {
  await openSheet({ account: { permissions: ['change_content'] } });

  expect(screen.queryByText(/movements/)).toBeNull();
});
