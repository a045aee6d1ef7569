import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useInvalidateAfterEvent } from '../../../api/invalidation';
import { PostboxAddressCard } from '../../../components/accounts/PostboxAddressCard';
import { AppBar } from '../../../components/ui/AppBar';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Section } from '../../../components/ui/Section';
import { useBottomToasts } from '../../../hooks/useBottomToasts';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { BlockedSenderSection } from './BlockedSenderSection';
import { NewAddressSection } from './NewAddressSection';

const FORWARDING_METHODS = [
  { method: 'manual', icon: 'arrow-redo-outline' },
  { method: 'rule', icon: 'funnel-outline' },
  { method: 'direct', icon: 'business-outline' },
] as const;

export function PostboxAddressScreen() {
  const { t } = useTranslation();
  const seesAllMail = useHasPermission('view_all_mail');
  const invalidateAfterEvent = useInvalidateAfterEvent();
  const scrollView = useRef<ScrollView>(null);
  useBottomToasts();

  return (
    <Screen>
      <AppBar title={t('postboxAddress.title')} />
      <ScrollContent
        ref={scrollView}
        onRefresh={() =>
          invalidateAfterEvent('account_changed', 'blocked_sender_changed')
        }
      >
        <PostboxAddressCard buttonVariant="filled" />
        <Section title={t('postboxAddress.methods.title')}>
          <ListGroup>
            {FORWARDING_METHODS.map(({ method, icon }) => (
              <ListRow
                key={method}
                icon={icon}
                title={t(`postboxAddress.methods.${method}.title`)}
                subtitle={t(`postboxAddress.methods.${method}.subtitle`)}
              />
            ))}
          </ListGroup>
        </Section>
        {seesAllMail && <BlockedSenderSection />}
        <NewAddressSection
          onReplaced={() => scrollView.current?.scrollTo({ y: 0 })}
        />
      </ScrollContent>
    </Screen>
  );
}
