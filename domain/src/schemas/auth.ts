import * as v from 'valibot';
import { LanguageSchema, OrganisationSchema } from './organisation.ts';
import { EmailSchema } from './primitives.ts';
import { UserSchema } from './users.ts';

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 200;

const PasswordSchema = v.pipe(v.string('required'), v.maxLength(MAX_PASSWORD_LENGTH, 'password_length'));

export const LoginSchema = v.object({
  email: EmailSchema,
  password: v.pipe(PasswordSchema, v.nonEmpty('required')),
  /** Asks for the refresh token as an HttpOnly cookie instead of in the response body. */
  useCookie: v.optional(v.boolean(), false),
});
export type Login = v.InferOutput<typeof LoginSchema>;

/** Without `refreshToken` the server reads the cookie. */
export const RefreshSchema = v.object({ refreshToken: v.optional(v.string()) });

export const PasswordResetSchema = v.object({ email: EmailSchema });

export const SetPasswordSchema = v.object({
  code: v.string('invalid_code'),
  password: v.pipe(PasswordSchema, v.minLength(MIN_PASSWORD_LENGTH, 'password_length')),
});
export type SetPassword = v.InferOutput<typeof SetPasswordSchema>;

const TokensSchema = v.object({ accessToken: v.string(), refreshToken: v.optional(v.string()) });
export type Tokens = v.InferOutput<typeof TokensSchema>;

/** Tabs of one browser share the cookie, so `userId` tells a tab whose session it has refreshed. */
export const RefreshResponseSchema = v.object({ ...TokensSchema.entries, userId: v.string() });

export const ProfilePatchSchema = v.object({ language: LanguageSchema });

export const ProfileSchema = v.object({ user: UserSchema, organisation: OrganisationSchema });
export type Profile = v.InferOutput<typeof ProfileSchema>;

/** `user` and `organisation` are null for an account that belongs to no organisation. */
export const LoginResponseSchema = v.object({
  ...TokensSchema.entries,
  user: v.nullable(UserSchema),
  organisation: v.nullable(OrganisationSchema),
});
