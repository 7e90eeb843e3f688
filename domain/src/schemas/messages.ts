import * as v from 'valibot';
import { MAX_PAGE_SIZE } from '../limits.ts';
import { BooleanParameterSchema, ListQuerySchema } from './lists.ts';
import { IdSchema, InstantSchema, LocationSchema, RequiredTextSchema, StoredInstantSchema } from './primitives.ts';
import { ShiftSchema } from './shifts.ts';

/** The fields of a message that a chat shows. The phone caches only these. */
const ChatMessageSchema = v.object({
  id: v.string(),
  shiftId: v.string(),
  senderName: v.string(),
  isFromGuard: v.boolean(),
  body: v.string(),
  sentAt: StoredInstantSchema,
  /** When the other side first saw the message. */
  readAt: v.nullable(StoredInstantSchema),
});
export type ChatMessage = v.InferOutput<typeof ChatMessageSchema>;

export const MessageSchema = v.object({
  ...ChatMessageSchema.entries,
  senderId: v.string(),
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
});
export type Message = v.InferOutput<typeof MessageSchema>;

const ThreadShiftSchema = v.pick(ShiftSchema, ['id', 'siteName', 'timezone', 'plannedStart', 'plannedEnd']);
export type ThreadShift = v.InferOutput<typeof ThreadShiftSchema>;

/** A thread has the id of its shift. */
export const MessageThreadSchema = v.object({
  ...ThreadShiftSchema.entries,
  guardName: v.nullable(v.string()),
  guardPhone: v.nullable(v.string()),
});
export type MessageThread = v.InferOutput<typeof MessageThreadSchema>;

export const InboxEntrySchema = v.object({
  ...MessageThreadSchema.entries,
  /** The beginning of the latest message. */
  preview: v.string(),
  lastSentAt: StoredInstantSchema,
  isLastFromGuard: v.boolean(),
  /** The guard's messages that nobody in control has read. */
  unreadCount: v.number(),
});
export type InboxEntry = v.InferOutput<typeof InboxEntrySchema>;

export const InboxQuerySchema = v.object({ ...ListQuerySchema.entries, unread: v.optional(BooleanParameterSchema) });
export type InboxQuery = v.InferOutput<typeof InboxQuerySchema>;

export const UnreadCountSchema = v.pick(InboxEntrySchema, ['unreadCount']);

export const ReadReceiptSchema = v.object({
  messageIds: v.pipe(v.array(IdSchema), v.maxLength(MAX_PAGE_SIZE, 'too_many_messages')),
});

export const MESSAGE_PAYLOAD_SCHEMAS = {
  createMessage: v.object({
    shiftId: IdSchema,
    body: RequiredTextSchema,
    sentAt: InstantSchema,
    ...LocationSchema.entries,
  }),
  // It names no shift, because a message that appears on an open screen does not show that the guard is well.
  readMessages: v.object({ ...ReadReceiptSchema.entries, readAt: InstantSchema }),
};

export const MESSAGE_CACHE_SCHEMAS = {
  messages: v.array(ChatMessageSchema),
  /** Shifts outside the `shifts` section in whose thread control has written lately. */
  otherThreadShifts: v.array(ThreadShiftSchema),
};
