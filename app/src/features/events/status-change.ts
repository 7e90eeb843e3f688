import type { Translate } from '@patrol/domain/locales/translate';
import { EventDetailSchema, type EventStatusChange } from '@patrol/domain/schemas/events';
import * as v from 'valibot';
import type { ApiClient } from '../../api/api-client.ts';
import { ResponseError } from '../../app-error.ts';

const AlreadyHandledSchema = v.object({
  code: v.picklist(['event_already_acknowledged', 'event_already_closed']),
  handledByName: v.string(),
});

/** Resolves to undefined on success, or to a sentence that names the user who changed the status first. */
export async function requestStatusChange(
  api: ApiClient,
  t: Translate,
  eventId: string,
  change: EventStatusChange,
): Promise<string | undefined> {
  try {
    await api.patch(`/events/${eventId}`, EventDetailSchema, change);
    return undefined;
  } catch (error) {
    if (!(error instanceof ResponseError && v.is(AlreadyHandledSchema, error.body))) throw error;
    return t(`events.handling.${error.body.code}`, { name: error.body.handledByName });
  }
}
