import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { createDocumentServer } from '../../../test/documentServer';
import { buildDocument, DOCUMENT_ID } from '../../../test/factories/documents';
import { pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';

function renderDetail(services = createTestServices()) {
  return renderApp({
    services,
    server: createDocumentServer({
      documents: [buildDocument({ pageCount: 9 })],
    }),
    route: ['DocumentDetail', { documentId: DOCUMENT_ID }],
  });
}

async function openFirstPage() {
  const app = await renderDetail();
  await screen.findByRole('button', { name: 'Page 2 of 9' });
  return app;
}

function swipeToPage(pageNumber: number) {
  fireEvent.scroll(screen.getByTestId('page-images'), {
    nativeEvent: {
      contentOffset: { x: 300 * (pageNumber - 1) },
      layoutMeasurement: { width: 300 },
    },
  });
}

async function pressLink(url: string) {
  await pressButton('Show full screen');
  fireEvent(await screen.findByTestId('pdf-view'), 'linkPress', url);
}

it('mounts no PDF view', async () => {
  await openFirstPage();

  expect(screen.queryByTestId('pdf-view')).toBeNull();
});

it('downloads the first two pages, and the PDF for offline use', async () => {
  const { services } = await openFirstPage();

  const paths = services.files.downloadFile.mock.calls
    .map(([{ url }]) => url.split(DOCUMENT_ID)[1])
    .filter(path => path !== '/thumbnail');

  expect(paths.sort()).toEqual(['/pages/1/image', '/pages/2/image', '/pdf']);
});

it('opens the full-screen viewer on the current page', async () => {
  await openFirstPage();
  swipeToPage(2);

  await pressButton('Page 2 of 9');

  expect(await screen.findByTestId('pdf-view')).toHaveProp(
    'initialPageNumber',
    2,
  );
});

it('continues in the cached PDF at a page that has no image offline', async () => {
  const { services } = await openFirstPage();
  await act(async () => services.connectivity.setConnected(false));

  swipeToPage(3);

  expect(await screen.findByTestId('pdf-view')).toHaveProp(
    'initialPageNumber',
    3,
  );
});

it('offers Try again when neither the image nor the PDF loads', async () => {
  const services = createTestServices();
  const downloadFile = services.files.downloadFile.getMockImplementation()!;
  services.files.downloadFile.mockRejectedValue(new Error('Connection lost'));
  await renderDetail(services);
  await screen.findByText('The pages could not be loaded');
  services.files.downloadFile.mockImplementation(downloadFile);

  await pressButton('Try again');

  expect(await screen.findByText('1 / 9')).toBeOnTheScreen();
});

it('opens a link of the PDF after naming its host', async () => {
  const { services } = await openFirstPage();
  await pressLink('https://shop.example/bill');
  await screen.findByText('shop.example');

  await pressButton('Open in browser');

  await waitFor(() =>
    expect(services.links.openInBrowser).toHaveBeenCalledWith(
      'https://shop.example/bill',
    ),
  );
});

it('refuses a link of the PDF into another app', async () => {
  await openFirstPage();

  await pressLink('tel:0900123456');

  expect(
    await screen.findByText('Only links to websites can be opened.'),
  ).toBeOnTheScreen();
});
