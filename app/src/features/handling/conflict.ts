import type { Translate } from '@patrol/domain/locales/translate';
import * as v from 'valibot';
import { ResponseError } from '../../app-error.ts';

const ConflictSchema = v.object({
  code: v.picklist([
    'alert_already_acknowledged',
    'alert_already_resolved',
    'event_already_acknowledged',
    'event_already_closed',
  ]),
  handledByName: v.string(),
});

/** Resolves to undefined if `statusRequest` succeeds, or to a sentence that names the user who was first. */
export async function catchConflict(t: Translate, statusRequest: Promise<unknown>): Promise<string | undefined> {
  try {
    await statusRequest;
    return undefined;
  } catch (error) {
    if (!(error instanceof ResponseError && v.is(ConflictSchema, error.body))) throw error;
    return t(`handling.conflict.${error.body.code}`, { name: error.body.handledByName });
  }
}
