import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Invoice } from '../../../api/invoices';
import { CommentBubble } from '../../../components/documents/CommentBubble';
import {
  describeAssignee,
  describeCheck,
} from '../../../components/invoices/invoiceTexts';
import { Icon } from '../../../components/ui/Icon';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { formatShortTimestamp } from '../../../utils/dates';

interface InvoiceCollaborationProps {
  invoice: Invoice;
}

/** Who has checked the invoice, whom it is assigned to, and the latest comment on its document. */
export function InvoiceCollaboration({ invoice }: InvoiceCollaborationProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documentId, checkedAt, latestComment } = invoice;
  const checkText = describeCheck(invoice, t);
  const assigneeText = describeAssignee(invoice, t);

  return (
    <>
      {(checkText || assigneeText) && (
        <ListGroup>
          {checkText && checkedAt && (
            <ListRow
              accessible
              leading={<Icon name="checkmark-circle" color="success" />}
              title={checkText}
              value={formatShortTimestamp(checkedAt)}
            />
          )}
          {assigneeText && (
            <ListRow
              leading={<Icon name="person-outline" color="tertiary" />}
              title={assigneeText}
            />
          )}
        </ListGroup>
      )}
      {latestComment && documentId && (
        <Section
          title={t('collaboration.latestComment')}
          action={{
            label: t('collaboration.showComments', {
              count: invoice.commentCount,
            }),
            onPress: () =>
              navigation.navigate('DocumentDetail', { documentId }),
          }}
        >
          <CommentBubble comment={latestComment} />
        </Section>
      )}
    </>
  );
}
