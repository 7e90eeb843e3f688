import { describeShiftTimes } from '@patrol/domain/locales/describe-shift';
import { matchAny } from '../../database/conditions.ts';
import type { Write } from '../../database/write.ts';
import { enqueuePush } from '../push/service.ts';
import { publishShiftChange } from '../shifts/state.ts';
import type { PlannedShift } from './plan.ts';

export interface RosterChange extends Pick<PlannedShift, 'id' | 'siteId' | 'guardId' | 'plannedStart' | 'plannedEnd'> {
  /** From the guard's perspective: assigning an unassigned shift is `planned`. */
  type: 'planned' | 'changed' | 'cancelled';
}

function findEarliestChange(changes: RosterChange[]): RosterChange {
  return changes.reduce((earliest, change) => (change.plannedStart < earliest.plannedStart ? change : earliest));
}

function getCommonType(changes: RosterChange[]): RosterChange['type'] {
  if (changes.every(({ type }) => type === 'planned')) return 'planned';
  return changes.every(({ type }) => type === 'cancelled') ? 'cancelled' : 'changed';
}

/** Refreshes open screens, and sends each guard one push about the shifts that are not over yet. */
export async function publishRosterChanges(write: Write, changes: RosterChange[]): Promise<void> {
  for (const change of changes) publishShiftChange(write, change);

  const upcomingChanges = changes.filter(({ guardId, plannedEnd }) => guardId !== null && plannedEnd > write.now);
  const changesByGuard = Map.groupBy(upcomingChanges, ({ guardId }) => guardId);
  const earliestIds = [...changesByGuard.values()].map((guardChanges) => findEarliestChange(guardChanges).id);
  const earliestShifts = await write.transaction
    .selectFrom('shiftDetails')
    .select(['id', 'guardId', 'siteName', 'timezone', 'plannedStart', 'plannedEnd'])
    .where('orgId', '=', write.orgId)
    .where(matchAny('id', earliestIds))
    .$narrowType<{ guardId: string }>()
    .execute();

  for (const shift of earliestShifts) {
    const guardChanges = changesByGuard.get(shift.guardId) ?? [];
    const count = guardChanges.length;
    await enqueuePush(write, {
      userIds: [shift.guardId],
      data: { shiftId: shift.id },
      isUrgent: false,
      buildText(t, formatter) {
        const times = describeShiftTimes(formatter, shift);
        return {
          title: t(`roster.push.${getCommonType(guardChanges)}`, { count }),
          body: t('roster.push.body', { count, times, site: shift.siteName }),
        };
      },
    });
  }
}
