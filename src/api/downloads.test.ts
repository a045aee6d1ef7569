import { onlineManager } from '@tanstack/react-query';
import { Buffer } from 'buffer';

import { createMemoryFileStore } from '../../test/createMemoryFileStore';
import { APP_VERSION } from '../config/appVersion';
import { createApiClient } from './client';
import { downloadApiFile } from './downloads';

const onError = jest.fn();
let files: ReturnType<typeof createMemoryFileStore>;

function downloadPdf() {
  const api = createApiClient({
    baseUrl: 'https://api.couvert.test',
    token: 'token',
    onError,
  });
  return downloadApiFile(api, files, {
    accountId: 'account-1',
    apiPath: '/documents/1/pdf',
    destination: 'offline/document.pdf',
    signal: new AbortController().signal,
  });
}

function respondWith(
  status: number,
  body: string,
  headers: object = { 'X-Couvert-Method': 'GET' },
) {
  files.downloadFile.mockImplementation(async ({ destination }) => {
    await files.writeBytes(destination, Buffer.from(body));
    return { status, headers };
  });
}

beforeEach(() => {
  files = createMemoryFileStore();
  onError.mockClear();
});

it('sends the token and the account id', async () => {
  await downloadPdf();

  expect(files.downloadFile.mock.calls[0][0]).toMatchObject({
    url: 'https://api.couvert.test/documents/1/pdf',
    headers: {
      'X-App-Version': APP_VERSION,
      Authorization: 'Bearer token',
      'X-Account-Id': 'account-1',
    },
  });
});

it('writes the body to the destination and resolves to its size', async () => {
  respondWith(200, '%PDF');

  expect(await downloadPdf()).toBe(4);
  expect(await files.readText('offline/document.pdf')).toBe('%PDF');
});

it('leaves no file after an error response', async () => {
  respondWith(404, '{"code": "document_not_found"}');

  await expect(downloadPdf()).rejects.toMatchObject({
    code: 'document_not_found',
  });
  expect([
    ...files.listPaths('offline'),
    ...files.listPaths('temporary'),
  ]).toEqual([]);
});

it.each([
  [200, '<html>Welcome to the hotel Wi-Fi</html>'],
  [302, ''],
  [401, '{"code": "unauthenticated"}'],
  [502, '<html>Bad Gateway</html>'],
])(
  "treats a proxy's %i as offline and stores no file",
  async (status, body) => {
    respondWith(status, body, { Server: 'proxy' });

    await expect(downloadPdf()).rejects.toMatchObject({
      code: 'offline',
      status: null,
    });
    expect(files.listPaths('offline')).toEqual([]);
  },
);

it('accepts a download whose headers the platform did not report', async () => {
  files.downloadFile.mockImplementation(async ({ destination }) => {
    await files.writeBytes(destination, Buffer.from('%PDF'));
    return { status: 200 };
  });

  expect(await downloadPdf()).toBe(4);
});

it('reports a 401 to the client, which ends the session', async () => {
  respondWith(401, '{"code": "unauthenticated"}');

  await expect(downloadPdf()).rejects.toThrow();
  expect(onError).toHaveBeenCalledWith(
    expect.objectContaining({ status: 401 }),
  );
});

it('fails without a request while offline', async () => {
  onlineManager.setOnline(false);

  await expect(downloadPdf()).rejects.toMatchObject({ code: 'offline' });
  expect(files.downloadFile).not.toHaveBeenCalled();
});
