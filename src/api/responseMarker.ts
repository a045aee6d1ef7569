/** Every response of the API has this header. Its value is the method that the API handled. */
export const RESPONSE_MARKER_HEADER = 'x-couvert-method';

/**
 * Returns whether `headers` are those of the API's response to a request with `method`. The page
 * of a proxy or captive portal has no marker, and a redirect can turn a write into a GET.
 */
export function isApiResponse(method: string, headers: object): boolean {
  return Object.entries(headers).some(
    ([name, value]) =>
      name.toLowerCase() === RESPONSE_MARKER_HEADER &&
      value === method.toUpperCase(),
  );
}
