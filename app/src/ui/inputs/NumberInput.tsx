import { useState } from 'react';
import { Platform } from 'react-native';
import { TextInput, type TextInputProps } from './TextInput.tsx';

interface NumberInputProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  value: number | null | undefined;
  /** Null for an empty field and NaN for text that is no number, which the schema then rejects. */
  onChange(value: number | null): void;
  /** Offers a minus sign and a decimal separator. */
  isSignedDecimal?: boolean;
}

// The iOS decimal pad has no minus sign.
const SIGNED_DECIMAL_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

function parseNumber(text: string): number | null {
  return text.trim() === '' ? null : Number(text.replace(',', '.'));
}

export function NumberInput({ value = null, onChange, isSignedDecimal, ...props }: NumberInputProps) {
  // Unfinished text such as "52." stays on screen for as long as it stands for `value`.
  const [typedText, setTypedText] = useState('');

  function handleChange(text: string) {
    setTypedText(text);
    onChange(parseNumber(text));
  }

  return (
    <TextInput
      {...props}
      keyboardType={isSignedDecimal ? SIGNED_DECIMAL_KEYBOARD : 'number-pad'}
      value={Object.is(parseNumber(typedText), value) ? typedText : String(value ?? '')}
      onChange={handleChange}
    />
  );
}
