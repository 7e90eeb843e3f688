import * as v from 'valibot';
import { BooleanParameterSchema, ListQuerySchema } from './lists.ts';
import { LanguageSchema } from './organisation.ts';
import {
  createPatchSchema,
  defaultToNull,
  EmailSchema,
  IdSchema,
  NameSchema,
  PhoneSchema,
  RecordMetadataSchema,
} from './primitives.ts';

export const ROLES = ['guard', 'supervisor', 'admin', 'client'] as const;
export type Role = (typeof ROLES)[number];

export const CONTROL_ROLES: readonly Role[] = ['supervisor', 'admin'];
export const STAFF_ROLES: readonly Role[] = ['guard', 'supervisor', 'admin'];

export const UserInputSchema = v.object({
  email: EmailSchema,
  name: NameSchema,
  role: v.picklist(ROLES),
  siteIds: v.optional(v.array(IdSchema), []),
  clientId: defaultToNull(IdSchema),
  phone: defaultToNull(PhoneSchema),
  /** Defaults to the organisation's first language. */
  language: v.optional(LanguageSchema),
});
export type UserInput = v.InferOutput<typeof UserInputSchema>;

export const UserPatchSchema = createPatchSchema(v.object({ ...UserInputSchema.entries, active: v.boolean() }));
export type UserPatch = v.InferOutput<typeof UserPatchSchema>;

export const UserSchema = v.object({
  ...RecordMetadataSchema.entries,
  ...UserInputSchema.entries,
  authId: v.string(),
  language: LanguageSchema,
  active: v.boolean(),
  /** `sent` means that the mail server accepted the invitation; `accepted` that the user set a password or signed in. */
  invitationStatus: v.picklist(['queued', 'sent', 'failed', 'accepted']),
});
export type User = v.InferOutput<typeof UserSchema>;

export const UserListQuerySchema = v.object({
  ...ListQuerySchema.entries,
  role: v.optional(v.picklist(ROLES)),
  active: v.optional(BooleanParameterSchema),
});
export type UserListQuery = v.InferOutput<typeof UserListQuerySchema>;
