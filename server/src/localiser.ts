import type { Language } from '@patrol/domain/locales/catalogues';
import { getFormatter } from '@patrol/domain/locales/format';
import type { Localiser } from '@patrol/domain/report-views/view';
import { getTranslator } from './translator.ts';

export function createLocaliser(language: Language): Localiser {
  return { t: getTranslator(language), ...getFormatter(language) };
}
