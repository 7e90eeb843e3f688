import type { ErrorBody, ErrorCode } from '@patrol/domain/schemas/errors';

/** A failure that screens can explain, by translating `code`. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** An error response from our own server. */
export class ResponseError extends AppError {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, status: number, body: ErrorBody) {
    super(code, body.message);
    this.status = status;
    this.body = body;
  }
}

export function hasStatus(error: unknown, status: number): error is ResponseError {
  return error instanceof ResponseError && error.status === status;
}

/** The code of the first invalid field, which says more than `validation_failed`, or else the error's own. */
export function getErrorCode(error: unknown): string {
  if (error instanceof ResponseError) return Object.values(error.body.fields ?? {})[0] ?? error.code;
  return error instanceof AppError ? error.code : 'internal_error';
}
