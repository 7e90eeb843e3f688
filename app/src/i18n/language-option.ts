import { CATALOGUES, type Language } from '@patrol/domain/locales/catalogues';

/** An option of an input, labelled in its own language. */
export function toLanguageOption(value: Language) {
  return { value, label: CATALOGUES[value].languageName };
}
