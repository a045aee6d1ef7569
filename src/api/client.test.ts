import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import { buildMember, buildProfile } from '../../test/factories/accounts';
import { createMockServer } from '../../test/mockServer';
import { UnsentRequestError } from './ApiError';
import { createApiClient } from './client';

function createClient(token: string | null = 'secret') {
  const server = createMockServer();
  const api = createApiClient({
    baseUrl: 'https://api.couvert.example',
    token,
    deviceName: 'Téléphone 8',
    onError: jest.fn(),
  });
  return { server, api };
}

async function captureRequestConfig(token: string | null) {
  const { server, api } = createClient(token);
  const respond = jest.fn().mockReturnValue(buildProfile());
  server.respond('get', '/me', respond);
  await api.get('/me');
  return respond.mock.calls[0][1];
}

afterEach(() => jest.restoreAllMocks());

it('sends the session token as a bearer header', async () => {
  expect((await captureRequestConfig('secret')).headers.Authorization).toBe(
    'Bearer secret',
  );
});

it('sends no Authorization header without a session', async () => {
  expect(
    (await captureRequestConfig(null)).headers.Authorization,
  ).toBeUndefined();
});

it('sends the device name in ASCII, which Android requires', async () => {
  expect((await captureRequestConfig(null)).headers['X-Device-Name']).toBe(
    'T%C3%A9l%C3%A9phone%208',
  );
});

it('limits a request to 15 seconds', async () => {
  expect((await captureRequestConfig('secret')).timeout).toBe(15_000);
});

it('sends the account id of the request', async () => {
  const { server, api } = createClient();
  server.respond('get', '/members', { items: [] });

  await api.get('/members', { accountId: 'account-7' });

  expect(server.getRequests('get', '/members')[0].accountId).toBe('account-7');
});

it('percent-encodes path parameters', async () => {
  const { server, api } = createClient();
  server.respond('patch', '/members/{member_id}', buildMember());

  await api.patch('/members/{member_id}', {
    accountId: 'account-1',
    path: { member_id: '../me?x' },
    body: {},
  });

  expect(server.getRequests('patch', '/members/{member_id}')[0].path).toBe(
    '/members/..%2Fme%3Fx',
  );
});

it('rejects with the code, status and fields of an error response', async () => {
  const { server, api } = createClient();
  server.fail('get', '/me', 422, 'invalid_input', { email: 'required' });

  await expect(api.get('/me')).rejects.toMatchObject({
    code: 'invalid_input',
    status: 422,
    fields: { email: 'required' },
  });
});

it('reports an exceeded time limit as a timeout', async () => {
  const { server, api } = createClient();
  server.timeOut('get', '/me');

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'timeout' });
});

it('reports a network error as offline', async () => {
  const { server, api } = createClient();
  server.disconnect('get', '/me');

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'offline' });
});

it.each([
  [15_000, 'timeout'],
  [0, 'offline'],
])(
  'reports a network error after 15 s with a limit of %i ms as %s',
  async (timeout, code) => {
    const { server, api } = createClient();
    server.respond('get', '/me', (_, config) => {
      jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 15_000);
      throw Object.assign(
        new AxiosError('Network Error', AxiosError.ERR_NETWORK),
        { config },
      );
    });

    await expect(api.get('/me', { timeout })).rejects.toMatchObject({ code });
  },
);

it('reports a cancelled request as aborted', async () => {
  const { server, api } = createClient();
  const controller = new AbortController();
  server.hold('get', '/me');

  const request = api.get('/me', { signal: controller.signal });
  controller.abort();

  await expect(request).rejects.toMatchObject({ code: 'aborted' });
});

it('sends no request while offline', async () => {
  const { server, api } = createClient();
  onlineManager.setOnline(false);

  await expect(api.get('/me')).rejects.toBeInstanceOf(UnsentRequestError);
  expect(server.getRequests('get', '/me')).toEqual([]);
});

it.each([
  [200, '<html>Welcome to the hotel Wi-Fi</html>'],
  [200, { status: 'login required' }],
  [204, ''],
  [302, ''],
  [401, { code: 'unauthenticated', message: 'Proxy login required' }],
  [403, '<html>Forbidden</html>'],
  [413, '<html>Request Entity Too Large</html>'],
  [502, '<html>Bad Gateway</html>'],
])(
  "reports a proxy's %i with %j as offline, without its status",
  async (status, body) => {
    const { server, api } = createClient();
    server.respondAsProxy('get', '/me', status, body);

    await expect(api.get('/me')).rejects.toMatchObject({
      code: 'offline',
      status: null,
    });
  },
);

it('reports a write that a redirect turned into a GET as offline', async () => {
  const { server, api } = createClient();
  server.respondAsProxy(
    'post',
    '/tags',
    200,
    { items: [] },
    { 'X-Couvert-Method': 'GET' },
  );

  await expect(
    api.post('/tags', { accountId: 'account-1', body: { name: 'Tax' } }),
  ).rejects.toMatchObject({ code: 'offline' });
});
