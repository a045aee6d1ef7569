import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActiveAccount } from '../../api/ActiveAccountContext';
import type { AssignableRole, MemberAccess } from '../../api/members';
import { AppText } from '../../components/ui/AppText';
import { FieldLabel } from '../../components/ui/FieldLabel';
import { ListGroup } from '../../components/ui/ListGroup';
import { RadioCard } from '../../components/ui/RadioCard';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { spacing } from '../../theme/tokens';

const ASSIGNABLE_ROLES: AssignableRole[] = ['member', 'admin'];
const ACCESS_LEVELS: MemberAccess[] = ['full', 'assigned', 'read_only'];

export interface MemberRights {
  role: AssignableRole;
  access: MemberAccess;
  mayPayInvoices: boolean;
}

interface RightsFieldsProps {
  rights: MemberRights;
  onChange: (change: Partial<MemberRights>) => void;
}

/** An admin has no choice of access, and a read-only member none of paying. */
export function RightsFields({ rights, onChange }: RightsFieldsProps) {
  const { t } = useTranslation();
  const { type } = useActiveAccount();

  return (
    <>
      <View style={styles.group}>
        <FieldLabel>{t('business.rights.role')}</FieldLabel>
        <SegmentedControl
          label={t('business.rights.role')}
          options={ASSIGNABLE_ROLES.map(role => ({
            value: role,
            label: t(`common.roles.${role}`),
          }))}
          value={rights.role}
          onChange={role => onChange({ role })}
        />
        <AppText variant="caption" color="tertiary">
          {t(`business.rights.adminScope.${type}`)}
        </AppText>
      </View>
      {rights.role === 'member' && (
        <View
          role="radiogroup"
          aria-label={t('business.access.title')}
          style={styles.group}
        >
          <FieldLabel>{t('business.access.title')}</FieldLabel>
          {ACCESS_LEVELS.map(access => (
            <RadioCard
              key={access}
              title={t(`business.access.options.${access}`)}
              subtitle={t(`business.access.descriptions.${access}`)}
              isSelected={access === rights.access}
              onPress={() => onChange({ access })}
            />
          ))}
        </View>
      )}
      {getEffectiveAccess(rights) !== 'read_only' && (
        <ListGroup>
          <SwitchRow
            title={t('business.rights.mayPayInvoices')}
            subtitle={t('business.rights.mayPayInvoicesScope')}
            value={rights.mayPayInvoices}
            onValueChange={mayPayInvoices => onChange({ mayPayInvoices })}
          />
        </ListGroup>
      )}
    </>
  );
}

/** The form keeps the chosen `access` while Admin is selected, so that switching back restores it. */
export function getEffectiveAccess({
  role,
  access,
}: MemberRights): MemberAccess {
  return role === 'admin' ? 'full' : access;
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
