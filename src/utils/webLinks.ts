export interface WebLink {
  url: string;
  host: string;
}

/** Excludes credentials, backslashes and non-ASCII letters, which can disguise the host. */
const WEB_LINK = /^https?:\/\/([a-z0-9.-]+)(?::\d+)?(?:[/?#]|$)/i;

/** Returns null unless `address` is an HTTP or HTTPS URL whose host every browser reads alike. */
export function parseWebLink(address: string): WebLink | null {
  const url = address.trim();
  const host = WEB_LINK.exec(url)?.[1];
  return host ? { url, host: host.toLowerCase() } : null;
}
