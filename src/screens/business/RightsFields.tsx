import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AssignableRole } from '../../api/members';
import { FieldLabel } from '../../components/ui/FieldLabel';
import { ListGroup } from '../../components/ui/ListGroup';
import { RadioCard } from '../../components/ui/RadioCard';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { spacing } from '../../theme/tokens';

const ASSIGNABLE_ROLES: AssignableRole[] = ['member', 'admin'];

export interface MemberRights {
  role: AssignableRole;
  mayPayInvoices: boolean;
}

interface RightsFieldsProps {
  rights: MemberRights;
  onChange: (change: Partial<MemberRights>) => void;
}

export function RightsFields({ rights, onChange }: RightsFieldsProps) {
  const { t } = useTranslation();

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('business.rights.role')}
        style={styles.roles}
      >
        <FieldLabel>{t('business.rights.role')}</FieldLabel>
        {ASSIGNABLE_ROLES.map(role => (
          <RadioCard
            key={role}
            title={t(`common.roles.${role}`)}
            subtitle={t(`business.rights.descriptions.${role}`)}
            isSelected={role === rights.role}
            onPress={() => onChange({ role })}
          />
        ))}
      </View>
      <ListGroup>
        <SwitchRow
          title={t('business.rights.mayPayInvoices')}
          subtitle={t('business.rights.mayPayInvoicesScope')}
          value={rights.mayPayInvoices}
          onValueChange={mayPayInvoices => onChange({ mayPayInvoices })}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  roles: { gap: spacing.sm },
});
