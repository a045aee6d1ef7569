import { HttpStatusCode } from 'axios';

import type { ApiError } from './ApiError';

/** Whether the same request can succeed later, because the server has not rejected its content. */
export function isRetryable({ status }: ApiError): boolean {
  return (
    status === null ||
    status === HttpStatusCode.TooManyRequests ||
    status >= HttpStatusCode.InternalServerError
  );
}
