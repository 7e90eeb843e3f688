import { addDays } from '@patrol/domain/rules/time';
import { matchAny } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import type { CacheScope } from '../guard-cache/cache-scope.ts';
import { selectMessagesWithSender } from './queries.ts';
import { selectMessagesWithShift, THREAD_SHIFT_COLUMNS } from './threads.ts';

/** Control can write in any shift. Such a thread stays on the phone until a day after the guard has read it. */
export async function loadMessageSections(database: Database, { caller, now, shiftIds }: CacheScope) {
  if (!caller.modules.includes('messages')) return { messages: [], otherThreadShifts: [] };
  const otherThreadShifts = await selectMessagesWithShift(database, caller)
    .select(THREAD_SHIFT_COLUMNS)
    .distinct()
    .where((eb) => eb.not(matchAny('shiftId', shiftIds)))
    .where('isFromGuard', '=', false)
    .where((eb) => eb('readAt', 'is', null).or('readAt', '>', addDays(now, -1)))
    .orderBy('shiftDetails.id')
    .execute();
  const messages = await selectMessagesWithSender(database, caller)
    .where(matchAny('shiftId', [...shiftIds, ...otherThreadShifts.map(({ id }) => id)]))
    .orderBy('sequenceNumber')
    .execute();
  return { messages, otherThreadShifts };
}
