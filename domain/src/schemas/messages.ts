import * as v from 'valibot';
import { StoredInstantSchema } from './primitives.ts';

export const MessageSchema = v.object({
  id: v.string(),
  shiftId: v.string(),
  senderId: v.string(),
  senderName: v.string(),
  isFromGuard: v.boolean(),
  body: v.string(),
  sentAt: StoredInstantSchema,
  /** When the other side first saw the message. */
  readAt: v.nullable(StoredInstantSchema),
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
});
export type Message = v.InferOutput<typeof MessageSchema>;

export const MESSAGE_PAYLOAD_SCHEMAS = {};

export const MESSAGE_CACHE_SCHEMAS = {};
