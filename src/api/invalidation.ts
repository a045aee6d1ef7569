import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useContext } from 'react';
import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import type { ApiClient } from './client';
import {
  createDocumentRefresher,
  type RefreshDocuments,
} from './documentRefresher';
import { restartQueries } from './pendingRequests';
import {
  type AccountResource,
  ACCOUNTS_KEY,
  createAccountKey,
  UPCOMING_DATES_KEY,
} from './queryKeys';
import type { Schemas } from './types';

export type AccountEventType = Schemas['AccountEvent']['type'];

export interface ResourceEvent {
  type: AccountEventType;
  /** Absent if any number of resources may have changed. */
  resourceId?: string | null;
}

export interface AccountEvent extends ResourceEvent {
  accountId: string;
}

export type InvalidateAfterEvents = (
  accountId: string,
  events: ResourceEvent[],
) => Promise<void>;

/** What each event refetches whole. A `document_changed` with an id refreshes only that document. */
const RESOURCES_BY_EVENT_TYPE: Record<
  AccountEventType,
  (AccountResource | 'accounts')[]
> = {
  document_changed: ['documents', 'search', 'invoices', 'invoiceMatches'],
  invoice_changed: ['invoices', 'invoiceMatches'],
  bank_account_changed: ['bankAccounts'],
  balance_changed: ['transactionAccount', 'accounts'],
  tag_changed: [
    'tags',
    'documents',
    'search',
    'searchHistory',
    'invoiceMatches',
  ],
  tag_list_changed: ['tags', 'search', 'invoiceMatches'],
  partner_changed: [
    'partners',
    'documents',
    'search',
    'searchHistory',
    'invoiceMatches',
  ],
  partner_list_changed: ['partners', 'search', 'invoiceMatches'],
  blocked_sender_changed: ['blockedSenders', 'documents'],
  member_changed: ['members', 'accounts', 'documents'],
  account_changed: ['accounts'],
  membership_revoked: ['accounts'],
};

const UPCOMING_DATE_EVENT_TYPES: AccountEventType[] = [
  'document_changed',
  'invoice_changed',
  'member_changed',
  'membership_revoked',
];

export function changesUpcomingDates({ type }: ResourceEvent): boolean {
  return UPCOMING_DATE_EVENT_TYPES.includes(type);
}

export const ACCOUNT_EVENT_TYPES = Object.keys(
  RESOURCES_BY_EVENT_TYPE,
) as AccountEventType[];

/** Returns the one function that refreshes cached data, after a live event as after a mutation. */
export function createInvalidator(
  queryClient: QueryClient,
  api: ApiClient,
): InvalidateAfterEvents {
  const refreshersByAccountId: Record<string, RefreshDocuments> = {};

  function refreshDocuments(accountId: string, documentIds: string[]) {
    refreshersByAccountId[accountId] ??= createDocumentRefresher(
      queryClient,
      api,
      accountId,
    );
    return refreshersByAccountId[accountId](documentIds);
  }

  return async (accountId, events) => {
    const documentIds: string[] = [];
    const resources = new Set<AccountResource | 'accounts'>();
    for (const { type, resourceId } of events) {
      if (type === 'document_changed' && resourceId) {
        documentIds.push(resourceId);
      } else {
        // A newer server can emit types that this release does not know.
        RESOURCES_BY_EVENT_TYPE[type]?.forEach(name => resources.add(name));
      }
    }

    const refreshes = [...resources].map(resource =>
      restartQueries(
        queryClient,
        resource === 'accounts'
          ? ACCOUNTS_KEY
          : createAccountKey(accountId, resource),
      ),
    );
    if (documentIds.length > 0) {
      refreshes.push(refreshDocuments(accountId, documentIds));
    }
    await Promise.all(refreshes);
  };
}

export const InvalidatorContext = createContext<InvalidateAfterEvents | null>(
  null,
);

export function useInvalidator(): InvalidateAfterEvents {
  const invalidateAfterEvents = useContext(InvalidatorContext);
  if (!invalidateAfterEvents) {
    throw new Error('useInvalidator requires a LiveUpdatesProvider ancestor');
  }
  return invalidateAfterEvents;
}

/** Lets a mutation refresh the active account's data without waiting for the live event. */
export function useInvalidateAfterEvent() {
  const invalidateAfterEvents = useInvalidator();
  const accountId = useActiveAccountId();
  const queryClient = useQueryClient();
  return useCallback(
    (...eventsOrTypes: (AccountEventType | ResourceEvent)[]) => {
      const events = eventsOrTypes.map(event =>
        typeof event === 'string' ? { type: event } : event,
      );
      // The user may leave the app at once. No screen shows these dates, so no mutation waits.
      if (events.some(changesUpcomingDates)) {
        restartQueries(queryClient, UPCOMING_DATES_KEY);
      }
      return invalidateAfterEvents(accountId, events);
    },
    [invalidateAfterEvents, accountId, queryClient],
  );
}

export function createDocumentEvent(documentId: string): ResourceEvent {
  return { type: 'document_changed', resourceId: documentId };
}
