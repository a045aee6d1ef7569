import { useTranslation } from 'react-i18next';

import { useDeletePartner, usePartner, type Partner } from '../../api/partners';
import { PartnerFormSheet } from '../../components/documents/PartnerFormSheet';
import { AppBar } from '../../components/ui/AppBar';
import { IconButton } from '../../components/ui/IconButton';
import { MutationSheet } from '../../components/ui/MutationSheet';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useBottomToasts } from '../../hooks/useBottomToasts';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useHasPermission } from '../../hooks/useHasPermission';
import type { RootScreenProps } from '../../navigation/types';
import { MergePartnerAction } from './MergePartnerAction';
import { PartnerDocuments } from './PartnerDocuments';

export function PartnerDetailScreen({
  route,
  navigation,
}: RootScreenProps<'PartnerDetail'>) {
  const { t } = useTranslation();
  const canManage = useHasPermission('manage_directory');
  const query = usePartner(route.params.partnerId);
  useBottomToasts();

  return (
    <Screen>
      <AppBar
        title={t('partners.detail.title')}
        actions={
          canManage &&
          query.data && (
            <PartnerActions
              partner={query.data}
              onDeleted={navigation.goBack}
            />
          )
        }
      />
      <QueryState query={query}>
        {partner => <PartnerDocuments partner={partner} />}
      </QueryState>
    </Screen>
  );
}

interface PartnerActionsProps {
  partner: Partner;
  onDeleted: () => void;
}

function PartnerActions({ partner, onDeleted }: PartnerActionsProps) {
  const { t } = useTranslation();
  const formSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const deletePartner = useDeletePartner(partner.id);

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('partners.edit')}
        onPress={formSheet.open}
      />
      <MergePartnerAction target={partner} />
      <IconButton
        icon="trash-outline"
        label={t('partners.delete')}
        onPress={deleteSheet.open}
      />
      {formSheet.isOpen && (
        <PartnerFormSheet onClose={formSheet.close} partner={partner} />
      )}
      {deleteSheet.isOpen && (
        <MutationSheet
          onClose={deleteSheet.close}
          icon="trash-outline"
          title={t('partners.deletion.title')}
          body={t('partners.deletion.body', { name: partner.name })}
          confirmLabel={t('partners.delete')}
          mutation={deletePartner}
          successMessage={t('partners.deletion.done')}
          onSuccess={onDeleted}
        />
      )}
    </>
  );
}
