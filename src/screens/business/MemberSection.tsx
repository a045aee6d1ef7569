import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../api/members';
import { ListGroup } from '../../components/ui/ListGroup';
import { Section } from '../../components/ui/Section';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';

interface MemberSectionProps {
  members: Member[];
}

export function MemberSection({ members }: MemberSectionProps) {
  const { t } = useTranslation();
  const [selectedMemberId, setSelectedMemberId] = useState<string | null>(null);
  const selectedMember = members.find(
    ({ id, canManage }) => canManage && id === selectedMemberId,
  );

  return (
    <Section title={t('business.members.title')}>
      <ListGroup>
        {members.map(member => (
          <MemberRow
            key={member.id}
            member={member}
            reservesChevronSpace={members.some(({ canManage }) => canManage)}
            onPress={
              member.canManage
                ? () => setSelectedMemberId(member.id)
                : undefined
            }
          />
        ))}
      </ListGroup>
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          onClose={() => setSelectedMemberId(null)}
        />
      )}
    </Section>
  );
}
