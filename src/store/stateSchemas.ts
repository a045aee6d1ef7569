import { z } from 'zod';

import { LANGUAGES } from '../i18n/languages';
import type { UploadErrorCode } from './uploadQueueSlice';

const pageSchema = z.object({
  path: z.templateLiteral(['uploads/', z.string()]),
  rotation: z.number(),
});

const identitySchema = z.object({
  clientId: z.string(),
  userId: z.string(),
  accountId: z.string(),
  name: z.string(),
});

const queuedUploadSchema = identitySchema.extend({
  sizeBytes: z.number(),
  content: z.discriminatedUnion('source', [
    z.object({ source: z.literal('upload'), mimeType: z.string() }),
    z.object({
      source: z.literal('scan'),
      pages: z.array(pageSchema),
      hasDefaultName: z.boolean().optional(),
    }),
  ]),
  mayHaveArrived: z.boolean(),
  failureCount: z.number(),
  errorCode: z
    .custom<UploadErrorCode>(code => typeof code === 'string')
    .nullable(),
  nextAttemptAt: z.number().nullable(),
});

const scanDraftSchema = identitySchema.extend({
  pages: z.array(pageSchema.extend({ sizeBytes: z.number() })),
});

/** Keeps the valid entries of a list. `recoverUploads` finds the files of the others. */
function createEntryListSchema<Entry>(entrySchema: z.ZodType<Entry>) {
  return z
    .array(z.unknown())
    .transform(entries =>
      entries.flatMap(entry => entrySchema.safeParse(entry).data ?? []),
    );
}

/** The current format of each persisted slice. A change needs a step in stateMigrations.ts. */
export const STATE_SCHEMAS = {
  activeAccount: z.object({ accountId: z.string().nullable() }),
  preferences: z.object({
    appearance: z.enum(['light', 'dark', 'system']),
    language: z.enum(LANGUAGES).nullable(),
    isAppLockEnabled: z.boolean(),
    appLockDelaySeconds: z.number(),
  }),
  uploadQueue: z.object({
    uploads: createEntryListSchema(queuedUploadSchema),
    scanDrafts: createEntryListSchema(scanDraftSchema),
  }),
};

export type PersistedSliceName = keyof typeof STATE_SCHEMAS;
