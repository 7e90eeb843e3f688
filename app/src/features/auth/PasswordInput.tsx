import { useState } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { IconButton } from '../../ui/Button.tsx';
import { TextInput, type TextInputProps } from '../../ui/inputs/TextInput.tsx';

export function PasswordInput(props: TextInputProps) {
  const t = useTranslate();
  const [isVisible, setIsVisible] = useState(false);
  const visibilityButton = (
    <IconButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      color="muted"
      label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextInput
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={visibilityButton}
      {...props}
    />
  );
}
