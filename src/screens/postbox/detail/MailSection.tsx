import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ui/ListGroup';
import { PropertyRow } from '../../../components/ui/PropertyRow';
import { Section } from '../../../components/ui/Section';
import type { DocumentMail } from './documentMail';
import { MailBody } from './MailBody';
import { MailFromRow } from './MailFromRow';
import { useCollapse } from './useCollapse';

const COLLAPSED_LINE_COUNT = 6;
const COLLAPSED_CHARACTER_COUNT = 280;

interface MailSectionProps {
  mail: DocumentMail;
}

/** The e-mail that delivered a document. */
export function MailSection({ mail }: MailSectionProps) {
  const { t } = useTranslation();
  const { fromAddress, statedSenderAddress, subject, body, coverNote } = mail;
  const { isCollapsed, toggleAction } = useCollapse(
    body.length > COLLAPSED_CHARACTER_COUNT ||
      body.split('\n').length > COLLAPSED_LINE_COUNT,
  );

  return (
    <Section title={t('postbox.mail.title')} action={toggleAction}>
      <ListGroup>
        <MailFromRow
          address={fromAddress ?? t('postbox.mail.unknownAddress')}
          isVerified={mail.isFromVerified}
        />
        {statedSenderAddress !== null &&
          statedSenderAddress !== fromAddress && (
            <PropertyRow
              label={t('postbox.mail.statedSender')}
              value={statedSenderAddress}
              layout="stacked"
            />
          )}
        {subject ? (
          <PropertyRow
            label={t('postbox.mail.subject')}
            value={subject}
            layout="stacked"
          />
        ) : null}
        {body ? (
          <MailBody
            mail={mail}
            maxLineCount={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
          />
        ) : null}
        {coverNote ? (
          <PropertyRow
            label={t('postbox.mail.coverNote')}
            value={coverNote}
            layout="stacked"
          />
        ) : null}
      </ListGroup>
    </Section>
  );
}
