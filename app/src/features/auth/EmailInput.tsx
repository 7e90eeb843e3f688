import { useTranslate } from '../../i18n/use-translate.ts';
import { TextInput, type TextInputProps } from '../../ui/inputs/TextInput.tsx';

export function EmailInput(props: Omit<TextInputProps, 'label'>) {
  const t = useTranslate();
  return (
    <TextInput
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
