import { z } from 'zod';

/** Increment it when a cached response changes shape, and extend the migrations below. */
export const CACHE_VERSION = 2;

function createPagedSchema(itemSchema: z.ZodType) {
  return z.looseObject({
    pages: z.array(z.looseObject({ items: z.array(itemSchema) })),
  });
}

function createExtendingSchema(newFields: object) {
  return z.looseObject({}).transform(data => ({ ...data, ...newFields }));
}

const NEW_DOCUMENT_FIELDS = {
  category: null,
  deadline: null,
  documentDate: null,
  hasScheduledPayment: false,
  isAssignedToMe: false,
  mayDelete: false,
  receiptAmount: null,
  reminder: null,
  returnedAt: null,
  renditionVersion: 0,
  taxYear: null,
};

/** `senderAddress` could come from the mail's body, so it is not the From header. */
const version1MailSchema = z
  .looseObject({ senderAddress: z.string().nullable() })
  .transform(({ senderAddress, ...mail }) => ({
    ...mail,
    coverNote: null,
    fromAddress: null,
    isFromVerified: false,
    links: [],
    statedSenderAddress: senderAddress,
  }));

/**
 * Converts the data that release 1.0.0 cached, by query name. A new field gets a value that offers
 * no action until the refetch. Queries without an entry, such as invoice details, are discarded.
 */
const VERSION_1_MIGRATIONS: Record<string, z.ZodType | undefined> = {
  accounts: z.array(
    z.looseObject({ permissions: z.array(z.string()) }).transform(account => ({
      ...account,
      access: 'full',
      businessAddress: null,
      forwardingLimitBytes: Number.MAX_SAFE_INTEGER,
      isTransactionAccountEnabled: true,
      mailRefusal: null,
      // Every member of release 1.0.0 had these.
      permissions: [
        ...account.permissions,
        'change_content',
        'manage_directory',
        'view_all_mail',
      ],
      planEnd: null,
      redirectAddress: null,
      uncoveredReversalChf: '0.00',
      visibilityVersion: 0,
    })),
  ),
  profile: z
    .looseObject({
      notifications: createExtendingSchema({
        documentReminder: true,
        paymentOverdue: true,
      }),
    })
    .transform(profile => ({
      ...profile,
      nextLetterAt: null,
      recoveryUsableFrom: null,
    })),
  'documents/list': createPagedSchema(
    createExtendingSchema(NEW_DOCUMENT_FIELDS),
  ),
  'documents/detail': z
    .looseObject({
      history: z.array(
        createExtendingSchema({ changes: [], detailChanges: [] }),
      ),
      mail: version1MailSchema.nullable(),
    })
    .transform(({ canDelete, ...document }) => ({
      ...document,
      ...NEW_DOCUMENT_FIELDS,
      canBlockSender: false,
      canEditPages: false,
      deadlineQuote: null,
      original: null,
      sharedFile: {
        isOriginal: true,
        fileName: document.fileName,
        mimeType: document.mimeType,
        sizeBytes: document.sizeBytes,
      },
      hasScheduledPayment: !canDelete,
    })),
  'invoices/list': createPagedSchema(
    z
      .looseObject({
        document: createExtendingSchema({ renditionVersion: 0 }).nullable(),
      })
      .transform(invoice => ({
        ...invoice,
        assignee: null,
        checkedAt: null,
        checkedBy: null,
        checkedVersion: null,
        commentCount: 0,
        exportDate: null,
        extractedValues: {},
        isManual: false,
        latestComment: null,
        repeatInterval: null,
        unpaidCopyId: null,
      })),
  ),
  'invoices/summary': createExtendingSchema({ uncountedSlipCount: 0 }),
};

/** Returns `data` in the format of `CACHE_VERSION`, or undefined if it cannot be converted. */
export function migrateQueryData(
  version: number,
  [root, , resource, kind]: readonly unknown[],
  data: unknown,
): unknown {
  if (version === 1) {
    const queryName = resource ? `${resource}/${kind}` : `${root}`;
    return VERSION_1_MIGRATIONS[queryName]?.safeParse(data).data;
  }
  return version === CACHE_VERSION ? data : undefined;
}
