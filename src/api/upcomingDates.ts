import { useQuery } from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { UPCOMING_DATES_KEY } from './queryKeys';
import type { Schemas } from './types';

export type UpcomingDates = Schemas['UpcomingDates'];

/** Reads the due dates, the reminders and the unread count of all of the user's accounts. */
export function useUpcomingDates(isEnabled: boolean) {
  const api = useApi();

  return useQuery({
    queryKey: UPCOMING_DATES_KEY,
    queryFn: ({ signal }) => api.get('/me/upcoming-dates', { signal }),
    enabled: isEnabled,
  });
}
