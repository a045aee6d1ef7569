import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DocumentDetail } from '../../../api/documents';
import { AppText } from '../../../components/ui/AppText';
import { ListGroup } from '../../../components/ui/ListGroup';
import { PropertyRow } from '../../../components/ui/PropertyRow';
import { Section } from '../../../components/ui/Section';
import { spacing } from '../../../theme/tokens';
import { useCollapse } from './useCollapse';

const COLLAPSED_LINE_COUNT = 6;
const COLLAPSED_CHARACTER_COUNT = 280;

interface MailSectionProps {
  mail: NonNullable<DocumentDetail['mail']>;
}

/** The e-mail that delivered a document. */
export function MailSection({ mail }: MailSectionProps) {
  const { t } = useTranslation();
  const body = mail.body?.trim() ?? '';
  const { isCollapsed, toggleAction } = useCollapse(
    body.length > COLLAPSED_CHARACTER_COUNT ||
      body.split('\n').length > COLLAPSED_LINE_COUNT,
  );

  return (
    <Section title={t('postbox.mail.title')} action={toggleAction}>
      <ListGroup>
        <PropertyRow
          label={t('postbox.mail.from')}
          value={mail.senderAddress || t('postbox.detail.unknownSender')}
          layout="stacked"
        />
        {mail.subject ? (
          <PropertyRow
            label={t('postbox.mail.subject')}
            value={mail.subject}
            layout="stacked"
          />
        ) : null}
        {body ? (
          <View style={styles.body}>
            <AppText
              variant="label"
              color="secondary"
              selectable={!isCollapsed}
              numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
            >
              {body}
            </AppText>
          </View>
        ) : null}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.md, paddingVertical: spacing.row },
});
