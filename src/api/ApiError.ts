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

/** The device had no network, so the request cannot have reached the server. */
export class UnsentRequestError extends ApiError {
  constructor() {
    super('offline');
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'offline') || hasErrorCode(error, 'timeout');
}

/** Returns whether the server denies the resource, in which case a cached copy must not be shown. */
export function isAccessError(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.status === 403 || error.status === 404)
  );
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body;
}

/** Converts a failed response with the parsed `body`. A body in another format is not the API's. */
export function convertErrorResponse(status: number, body: unknown): ApiError {
  return isErrorResponse(body)
    ? new ApiError(body.code, status, body.fields)
    : new ApiError('offline');
}

/** Converts the error of a request that ended without a response, `elapsedMs` after it was sent. */
export function convertAxiosError(
  { code, config }: AxiosError,
  elapsedMs: number,
): ApiError {
  if (code === AxiosError.ERR_CANCELED) {
    return new ApiError('aborted');
  }
  // Android reports an exceeded `timeout` as a plain network error. A `timeout` of 0 is unlimited.
  const hasTimedOut =
    code === AxiosError.ECONNABORTED ||
    elapsedMs >= (config?.timeout || Infinity);
  return new ApiError(hasTimedOut ? 'timeout' : 'offline');
}
