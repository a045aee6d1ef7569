import { useTranslation } from 'react-i18next';

import { useMembers } from '../../api/members';
import { describeRights } from '../accounts/accountTexts';
import { Avatar } from '../ui/Avatar';
import { ErrorAlert } from '../ui/ErrorAlert';
import { Field } from '../ui/Field';
import { InlineAlert } from '../ui/InlineAlert';
import { ListGroup } from '../ui/ListGroup';
import { ListPlaceholder } from '../ui/ListPlaceholder';
import { RadioRow } from '../ui/RadioRow';

type Recipient = { userId: string; name: string };

interface MemberPickerProps {
  selectedUserId: string | undefined;
  error?: string;
  onSelect: (recipient: Recipient) => void;
}

/** Picks one of the account's other active members. */
export function MemberPicker({
  selectedUserId,
  error,
  onSelect,
}: MemberPickerProps) {
  const { t } = useTranslation();
  const membersQuery = useMembers();

  if (!membersQuery.data) {
    return membersQuery.error ? (
      <ErrorAlert error={membersQuery.error} />
    ) : (
      <ListPlaceholder rowCount={2} />
    );
  }
  const recipients = membersQuery.data.flatMap(
    ({ userId, name, role, access, status, isCurrentUser }) =>
      userId && name && status === 'active' && !isCurrentUser
        ? [{ userId, name, role, access }]
        : [],
  );

  return (
    <Field label={t('postbox.forward.recipient')} isLabelHidden error={error}>
      {recipients.length === 0 ? (
        <InlineAlert message={t('postbox.forward.noMembers')} />
      ) : (
        <ListGroup
          role="radiogroup"
          aria-label={t('postbox.forward.recipient')}
        >
          {recipients.map(recipient => (
            <RadioRow
              key={recipient.userId}
              title={recipient.name}
              subtitle={describeRights(recipient, t)}
              leading={<Avatar name={recipient.name} />}
              isSelected={recipient.userId === selectedUserId}
              onPress={() => onSelect(recipient)}
            />
          ))}
        </ListGroup>
      )}
    </Field>
  );
}
