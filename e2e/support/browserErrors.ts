import type {
  BrowserContext,
  ConsoleMessage,
  Response,
} from '@playwright/test';
import { API_URL, PREVIEW_URL } from './addresses';

/** What Chromium itself logs for an error status or a failed connection. */
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource: |WebSocket connection to '.*' failed)/;

function isConsoleError(message: ConsoleMessage) {
  return (
    message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())
  );
}

function isExternal(url: URL) {
  return (
    url.protocol.startsWith('http') &&
    ![API_URL, PREVIEW_URL].includes(url.origin)
  );
}

/** server/dev/e2e_api sets the header when no route matches the method and the path. */
function isUnhandled(response: Response) {
  return response.url().startsWith(PREVIEW_URL)
    ? response.status() === 404
    : 'x-unhandled-request' in response.headers();
}

/** Calls `onError` for each console error, uncaught exception and request without a handler in `context`. */
export function watchBrowserErrors(
  context: BrowserContext,
  onError: (description: string) => void,
) {
  context.on('console', message => {
    if (isConsoleError(message)) {
      onError(`Console error: ${message.text()}`);
    }
  });
  context.on('weberror', webError => {
    const { stack, message } = webError.error();
    onError(`Uncaught exception: ${stack || message}`);
  });
  context.on('request', request => {
    if (isExternal(new URL(request.url()))) {
      onError(`No handler for ${request.method()} ${request.url()}`);
    }
  });
  context.on('response', response => {
    if (isUnhandled(response)) {
      onError(
        `No handler for ${response.request().method()} ${response.url()}`,
      );
    }
  });
}
