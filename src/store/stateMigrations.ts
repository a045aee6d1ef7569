import { z } from 'zod';

import { DEFAULT_APP_LOCK } from './preferencesSlice';
import type { PersistedSliceName } from './stateSchemas';

export const STATE_VERSION = 3;

/** Release 1.0.0 stored no version. */
const versionSchema = z.object({ version: z.number().default(1) });

const version1ScanSchema = z.object({
  clientId: z.string(),
  content: z.object({ pageRotations: z.array(z.number()) }),
});

function migrateVersion1Upload(upload: object): object {
  const scan = version1ScanSchema.safeParse(upload).data;
  const pages = scan?.content.pageRotations.map((rotation, index) => ({
    path: `uploads/${scan.clientId}-part-${index}`,
    rotation,
  }));
  return {
    ...upload,
    ...(pages && { content: { source: 'scan', pages } }),
    // Version 1 did not record whether a transfer had begun.
    mayHaveArrived: true,
  };
}

const version1QueueSchema = z
  .object({ uploads: z.array(z.looseObject({}).catch({})) })
  .transform(({ uploads }) => ({
    uploads: uploads.map(migrateVersion1Upload),
    scanDrafts: [],
  }));

const version2PreferencesSchema = z
  .looseObject({})
  .transform(preferences => ({ ...preferences, ...DEFAULT_APP_LOCK }));

/** Converts the `storedState` of a slice to `STATE_VERSION`. The caller validates the result. */
export function migrateState(
  sliceName: PersistedSliceName,
  storedState: unknown,
): unknown {
  const version = versionSchema.safeParse(storedState).data?.version;
  if (sliceName === 'uploadQueue' && version === 1) {
    return version1QueueSchema.safeParse(storedState).data;
  }
  if (sliceName === 'preferences' && (version === 1 || version === 2)) {
    return version2PreferencesSchema.safeParse(storedState).data;
  }
  return storedState;
}
