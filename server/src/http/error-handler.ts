import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { ApiError } from './api-error.ts';

const UNIQUE_VIOLATION = '23505';
const DATA_EXCEPTION_CLASS = '22';

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof pg.DatabaseError) {
    // Two requests can pass the same uniqueness check before either commits.
    if (error.code === UNIQUE_VIOLATION) {
      return new ApiError('duplicate_value', `a value in ${error.table} is already in use`);
    }
    // A path or a cursor can hold a value that PostgreSQL cannot read, such as NUL.
    if (error.code.startsWith(DATA_EXCEPTION_CLASS)) return new ApiError('validation_failed', error.message);
  }
  if (error.statusCode === 413) {
    const limitMb = request.routeOptions.bodyLimit / 1024 / 1024;
    return new ApiError('payload_too_large', `the request body exceeds the limit of ${limitMb} MB`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) return new ApiError('bad_request', error.message);
  request.log.error({ err: error }, 'request failed');
  return new ApiError('internal_error', `request ${request.id} failed; see the server log`);
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, body } = toApiError(error, request);
  return reply.code(status).type('application/json').send(body);
}
