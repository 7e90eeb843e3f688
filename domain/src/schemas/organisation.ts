import * as v from 'valibot';
import { LANGUAGES } from '../locales/catalogues.ts';
import { createPatchSchema, NameSchema, StoredInstantSchema } from './primitives.ts';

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

const MAX_EVENT_CATEGORY_COUNT = 30;

function hasNoDuplicates(values: string[]): boolean {
  return new Set(values.map((value) => value.toLowerCase())).size === values.length;
}

function createSetSchema<ItemSchema extends v.GenericSchema<string>>(itemSchema: ItemSchema) {
  return v.pipe(
    v.array(itemSchema),
    v.check((values) => hasNoDuplicates(values), 'duplicate_value'),
  );
}

export const OrganisationInputSchema = v.object({
  name: NameSchema,
  /** The first is the default for new users. */
  languages: v.pipe(createSetSchema(LanguageSchema), v.nonEmpty('language_required')),
  modules: createSetSchema(v.picklist(MODULES)),
  eventCategories: v.pipe(
    createSetSchema(NameSchema),
    v.nonEmpty('category_count'),
    v.maxLength(MAX_EVENT_CATEGORY_COUNT, 'category_count'),
  ),
});

export const OrganisationPatchSchema = createPatchSchema(OrganisationInputSchema);
export type OrganisationPatch = v.InferOutput<typeof OrganisationPatchSchema>;

export const SETUP_STEPS = ['site', 'checkpoints', 'route', 'guard', 'shift', 'retention'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** Whether each step is done. */
export const SetupStatusSchema = v.object(v.entriesFromList(SETUP_STEPS, v.boolean()));
export type SetupStatus = v.InferOutput<typeof SetupStatusSchema>;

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
