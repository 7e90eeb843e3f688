import { DEFAULT_LANGUAGE, type Language } from '@patrol/domain/locales/catalogues';
import { createI18n, createTranslator, type Translate } from '@patrol/domain/locales/translate';

const i18n = createI18n(DEFAULT_LANGUAGE);

export function getTranslator(language: Language): Translate {
  return createTranslator(i18n, language);
}
