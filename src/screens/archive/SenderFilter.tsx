import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  SenderSheet,
  type SenderOption,
} from '../../components/documents/SenderSheet';
import { useSenderOptions } from '../../components/documents/useSenderOptions';
import { SelectField } from '../../components/ui/SelectField';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { FilterFormValues } from './filterForm';

/** Sets either `partnerId` or, for a sender without a partner, `senderKey` in the filter form. */
export function SenderFilter() {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const options = useSenderOptions();
  const { field: partnerId } = useController<FilterFormValues, 'partnerId'>({
    name: 'partnerId',
  });
  const { field: senderKey } = useController<FilterFormValues, 'senderKey'>({
    name: 'senderKey',
  });

  const selectedId = partnerId.value ?? senderKey.value;

  function selectOption(option: SenderOption | null) {
    partnerId.onChange(option?.kind ? option.id : null);
    senderKey.onChange(option && !option.kind ? option.id : null);
  }

  return (
    <>
      <SelectField
        label={t('archive.filter.sender')}
        value={
          options.find(option => option.id === selectedId)?.name ??
          t('archive.filter.anyone')
        }
        leadingIcon="people-outline"
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <SenderSheet
          onClose={sheet.close}
          title={t('archive.filter.sender')}
          options={options}
          selectedId={selectedId}
          emptyLabel={t('archive.filter.anyone')}
          onSelect={selectOption}
        />
      )}
    </>
  );
}
