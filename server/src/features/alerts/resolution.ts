import { hasCauseEnded } from '@patrol/domain/rules/alerts';
import type { Write } from '../../database/write.ts';
import { getMonitoredShift } from './queries.ts';
import { selectAlertsForUpdate, updateAlert } from './transitions.ts';

/** Resolves each alert of the shift whose cause has ended. Call it after a write to that shift. */
export async function resolveShiftAlerts(write: Write, shiftId: string): Promise<void> {
  const alerts = await selectAlertsForUpdate(write)
    .where('shiftId', '=', shiftId)
    .where('status', '!=', 'resolved')
    .where('type', '!=', 'sos')
    .execute();
  if (alerts.length === 0) return;
  const shift = await getMonitoredShift(write, shiftId);
  // The user whose write ended the cause did not decide to resolve the alert.
  const systemWrite = { ...write, userId: null };
  for (const alert of alerts.filter((cause) => hasCauseEnded(shift, cause, write.now))) {
    await updateAlert(systemWrite, alert, { status: 'resolved', escalatesAt: null }, { action: 'resolved' });
  }
}
