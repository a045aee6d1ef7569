import { onlineManager } from '@tanstack/react-query';
import axios, {
  type AxiosRequestConfig,
  type AxiosResponse,
  HttpStatusCode,
  isAxiosError,
} from 'axios';
import { APP_VERSION } from '../config/appVersion';
import {
  ApiError,
  convertAxiosError,
  convertErrorResponse,
  UnsentRequestError,
} from './ApiError';
import { isApiResponse } from './responseMarker';
import type {
  ApiPath,
  HttpMethod,
  OperationInput,
  ResponseBody,
} from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

type TransferOptions = Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'onUploadProgress'
>;

type PathParameters = Record<string, string | number>;

interface RequestOptions extends TransferOptions {
  accountId?: string;
  path?: PathParameters;
  query?: object;
  body?: unknown;
}

/** The options argument is optional only for an operation that requires no input. */
type RequestArguments<Input> = object extends Input
  ? [options?: Input & TransferOptions]
  : [options: Input & TransferOptions];

interface ApiClientOptions {
  baseUrl: string;
  token: string | null;
  /** Names the session that a sign-in creates. */
  deviceName?: string;
  /** Receives the error of every request that was sent and failed. */
  onError: (error: ApiError) => void;
  onSuccess?: () => void;
  /** If it resolves to false, a request fails without being sent. Defaults to the online state. */
  confirmNetwork?: () => Promise<boolean>;
}

function expandPathTemplate(
  template: string,
  parameters: PathParameters = {},
): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(parameters[name])),
  );
}

/** A deletion that is repeated after a lost response finds its resource gone. */
function isAlreadyDeleted(
  method: HttpMethod,
  { status, data }: AxiosResponse,
): boolean {
  return (
    method === 'delete' &&
    status === HttpStatusCode.NotFound &&
    convertErrorResponse(status, data).code !== 'account_not_found'
  );
}

/** Creates a client whose paths, parameters and bodies are checked against the OpenAPI schema. */
export function createApiClient({
  baseUrl,
  token,
  deviceName,
  onError,
  onSuccess,
  confirmNetwork = async () => onlineManager.isOnline(),
}: ApiClientOptions) {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // The server expects `tag=a&tag=b`; the default is `tag[]=a&tag[]=b`.
    paramsSerializer: { indexes: null },
    validateStatus: null,
  });

  function createHeaders(accountId?: string): Record<string, string> {
    return {
      'X-App-Version': APP_VERSION,
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(deviceName && { 'X-Device-Name': encodeURIComponent(deviceName) }),
      ...(accountId && { 'X-Account-Id': accountId }),
    };
  }

  async function sendRequest<Result>(
    method: HttpMethod,
    template: string,
    { accountId, path, query, body, ...transferOptions }: RequestOptions = {},
  ): Promise<Result> {
    if (!(await confirmNetwork())) {
      throw new UnsentRequestError();
    }
    const startedAt = Date.now();
    try {
      const response = await http.request<Result>({
        method,
        url: expandPathTemplate(template, path),
        params: query,
        data: body,
        headers: createHeaders(accountId),
        ...transferOptions,
      });
      if (!isApiResponse(method, response.headers)) {
        throw new ApiError('offline');
      }
      if (
        response.status >= HttpStatusCode.MultipleChoices &&
        !isAlreadyDeleted(method, response)
      ) {
        throw convertErrorResponse(response.status, response.data);
      }
      onSuccess?.();
      return response.data;
    } catch (cause) {
      const error = isAxiosError(cause)
        ? convertAxiosError(cause, Date.now() - startedAt)
        : cause;
      if (error instanceof ApiError) {
        onError(error);
      }
      throw error;
    }
  }

  function bindMethod<Method extends HttpMethod>(method: Method) {
    return <Path extends ApiPath<Method>>(
      template: Path,
      ...[options]: RequestArguments<OperationInput<Method, Path>>
    ) =>
      sendRequest<ResponseBody<Method, Path>>(
        method,
        template,
        options as RequestOptions,
      );
  }

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
    confirmNetwork,
    /** Returns the URL and headers for a download that the file service performs. */
    createRequestTarget: (urlPath: string, accountId: string) => ({
      url: http.getUri({ url: urlPath }),
      headers: createHeaders(accountId),
    }),
    /** Handles the error of such a download like that of any other request. */
    reportError: onError,
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
