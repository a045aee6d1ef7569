import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Omit<TextFieldProps, 'label'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();

  return (
    <TextField
      label={props.placeholder}
      isLabelHidden
      role="searchbox"
      leadingIcon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            iconSize={20}
            color="tertiary"
            label={t('controls.clearInput')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
