import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(props: TextFieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          iconSize={20}
          color="tertiary"
          label={t(
            isVisible ? 'controls.hidePassword' : 'controls.showPassword',
          )}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
