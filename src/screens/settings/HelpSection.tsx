import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/ui/Icon';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { useOpenOperatorPage } from '../../hooks/useOpenOperatorPage';

const ROWS = [
  { page: 'help', icon: 'help-circle-outline' },
  { page: 'terms', icon: 'document-text-outline' },
  { page: 'privacy', icon: 'eye-off-outline' },
] as const;

export function HelpSection() {
  const { t } = useTranslation();
  const openPage = useOpenOperatorPage();

  return (
    <Section title={t('legal.title')}>
      <ListGroup>
        {ROWS.map(({ page, icon }) => (
          <ListRow
            key={page}
            role="link"
            icon={icon}
            title={t(`legal.pages.${page}`)}
            hasChevron={false}
            indicator={<Icon name="open-outline" size={18} color="tertiary" />}
            onPress={() => openPage(page)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
