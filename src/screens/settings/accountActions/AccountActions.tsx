import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useActiveAccount } from '../../../api/ActiveAccountContext';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { LeaveSheet } from './LeaveSheet';

export function AccountActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions, role } = useActiveAccount();
  const leaveSheet = useDisclosure();
  const canEdit = permissions.includes('edit_account');
  const canLeave = role !== 'owner';

  if (!canEdit && !canLeave) {
    return null;
  }
  return (
    <Section title={t('accountActions.title')}>
      <ListGroup>
        {canEdit && (
          <ListRow
            icon="create-outline"
            title={t('accountActions.edit.title')}
            onPress={() => navigation.navigate('EditBusiness')}
          />
        )}
        {permissions.includes('hand_over_account') && (
          <ListRow
            icon="swap-horizontal-outline"
            title={t('accountActions.handover.title')}
            onPress={() => navigation.navigate('HandOverAccount')}
          />
        )}
        {canLeave && (
          <ListRow
            icon="exit-outline"
            title={t('accountActions.leave.action')}
            isDestructive
            onPress={leaveSheet.open}
          />
        )}
      </ListGroup>
      {leaveSheet.isOpen && <LeaveSheet onClose={leaveSheet.close} />}
    </Section>
  );
}
