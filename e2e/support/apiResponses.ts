import type { Route } from '@playwright/test';
import { RESPONSE_MARKER_HEADER } from '../../src/api/responseMarker';

/** Answers `route` as the API. The app treats a plain `route.fulfill` as a proxy's response. */
export function fulfillAsApi(
  route: Route,
  response: { status?: number; json: unknown },
) {
  return route.fulfill({
    ...response,
    headers: {
      [RESPONSE_MARKER_HEADER]: route.request().method(),
      'access-control-expose-headers': RESPONSE_MARKER_HEADER,
    },
  });
}
