import type { Language } from '@patrol/domain/locales/catalogues';
import { type Formatter, getFormatter } from '@patrol/domain/locales/format';
import { createTranslator, type Translate } from '@patrol/domain/locales/translate';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

/** A `t` whose keys the compiler checks. */
export function useTranslate(): Translate {
  const { i18n } = useTranslation();
  const language = useLanguage();
  return useMemo(() => createTranslator(i18n, language), [i18n, language]);
}

export function useFormatter(): Formatter {
  return getFormatter(useLanguage());
}
