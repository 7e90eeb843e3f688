import { IdSchema } from '@patrol/domain/schemas/primitives';
import * as v from 'valibot';

/** Documents the body of a per-entity endpoint: one payload with its `id`. */
export function createOperationBodySchema<Entries extends v.ObjectEntries>(payloadSchema: { entries: Entries }) {
  return v.object({ id: IdSchema, ...payloadSchema.entries });
}

/** The validatorCompiler of such an endpoint. submitOperation needs the body as received to hash it, and validates it. */
export function skipValidation(): () => boolean {
  return () => true;
}
