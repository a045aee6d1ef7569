import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MAX_TITLE_LENGTH } from '../../../components/documents/inputLimits';
import { SenderSheet } from '../../../components/documents/SenderSheet';
import { useSenderOptions } from '../../../components/documents/useSenderOptions';
import { useFieldBinding } from '../../../components/forms/FormFields';
import { IconButton } from '../../../components/ui/IconButton';
import { TextField } from '../../../components/ui/TextField';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { DetailsFormValues } from './detailsForm';

/** Sets `senderName` in the details form, typed or chosen among partners and earlier senders. */
export function SenderField() {
  const { t } = useTranslation();
  const { control } = useFormContext<DetailsFormValues>();
  const binding = useFieldBinding(control, 'senderName');
  const options = useSenderOptions();
  const sheet = useDisclosure();
  const name = binding.value.trim();

  function openSheet() {
    Keyboard.dismiss();
    sheet.open();
  }

  return (
    <>
      <TextField
        {...binding}
        label={t('details.fields.senderName')}
        maxLength={MAX_TITLE_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        trailing={
          options.length > 0 && (
            <IconButton
              icon="chevron-down"
              iconSize={20}
              color="tertiary"
              label={t('details.chooseSender')}
              onPress={openSheet}
            />
          )
        }
      />
      {sheet.isOpen && (
        <SenderSheet
          onClose={sheet.close}
          title={t('details.chooseSender')}
          options={options}
          selectedId={
            name
              ? (options.find(option => option.name === name)?.id ?? '')
              : null
          }
          emptyLabel={t('details.noSender')}
          onSelect={option => binding.onChangeText(option?.name ?? '')}
        />
      )}
    </>
  );
}
