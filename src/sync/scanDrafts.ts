import i18next from 'i18next';

import {
  INITIAL_TRANSFER_STATE,
  type QueuedUpload,
  type ScanDraft,
} from '../store/uploadQueueSlice';
import { formatDate, getToday } from '../utils/dates';

export function getDefaultScanName(): string {
  return i18next.t('scan.review.defaultName', { date: formatDate(getToday()) });
}

/** Returns the upload that replaces `draft`. It has the same client id and the same files. */
export function convertDraftToUpload({
  pages,
  name,
  ...ids
}: ScanDraft): QueuedUpload {
  return {
    ...ids,
    name: name.trim() || getDefaultScanName(),
    sizeBytes: pages.reduce((sum, page) => sum + page.sizeBytes, 0),
    content: { source: 'scan', pages, hasDefaultName: name.trim() === '' },
    ...INITIAL_TRANSFER_STATE,
  };
}
