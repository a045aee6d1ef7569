import { AxiosError } from 'axios';
import type { Schemas } from './types';

type ErrorResponse = Schemas['Error'];

export type ServerErrorCode = ErrorResponse['code'];

export type FieldErrors = NonNullable<ErrorResponse['fields']>;

/** Failures that have no error response from the API. */
export const CLIENT_ERROR_CODES = [
  'offline',
  'timeout',
  'aborted',
  'unexpected',
] as const;

export type ApiErrorCode =
  ServerErrorCode | (typeof CLIENT_ERROR_CODES)[number];

/** A reverse proxy answers with these statuses when it cannot reach the API. */
const GATEWAY_STATUSES = [502, 503, 504];

/** A failed API call. It holds no URL, token or content, so it is safe in a crash report. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly status: number | null = null,
    readonly fields: FieldErrors = {},
  ) {
    super(`API request failed: code=${code}, status=${status}`);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body;
}

/** Converts a failed response with the parsed `body`. */
export function convertErrorResponse(status: number, body: unknown): ApiError {
  if (isErrorResponse(body)) {
    return new ApiError(body.code, status, body.fields);
  }
  return new ApiError(
    GATEWAY_STATUSES.includes(status) ? 'offline' : 'unexpected',
    status,
  );
}

/** Converts the error of a request that failed `elapsedMs` after it was sent. */
export function convertAxiosError(
  { code, config, response }: AxiosError,
  elapsedMs: number,
): ApiError {
  if (code === AxiosError.ERR_CANCELED) {
    return new ApiError('aborted');
  }
  if (response) {
    return convertErrorResponse(response.status, response.data);
  }
  // Android reports an exceeded `timeout` as a plain network error. A `timeout` of 0 is unlimited.
  const hasTimedOut =
    code === AxiosError.ECONNABORTED ||
    elapsedMs >= (config?.timeout || Infinity);
  return new ApiError(hasTimedOut ? 'timeout' : 'offline');
}
