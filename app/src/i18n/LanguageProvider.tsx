import { DEFAULT_LANGUAGE, type Language, LANGUAGES } from '@patrol/domain/locales/catalogues';
import { createI18n } from '@patrol/domain/locales/translate';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useAdapters } from '../adapters/adapters.ts';
import { useOptionalProfile } from '../features/auth/use-session.ts';

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Provides the user's language, or the device's before sign-in. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const { system } = useAdapters();
  const language = useOptionalProfile()?.user.language ?? system.languageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
  const [i18n] = useState(() => createI18n(language));
  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    system.declareLanguage?.(language);
  }, [i18n, language, system]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
