import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Partner } from '../../api/partners';
import { PartnerAvatar } from '../../components/documents/PartnerAvatar';
import { AppText } from '../../components/ui/AppText';
import { CopyButton } from '../../components/ui/CopyButton';
import { ListGroup } from '../../components/ui/ListGroup';
import { PropertyRow } from '../../components/ui/PropertyRow';
import { StatusPill } from '../../components/ui/StatusPill';
import { spacing } from '../../theme/tokens';
import { formatIban } from '../../utils/iban';

const MAX_LARGE_NAME_LENGTH = 32;

interface PartnerProfileProps {
  partner: Partner;
}

export function PartnerProfile({
  partner: { name, kind, iban, email },
}: PartnerProfileProps) {
  const { t } = useTranslation();

  return (
    <>
      <View style={styles.identity}>
        <PartnerAvatar name={name} kind={kind} size={72} />
        <AppText
          role="heading"
          variant={name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}
          align="center"
          style={styles.name}
        >
          {name}
        </AppText>
        <StatusPill
          label={t(`partners.kinds.${kind}`)}
          icon={kind === 'company' ? 'business-outline' : 'person-outline'}
        />
      </View>
      {(iban !== null || email !== null) && (
        <ListGroup>
          {iban !== null && (
            <PropertyRow
              layout="stacked"
              label={t('partners.fields.iban')}
              value={formatIban(iban)}
              trailing={
                <CopyButton
                  value={iban}
                  label={t('partners.detail.copyIban')}
                />
              }
            />
          )}
          {email !== null && (
            <PropertyRow
              layout="stacked"
              label={t('partners.fields.email')}
              value={email}
              trailing={
                <CopyButton
                  value={email}
                  label={t('partners.detail.copyEmail')}
                />
              }
            />
          )}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  name: { alignSelf: 'stretch' },
});
