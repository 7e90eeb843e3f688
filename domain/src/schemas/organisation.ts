import * as v from 'valibot';
import { LANGUAGES } from '../locales/catalogues.ts';
import { StoredInstantSchema } from './primitives.ts';

export const MODULES = ['visitors', 'tasks', 'messages', 'assets', 'accessChips'] as const;
export type Module = (typeof MODULES)[number];

/** These categories have translations. A category that an organisation adds is shown as typed. */
export const DEFAULT_EVENT_CATEGORIES = [
  'alarm',
  'intrusion',
  'damage',
  'fire',
  'medical',
  'technical',
  'other',
] as const;

export const LanguageSchema = v.picklist(LANGUAGES);

export const OrganisationSchema = v.object({
  id: v.string(),
  name: v.string(),
  languages: v.array(LanguageSchema),
  modules: v.array(v.picklist(MODULES)),
  eventCategories: v.array(v.string()),
  version: v.number(),
  createdAt: StoredInstantSchema,
});
export type Organisation = v.InferOutput<typeof OrganisationSchema>;
