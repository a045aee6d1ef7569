import { useMemo } from 'react';

import { usePartners, useSenders } from '../../api/partners';
import { compareByName } from './compareByName';
import type { SenderOption } from './SenderSheet';

/** Returns the partners and the senders without a partner, whose `id` is their key, by name. */
export function useSenderOptions(): SenderOption[] {
  const { data: partners } = usePartners();
  const { data: senders } = useSenders();

  return useMemo(
    () =>
      [
        ...(partners ?? []),
        ...(senders ?? []).map(({ key, name }) => ({ id: key, name })),
      ].sort(compareByName),
    [partners, senders],
  );
}
