import { isSameISOWeek } from 'date-fns/isSameISOWeek';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import type { DocumentSummary } from '../../api/documents';
import { getPostboxTime } from '../../api/documentViews';
import {
  addCalendarDays,
  formatMonth,
  getMonthKey,
  toZurichDate,
} from '../../utils/dates';

export type PostboxEntry =
  | { type: 'header'; key: string; title: string }
  | { type: 'document'; key: string; document: DocumentSummary };

type GroupOptions = { today: string; t: TFunction; language: string };

// Every live update regroups all loaded rows, and the time zone conversion is a native call.
const receivedDates = new WeakMap<DocumentSummary, string>();

/** Inserts a header before each date group of `documents`, which are sorted newest first. */
export function groupByDate(
  documents: DocumentSummary[],
  { today, t, language }: GroupOptions,
): PostboxEntry[] {
  const entries: PostboxEntry[] = [];
  let currentGroupKey: string | undefined;

  for (const document of documents) {
    const date = getReceivedDate(document);
    const relativeGroup = findRelativeGroup(date, today);
    const groupKey = relativeGroup ?? getMonthKey(date);
    if (groupKey !== currentGroupKey) {
      const title = relativeGroup
        ? t(`postbox.groups.${relativeGroup}`)
        : formatMonth(date, language);
      entries.push({ type: 'header', key: groupKey, title });
      currentGroupKey = groupKey;
    }
    entries.push({ type: 'document', key: document.id, document });
  }
  return entries;
}

export function groupUnderTitle(
  documents: DocumentSummary[],
  title: string,
): PostboxEntry[] {
  return [
    { type: 'header', key: title, title },
    ...documents.map((document): PostboxEntry => ({
      type: 'document',
      key: document.id,
      document,
    })),
  ];
}

function getReceivedDate(document: DocumentSummary): string {
  const date =
    receivedDates.get(document) ?? toZurichDate(getPostboxTime(document));
  receivedDates.set(document, date);
  return date;
}

function findRelativeGroup(date: string, today: string) {
  // The server's clock can be ahead of the phone's.
  if (date >= today) {
    return 'today';
  }
  if (date === addCalendarDays(today, -1)) {
    return 'yesterday';
  }
  if (isSameISOWeek(parseISO(date), parseISO(today))) {
    return 'thisWeek';
  }
  return getMonthKey(date) === getMonthKey(today) ? 'thisMonth' : null;
}
