import { toZurichDate } from '../utils/dates';
import type { DocumentSummary } from './documents';

export const POSTBOX_FILTERS = [
  'postbox',
  'unread',
  'assigned',
  'reminders',
] as const;

export const DOCUMENT_VIEWS = [...POSTBOX_FILTERS, 'archive', 'trash'] as const;

export type PostboxFilter = (typeof POSTBOX_FILTERS)[number];
export type DocumentView = (typeof DOCUMENT_VIEWS)[number];

/** Returns whether the server lists `document` in `view`. */
export function isInView(
  document: DocumentSummary,
  view: DocumentView,
): boolean {
  if (document.deletedAt) {
    return view === 'trash';
  }
  const isArchived = document.status === 'archived';
  return {
    postbox: !isArchived,
    unread: !isArchived && document.isUnread,
    assigned: !isArchived && document.isAssignedToMe,
    reminders: getReminderState(document) !== null,
    archive: isArchived,
    trash: false,
  }[view];
}

/** Returns the time by which the postbox sorts and groups `document`. */
export function getPostboxTime(document: DocumentSummary): string {
  return document.returnedAt ?? document.receivedAt;
}

/** A reminder that was sent is due until its document is processed or archived. */
export function getReminderState({
  reminder,
  status,
}: DocumentSummary): 'due' | 'pending' | null {
  if (!reminder) {
    return null;
  }
  if (reminder.lastDueDate && status === 'new') {
    return 'due';
  }
  return reminder.dueDate === reminder.lastDueDate ? null : 'pending';
}

/** Returns the ISO date by which the archive sorts: that of the document, else of its arrival. */
export function getSortDate(document: DocumentSummary): string {
  return document.documentDate ?? toZurichDate(document.receivedAt);
}
