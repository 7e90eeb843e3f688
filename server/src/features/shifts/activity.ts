import type { ShiftActivity } from '@patrol/domain/schemas/shift-activity';
import type { NotNull } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchFilters } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import { matchEnabledEventTypes } from '../events/queries.ts';
import { listNames } from '../records/names.ts';
import { getAccessibleShift } from './queries.ts';

export async function loadShiftActivity(database: Database, caller: Caller, shiftId: string): Promise<ShiftActivity> {
  // Access to the shift grants access to its records.
  const { orgId, routePlan } = await getAccessibleShift(database, caller, shiftId);
  const matchShift = (table: string) => matchFilters({ [`${table}.orgId`]: orgId, shiftId });

  const eventQuery = database
    .selectFrom('events')
    .select(['id', 'createdAt as occurredAt', 'type', 'category', 'visitorName', 'text', 'isUrgent'])
    .where(matchShift('events'))
    .where(matchEnabledEventTypes(caller));
  const taskQuery = database
    .selectFrom('tasks')
    .select(['id', 'completedAt as occurredAt', 'title', 'status', 'note'])
    .where(matchShift('tasks'))
    .where('deletedAt', 'is', null)
    .where('completedAt', 'is not', null)
    .$narrowType<{ occurredAt: NotNull }>();
  const messageQuery = database
    .selectFrom('messages')
    .innerJoin('users', (join) => join.on(joinById('users', 'messages.senderId')))
    .select(['messages.id', 'sentAt as occurredAt', 'users.name as senderName', 'body'])
    .where(matchShift('messages'));
  const alertQuery = database
    .selectFrom('alerts')
    .select(['id', 'createdAt as occurredAt', 'type', 'status'])
    .where(matchShift('alerts'));
  const welfareCheckQuery = database
    .selectFrom('welfareChecks')
    .select(['id', 'occurredAt'])
    .where(matchShift('welfareChecks'));

  const [checkpoints, events, taskResults, messages, alerts, welfareChecks] = await Promise.all([
    listNames(database, caller, 'checkpoints', routePlan?.checkpointIds ?? []),
    eventQuery.execute(),
    caller.modules.includes('tasks') ? taskQuery.execute() : [],
    caller.modules.includes('messages') ? messageQuery.execute() : [],
    alertQuery.execute(),
    welfareCheckQuery.execute(),
  ]);
  return { checkpoints, events, taskResults, messages, alerts, welfareChecks };
}
