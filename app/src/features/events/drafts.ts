import { buildEventPhotoKey } from '@patrol/domain/rules/media-keys';
import type { Instant } from '@patrol/domain/rules/time';
import { EventContentSchema, type EventType } from '@patrol/domain/schemas/events';
import * as v from 'valibot';
import { defineTable, type LocalStore } from '../../store/local-store.ts';
import { type GuardClient, NO_LOCATION } from '../../sync/guard-client.ts';
import { outboxTable } from '../../sync/outbox.ts';
import { buildUploadChange } from '../../sync/photo-uploads.ts';

export const DraftValuesSchema = v.pipe(
  v.object({
    ...EventContentSchema.entries,
    category: v.pipe(v.string(), v.nonEmpty('category_required')),
    photoIds: v.array(v.string()),
  }),
  v.forward(
    v.check(({ type, visitorName }) => type !== 'visit' || visitorName !== null, 'required'),
    ['visitorName'],
  ),
);
export type DraftValues = v.InferOutput<typeof DraftValuesSchema>;

export interface EventDraft {
  /** Becomes the event's id, so a draft that is submitted twice is one event. */
  id: string;
  shiftId: string;
  updatedAt: Instant;
  values: DraftValues;
}

export const draftTable = defineTable<EventDraft>('eventDrafts');

export function buildEmptyValues(type: EventType): DraftValues {
  return { type, category: type === 'visit' ? 'other' : '', severity: 1, text: '', visitorName: null, photoIds: [] };
}

function hasContent({ text, visitorName, photoIds }: DraftValues): boolean {
  return text.trim() !== '' || Boolean(visitorName?.trim()) || photoIds.length > 0;
}

/** A draft without text or photos is not kept, so a form that was only opened never blocks End. */
export function saveDraft(store: LocalStore, draft: EventDraft): Promise<void> {
  return store.commitChanges(() => {
    // A keyboard can deliver an autocorrection after the submit.
    if (store.getRow(outboxTable, draft.id) !== undefined) return [];
    return [hasContent(draft.values) ? draftTable.putRow(draft.id, draft) : draftTable.deleteRow(draft.id)];
  });
}

/** Replaces the draft with its operation and its photo uploads, in one commit. */
export function submitDraft(
  client: GuardClient,
  { id, shiftId, updatedAt, values: { photoIds, ...content } }: EventDraft,
  { orgId, activeShiftId, now }: { orgId: string; activeShiftId: string | undefined; now: Instant },
): Promise<void> {
  const uploads = photoIds.map((photoId, index) => ({
    photoId,
    mediaKey: buildEventPhotoKey(orgId, id, index + 1),
    operationId: id,
  }));
  const event = { ...content, shiftId, photoKeys: uploads.map(({ mediaKey }) => mediaKey) };
  const options = { id, otherChanges: [draftTable.deleteRow(id), ...uploads.map(buildUploadChange)] };
  // The current time and location say nothing about a draft whose shift has ended automatically.
  return shiftId === activeShiftId
    ? client.enqueueFieldAction('createEvent', { ...event, createdAt: now }, options)
    : client.enqueueOperation('createEvent', { ...event, createdAt: updatedAt, ...NO_LOCATION }, options);
}
