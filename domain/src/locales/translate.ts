import { createInstance, type i18n } from 'i18next';
import { CATALOGUES, DEFAULT_LANGUAGE, type Language, LANGUAGES } from './catalogues.ts';

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

type DotPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string ? WithoutPluralSuffix<Key> : `${Key}.${DotPath<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = DotPath<typeof CATALOGUES.en>;
type TranslationValues = Record<string, string | number>;
export type Translate = (key: TranslationKey, values?: TranslationValues) => string;

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: Object.fromEntries(LANGUAGES.map((code) => [code, { translation: CATALOGUES[code] }])),
    initAsync: false,
    // Every consumer renders plain text, so HTML escaping would show entities to the user.
    interpolation: { escapeValue: false },
  });
  return instance;
}

export function createTranslator(instance: i18n, language: Language): Translate {
  // `replace` keeps a value named like an i18next option, such as `lng`, from acting as that option.
  return (key, values) => instance.t(key, { lng: language, count: values?.count as number, replace: values });
}
