import { useTranslation } from 'react-i18next';

import { usePartners } from '../../api/partners';
import { PartnerFormSheet } from '../../components/documents/PartnerFormSheet';
import { AppBar } from '../../components/ui/AppBar';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StateMessage } from '../../components/ui/StateMessage';
import { useBottomToasts } from '../../hooks/useBottomToasts';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useHasPermission } from '../../hooks/useHasPermission';
import { PartnerList, PartnerListPlaceholder } from './PartnerList';

export function PartnersScreen() {
  const { t } = useTranslation();
  const canChange = useHasPermission('change_content');
  const query = usePartners();
  const formSheet = useDisclosure();
  useBottomToasts();

  return (
    <Screen>
      <AppBar
        title={t('partners.title')}
        actions={
          canChange && (
            <IconButton
              icon="person-add-outline"
              color="accent"
              label={t('partners.add')}
              onPress={formSheet.open}
            />
          )
        }
      />
      <QueryState query={query} placeholder={<PartnerListPlaceholder />}>
        {partners =>
          partners.length > 0 ? (
            <PartnerList partners={partners} onRefresh={query.refetch} />
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              <StateMessage
                illustration="mail"
                badge={{ icon: 'people-outline', tone: 'accent' }}
                title={t('partners.empty.title')}
                body={t('partners.empty.body')}
              >
                {canChange && (
                  <Button
                    variant="tinted"
                    icon="add"
                    label={t('partners.empty.action')}
                    onPress={formSheet.open}
                  />
                )}
              </StateMessage>
            </ScrollContent>
          )
        }
      </QueryState>
      {formSheet.isOpen && <PartnerFormSheet onClose={formSheet.close} />}
    </Screen>
  );
}
