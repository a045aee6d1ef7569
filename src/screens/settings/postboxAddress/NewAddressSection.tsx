import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActiveAccount } from '../../../api/ActiveAccountContext';
import { useReplacePostboxAddress } from '../../../api/postboxAddress';
import { AppText } from '../../../components/ui/AppText';
import type { SheetProps } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { type Fact, FactList } from '../../../components/ui/FactList';
import { Footnote } from '../../../components/ui/Footnote';
import { MutationSheet } from '../../../components/ui/MutationSheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { spacing } from '../../../theme/tokens';

const CONSEQUENCES: Fact[] = [
  {
    icon: 'return-down-back-outline',
    textKey: 'postboxAddress.replacement.facts.returned',
  },
  {
    icon: 'business-outline',
    textKey: 'postboxAddress.replacement.facts.inform',
  },
  {
    icon: 'documents-outline',
    textKey: 'postboxAddress.replacement.facts.kept',
  },
];

interface NewAddressSectionProps {
  onReplaced: () => void;
}

export function NewAddressSection({ onReplaced }: NewAddressSectionProps) {
  const { t } = useTranslation();
  const { permissions } = useActiveAccount();
  const sheet = useDisclosure();

  if (!permissions.includes('replace_postbox_address')) {
    return <Footnote text={t('postboxAddress.replacement.adminOnly')} />;
  }
  return (
    <View style={styles.section}>
      <Button
        variant="outlined"
        icon="refresh-outline"
        label={t('postboxAddress.replacement.action')}
        onPress={sheet.open}
      />
      <AppText variant="label" color="tertiary" align="center">
        {t('postboxAddress.replacement.hint')}
      </AppText>
      {sheet.isOpen && (
        <NewAddressSheet onReplaced={onReplaced} onClose={sheet.close} />
      )}
    </View>
  );
}

interface NewAddressSheetProps extends SheetProps, NewAddressSectionProps {}

function NewAddressSheet({ onReplaced, onClose }: NewAddressSheetProps) {
  const { t } = useTranslation();
  // After a lost response, a live update delivers the new address. A retry must not replace it.
  const [previousPostboxEmail] = useState(useActiveAccount().postboxEmail);
  const replacement = useReplacePostboxAddress(previousPostboxEmail);

  return (
    <MutationSheet
      onClose={onClose}
      icon="refresh-outline"
      title={t('postboxAddress.replacement.title')}
      body={t('postboxAddress.replacement.body')}
      confirmLabel={t('postboxAddress.replacement.confirm')}
      mutation={replacement}
      successMessage={t('postboxAddress.replacement.done')}
      onSuccess={onReplaced}
    >
      <FactList facts={CONSEQUENCES} />
    </MutationSheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
});
