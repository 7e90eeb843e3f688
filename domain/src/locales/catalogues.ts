import { de } from './de/index.ts';
import { en } from './en/index.ts';

export const CATALOGUES = { en, de };

export type Language = keyof typeof CATALOGUES;
export const LANGUAGES = Object.keys(CATALOGUES) as Language[];
export const DEFAULT_LANGUAGE: Language = 'en';
