import { useTranslation } from 'react-i18next';

import type { PostboxFilter } from '../../api/documentViews';
import { Button } from '../../components/ui/Button';
import type { IllustrationBadge } from '../../components/ui/Illustration';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StateMessage } from '../../components/ui/StateMessage';
import type { RefreshHandler } from '../../components/ui/useRefreshControl';

const BADGES = {
  unread: { icon: 'checkmark', tone: 'success' },
  assigned: { icon: 'person', tone: 'accent' },
  reminders: { icon: 'alarm', tone: 'accent' },
} as const satisfies Record<string, IllustrationBadge>;

interface EmptyFilterProps {
  filter: Exclude<PostboxFilter, 'postbox'>;
  onRefresh: RefreshHandler;
  onShowAll: () => void;
}

export function EmptyFilter({
  filter,
  onRefresh,
  onShowAll,
}: EmptyFilterProps) {
  const { t } = useTranslation();

  return (
    <ScrollContent onRefresh={onRefresh}>
      <StateMessage
        illustration="mail"
        badge={BADGES[filter]}
        title={t(`reminders.emptyFilter.${filter}.title`)}
        body={t(`reminders.emptyFilter.${filter}.body`)}
      >
        <Button
          variant="tinted"
          label={t('reminders.emptyFilter.showAll')}
          onPress={onShowAll}
        />
      </StateMessage>
    </ScrollContent>
  );
}
