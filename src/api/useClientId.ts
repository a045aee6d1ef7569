import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

/**
 * Returns a function that passes a client id to `sendRequest`. The id stays the same until a
 * request succeeds, so the server recognises the retry of a request whose response was lost.
 */
export function useClientId() {
  const clientId = useRef<string>(null);

  return async function sendWithClientId<Result>(
    sendRequest: (clientId: string) => Promise<Result>,
  ): Promise<Result> {
    clientId.current ??= createUuid();
    const result = await sendRequest(clientId.current);
    clientId.current = null;
    return result;
  };
}
