import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecentRecipients } from '../../api/forwarding';
import { usePartners } from '../../api/partners';
import { useFuzzySearch } from '../../hooks/useFuzzySearch';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';

const SEARCH_KEYS = ['name', 'email'];
const MAX_VISIBLE_RECIPIENTS = 4;

interface RecipientSuggestionsProps {
  typedText: string;
  onSelect: (email: string) => void;
}

/** Offers the recent recipients, then the partners, that match `typedText`. */
export function RecipientSuggestions({
  typedText,
  onSelect,
}: RecipientSuggestionsProps) {
  const { t } = useTranslation();
  const recipients = useRecipients();
  const matches = useFuzzySearch(recipients, SEARCH_KEYS, typedText);
  const isComplete = recipients.some(
    ({ email }) => email === typedText.trim().toLowerCase(),
  );

  if (matches.length === 0 || isComplete) {
    return null;
  }
  return (
    <ChipGroup role="group" aria-label={t('partners.recipientSuggestions')}>
      {matches.slice(0, MAX_VISIBLE_RECIPIENTS).map(recipient => (
        <Chip
          key={recipient.email}
          icon={recipient.isRecent ? 'time-outline' : 'people-outline'}
          label={recipient.name ?? recipient.email}
          onPress={() => onSelect(recipient.email)}
        />
      ))}
    </ChipGroup>
  );
}

function useRecipients() {
  const { data: recentAddresses } = useRecentRecipients();
  const { data: partners } = usePartners();

  return useMemo(() => {
    const namesByAddress = new Map<string, string>();
    for (const { email, name } of partners ?? []) {
      if (email) {
        namesByAddress.set(email.toLowerCase(), name);
      }
    }
    const addresses = new Set([
      ...(recentAddresses ?? []),
      ...namesByAddress.keys(),
    ]);
    return [...addresses].map(email => ({
      email,
      name: namesByAddress.get(email),
      isRecent: recentAddresses?.includes(email),
    }));
  }, [recentAddresses, partners]);
}
