import * as v from 'valibot';
import { IdSchema } from './primitives.ts';

/** Android fixes a channel's sound and importance when it creates it, so a change to either needs a new id. */
export const PUSH_CHANNEL_IDS = { urgent: 'urgent', updates: 'updates' };

/** The record that a tap on a push opens. `threadId` is the id of the thread's shift. */
export const PushDataSchema = v.partial(
  v.object({ eventId: IdSchema, alertId: IdSchema, taskId: IdSchema, threadId: IdSchema, shiftId: IdSchema }),
);
export type PushData = v.InferOutput<typeof PushDataSchema>;
