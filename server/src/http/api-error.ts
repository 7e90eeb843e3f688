import { type ErrorBody, type ErrorCode, getIssueCode } from '@patrol/domain/schemas/errors';
import * as v from 'valibot';
import { getTranslator } from '../translator.ts';

/** Every other code answers 422. */
const STATUS_BY_CODE: Partial<Record<ErrorCode, number>> = {
  bad_request: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  user_deactivated: 401,
  forbidden: 403,
  module_disabled: 403,
  not_found: 404,
  already_synced: 409,
  stale_version: 412,
  payload_too_large: 413,
  too_many_attempts: 429,
  internal_error: 500,
};

const MAX_REPORTED_ISSUE_COUNT = 20;

export function getEnglishMessage(code: ErrorCode): string {
  return getTranslator('en')(`errors.${code}`);
}

export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  /** `details` become further properties of the response body. */
  constructor(code: ErrorCode, message: string, details: Partial<ErrorBody> = {}) {
    super(message);
    this.status = STATUS_BY_CODE[code] ?? 422;
    this.body = { ...details, code, message };
  }
}

export function createFieldError(field: string, code: ErrorCode): ApiError {
  return createValidationError({ [field]: code });
}

function createValidationError(fields: Record<string, ErrorCode>): ApiError {
  const messages = Object.entries(fields).map(([field, code]) => `${field}: ${getEnglishMessage(code)}`);
  return new ApiError('validation_failed', messages.join(' '), { fields });
}

export function createNotFoundError(entity: string, id: string): ApiError {
  return new ApiError('not_found', `${entity} ${id} does not exist in the caller's scope`);
}

export function createStaleVersionError(entity: string, id: string, version: number): ApiError {
  return new ApiError('stale_version', `${entity} ${id} is no longer at version ${version}`);
}

export function parseInput<Schema extends v.GenericSchema>(schema: Schema, input: unknown): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortPipeEarly: true });
  if (result.success) return result.output;
  const issues = result.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  throw createValidationError(
    Object.fromEntries(issues.map((issue) => [v.getDotPath(issue) ?? 'body', getIssueCode(issue)])),
  );
}
