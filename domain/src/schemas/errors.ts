import * as v from 'valibot';
import { en } from '../locales/en/index.ts';

/** The catalogue is the list of error codes, so a code without a translation does not compile. */
export type ErrorCode = keyof typeof en.errors;

export const ErrorBodySchema = v.looseObject({
  code: v.string(),
  message: v.string(),
  /** An error code for each invalid field, by dot path. */
  fields: v.optional(v.record(v.string(), v.string())),
});
export type ErrorBody = v.InferOutput<typeof ErrorBodySchema>;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(en.errors, code);
}

export function getIssueCode(issue: v.BaseIssue<unknown>): ErrorCode {
  if (isErrorCode(issue.message)) return issue.message;
  return issue.input === undefined || issue.input === null ? 'required' : 'invalid_value';
}
