import { type Ref, useEffect, useEffectEvent, useState } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { IconButton } from '../Button.tsx';
import { TextInput, type TextInputHandle } from './TextInput.tsx';

interface SearchInputProps {
  /** The initial text. */
  value: string | undefined;
  /** Called after a pause in typing. */
  onChange(search: string): void;
  isInline?: boolean;
  ref?: Ref<TextInputHandle>;
}

const DEBOUNCE_MS = 200;

export function SearchInput({ value = '', onChange, isInline = true, ref }: SearchInputProps) {
  const t = useTranslate();
  const [text, setText] = useState(value);
  const reportText = useEffectEvent(() => {
    if (text !== value) onChange(text);
  });
  useEffect(() => {
    const timer = setTimeout(() => reportText(), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <TextInput
      label={t('common.search')}
      placeholder={t('common.search')}
      isLabelHidden
      isInline={isInline}
      ref={ref}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      value={text}
      onChange={setText}
      trailing={text !== '' && <IconButton icon="close" label={t('common.clear')} onPress={() => setText('')} />}
    />
  );
}
