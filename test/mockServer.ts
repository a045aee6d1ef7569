import { act } from '@testing-library/react-native';
import axios, {
  AxiosError,
  type AxiosRequestConfig,
  CanceledError,
} from 'axios';
import MockAdapter from 'axios-mock-adapter';
import openApi from '../server/openapi.json';
import type { FieldErrors, ServerErrorCode } from '../src/api/ApiError';
import type { AccountEvent } from '../src/api/invalidation';
import { RESPONSE_MARKER_HEADER } from '../src/api/responseMarker';
import type { ApiPath, HttpMethod, ResponseBody } from '../src/api/types';
import { emitSocketEvent } from './mockSocket';

export interface RecordedRequest {
  path: string;
  query: Record<string, unknown>;
  body: unknown;
  accountId: string | undefined;
}

type Responder<Body> = (
  request: RecordedRequest,
  config: AxiosRequestConfig,
) => Body | Promise<Body>;

type Handler = (
  config: AxiosRequestConfig,
) => Promise<[status: number, body: unknown, headers?: Record<string, string>]>;

function createPathPattern(template: string): RegExp {
  return new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`);
}

function describeRequest({
  url = '',
  params,
  data,
  headers,
}: AxiosRequestConfig): RecordedRequest {
  return {
    path: url.replace(/^https?:\/\/[^/]+/, ''),
    query: params ?? {},
    body: typeof data === 'string' ? JSON.parse(data) : data,
    accountId: headers?.['X-Account-Id'],
  };
}

/** A literal OpenAPI path, such as `/invoices/summary`, never matches a template. */
function matchesRoute(
  config: AxiosRequestConfig,
  method: HttpMethod,
  template: string,
): boolean {
  const { path } = describeRequest(config);
  return (
    config.method === method &&
    (path in openApi.paths
      ? path === template
      : createPathPattern(template).test(path))
  );
}

function waitForAbort({ signal }: AxiosRequestConfig): Promise<never> {
  return new Promise((_, reject) =>
    signal?.addEventListener?.('abort', () => reject(new CanceledError())),
  );
}

/**
 * Answers the requests of every axios instance that is created after this call. The latest
 * registration of a route wins, and a request to an unregistered route fails the test.
 */
export function createMockServer() {
  const routes: { method: HttpMethod; template: string; handler: Handler }[] =
    [];
  const requests: AxiosRequestConfig[] = [];
  let hasNetwork = true;

  new MockAdapter(axios).onAny().reply(async config => {
    if (!hasNetwork) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const apiHeaders = {
      [RESPONSE_MARKER_HEADER]: config.method?.toUpperCase(),
    };
    requests.push(config);
    const route = routes.find(({ method, template }) =>
      matchesRoute(config, method, template),
    );
    if (!route) {
      console.error(
        `No mock handler for ${config.method} ${describeRequest(config).path}`,
      );
      return [404, { code: 'not_found', message: '', fields: {} }, apiHeaders];
    }
    const [status, body, headers = apiHeaders] = await Promise.race([
      route.handler(config),
      waitForAbort(config),
    ]);
    return [status, body, headers];
  });

  function addRoute(method: HttpMethod, template: string, handler: Handler) {
    routes.unshift({ method, template, handler });
  }

  addRoute('get', '/health', async () => [200, {}]);
  addRoute('post', '/auth/sign-out', async () => [204, undefined]);

  return {
    respond<Method extends HttpMethod, Path extends ApiPath<Method>>(
      method: Method,
      template: Path,
      response?:
        ResponseBody<Method, Path> | Responder<ResponseBody<Method, Path>>,
    ) {
      addRoute(method, template, async config => [
        200,
        typeof response === 'function'
          ? await (response as Responder<unknown>)(
              describeRequest(config),
              config,
            )
          : response,
      ]);
    },

    fail<Method extends HttpMethod>(
      method: Method,
      template: ApiPath<Method>,
      status: number,
      code: ServerErrorCode,
      fields: FieldErrors = {},
    ) {
      addRoute(method, template, async () => [
        status,
        { code, message: '', fields },
      ]);
    },

    /** Answers in place of the API, as a proxy or a captive portal does. */
    respondAsProxy<Method extends HttpMethod>(
      method: Method,
      template: ApiPath<Method>,
      status: number,
      body: unknown = '<html></html>',
      headers: Record<string, string> = {},
    ) {
      addRoute(method, template, async () => [status, body, headers]);
    },

    timeOut<Method extends HttpMethod>(
      method: Method,
      template: ApiPath<Method>,
    ) {
      addRoute(method, template, () =>
        Promise.reject(new AxiosError('Timeout', AxiosError.ECONNABORTED)),
      );
    },

    disconnect<Method extends HttpMethod>(
      method: Method,
      template: ApiPath<Method>,
    ) {
      addRoute(method, template, () =>
        Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
      );
    },

    /** While `isAvailable` is false, every request fails and none is recorded. */
    setNetworkAvailable(isAvailable: boolean) {
      hasNetwork = isAvailable;
    },

    /** Leaves the route's requests pending until they are aborted. */
    hold<Method extends HttpMethod>(method: Method, template: ApiPath<Method>) {
      addRoute(method, template, waitForAbort);
    },

    /** Answers reads of the route with `body`, unless it has another registration. */
    respondByDefault<
      Path extends ApiPath<Method>,
      Method extends 'get' | 'post' = 'get',
    >(template: Path, body: ResponseBody<Method, Path>, method?: Method) {
      routes.push({
        method: method ?? 'get',
        template,
        handler: async () => [200, body],
      });
    },

    getRequests<Method extends HttpMethod>(
      method: Method,
      template: ApiPath<Method>,
    ): RecordedRequest[] {
      return requests
        .filter(config => matchesRoute(config, method, template))
        .map(describeRequest);
    },

    async emitAccountEvent(event: AccountEvent & { resourceId?: string }) {
      await act(async () => emitSocketEvent('account_event', event));
    },
  };
}

export type MockServer = ReturnType<typeof createMockServer>;
