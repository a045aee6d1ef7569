import type { DocumentDetail, DocumentSummary } from '../../src/api/documents';
import type { Partner } from '../../src/api/partners';
import type { SearchHit } from '../../src/api/search';
import type { Tag } from '../../src/api/tags';

export const DOCUMENT_ID = 'document-1';

/** The result also serves as a `DocumentSummary`. */
export function buildDocument(
  overrides: Partial<DocumentDetail> = {},
): DocumentDetail {
  return {
    id: DOCUMENT_ID,
    title: 'Household policy',
    senderName: 'Firnova Versicherungen',
    senderPartnerId: null,
    documentDate: null,
    category: null,
    taxYear: null,
    deadline: null,
    source: 'email',
    status: 'new',
    mimeType: 'application/pdf',
    pageCount: 3,
    extractionStatus: 'completed',
    hasThumbnail: false,
    renditionVersion: 0,
    isInvoice: false,
    hasScheduledPayment: false,
    receiptAmount: null,
    mayDelete: true,
    isUnread: false,
    commentCount: 0,
    receivedAt: '2026-01-09T07:05:00Z',
    returnedAt: null,
    archivedAt: null,
    deletedAt: null,
    purgeAt: null,
    assignee: null,
    isAssignedToMe: false,
    reminder: null,
    tags: [],
    invoice: null,
    fileName: 'Household policy.pdf',
    originalFileName: 'policy.pdf',
    sizeBytes: 421_888,
    original: null,
    canEditPages: true,
    deadlineQuote: null,
    hasViewerPdf: true,
    sharedFile: {
      isOriginal: true,
      fileName: 'Household policy.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 421_888,
    },
    extractedPageLimit: null,
    mail: null,
    skippedAttachmentNames: [],
    comments: [],
    history: [],
    suggestedTags: [],
    canBlockSender: false,
    ...overrides,
  };
}

export function buildInvoiceChip(
  overrides: Partial<DocumentSummary['invoice']> = {},
): DocumentSummary['invoice'] {
  return {
    invoiceId: 'invoice-1',
    status: 'open',
    amount: '248.65',
    currency: 'CHF',
    dueDate: null,
    isOverdue: false,
    needsCheck: false,
    invoiceCount: 1,
    ...overrides,
  };
}

/** The id is the name in lower case. */
export function buildTag(name: string, documentCount = 0): Tag {
  return { id: name.toLowerCase(), name, documentCount };
}

export function buildPartner(overrides: Partial<Partner> = {}): Partner {
  return {
    id: 'partner-1',
    name: 'Aarlicht Energie AG',
    kind: 'company',
    iban: null,
    email: null,
    documentCount: 0,
    ...overrides,
  };
}

export function buildSearchHit(
  document: DocumentSummary,
  snippet: SearchHit['snippet'] = [],
): SearchHit {
  return {
    document,
    title: [{ text: document.title, isMatch: false }],
    sender: [{ text: document.senderName ?? '', isMatch: false }],
    snippet,
  };
}
