import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Member } from '../../api/members';
import { describeRights } from '../../components/accounts/accountTexts';
import { Avatar } from '../../components/ui/Avatar';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { StatusPill } from '../../components/ui/StatusPill';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { formatDate } from '../../utils/dates';
import { allowEmailWrapping } from '../../utils/emailWrapping';

const ROLE_TONES = {
  owner: 'accent',
  admin: 'info',
  member: 'neutral',
} as const;

interface MemberRowProps {
  member: Member;
  /** Aligns the pill of a row without a chevron with the pills of rows that have one. */
  reservesChevronSpace: boolean;
  onPress?: () => void;
}

export function MemberRow({
  member,
  reservesChevronSpace,
  onPress,
}: MemberRowProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const name = member.name ?? member.email;
  const rowProps = {
    subtitleVariant: 'caption',
    wrapsTrailing: true,
    onPress,
  } as const;

  if (member.status === 'invited') {
    return (
      <ListRow
        {...rowProps}
        leading={
          !isNarrow && (
            <IconTile icon="mail-outline" tone="neutral" shape="circle" />
          )
        }
        title={allowEmailWrapping(member.email, 'rowTitle')}
        subtitle={t('business.members.invitedOn', {
          date: formatDate(member.invitedAt),
        })}
        trailing={
          member.isInvitationExpired ? (
            <StatusPill tone="danger" label={t('business.members.expired')} />
          ) : (
            <StatusPill tone="warning" label={t('business.members.invited')} />
          )
        }
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      leading={
        !isNarrow && <Avatar name={name} isSolid={member.isCurrentUser} />
      }
      title={
        member.isCurrentUser
          ? t('business.members.currentUser', { name })
          : name
      }
      subtitle={allowEmailWrapping(member.email)}
      trailing={
        <View style={reservesChevronSpace && !onPress && styles.chevronSpace}>
          <StatusPill
            tone={ROLE_TONES[member.role]}
            label={describeRights(member, t)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  chevronSpace: { marginRight: 26 },
});
