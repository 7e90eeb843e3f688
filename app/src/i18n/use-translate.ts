import type { Language } from '@patrol/domain/locales/catalogues';
import { createFormatter, type Formatter } from '@patrol/domain/locales/format';
import { createTranslator, type Translate } from '@patrol/domain/locales/translate';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const formatters: Partial<Record<Language, Formatter>> = {};

function getFormatter(language: Language): Formatter {
  return (formatters[language] ??= createFormatter(language));
}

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
