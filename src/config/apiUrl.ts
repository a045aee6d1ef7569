/** The iOS simulator shares the computer's network; Android reaches it through `adb reverse`. */
const DEVELOPMENT_API_URL = 'http://localhost:8000';

/**
 * Returns the server's base URL for the build setting `configuredUrl`.
 * Throws in a release build unless `configuredUrl` uses HTTPS.
 */
export function resolveApiUrl(
  configuredUrl: string,
  isDebugBuild: boolean,
): string {
  if (!isDebugBuild && !configuredUrl.startsWith('https://')) {
    throw new Error(
      `COUVERT_API_URL must start with https:// in a release build: "${configuredUrl}"`,
    );
  }
  return configuredUrl.replace(/\/+$/, '') || DEVELOPMENT_API_URL;
}
