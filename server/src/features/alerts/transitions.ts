import { type AlertCause, getEscalationTime } from '@patrol/domain/rules/alerts';
import type { AlertEntry } from '@patrol/domain/schemas/alerts';
import type { AuditAction } from '@patrol/domain/schemas/audit';
import type { Shift } from '@patrol/domain/schemas/shifts';
import { nanoid } from 'nanoid';
import type { Write } from '../../database/write.ts';
import { insertAuditEntry } from '../audit/entries.ts';
import type { AlertRow } from './tables.ts';

type AlertReference = Pick<AlertRow, 'id' | 'siteId'>;
type Transition = Pick<AlertEntry, 'action'> & Partial<Pick<AlertEntry, 'note'>>;

const AUDIT_ACTION_BY_TRANSITION: Record<AlertEntry['action'], AuditAction> = {
  raised: 'create',
  repeated: 'update',
  escalated: 'escalate',
  acknowledged: 'acknowledge',
  resolved: 'resolve',
};

async function recordTransition(write: Write, { id, siteId }: AlertReference, transition: Transition): Promise<void> {
  const { transaction, orgId, userId, now } = write;
  await transaction
    .insertInto('alertEntries')
    .values({ ...transition, orgId, userId, alertId: id, at: now })
    .execute();
  await insertAuditEntry(write, {
    action: AUDIT_ACTION_BY_TRANSITION[transition.action],
    entity: 'alert',
    entityId: id,
  });
  write.publishChange({ topic: 'alerts', id, siteId, guardId: null });
}

/** The caller holds the lock on `shift`. Returns the new alert's id. */
export async function insertAlert(
  write: Write,
  { id: shiftId, siteId, guardId }: Pick<Shift, 'id' | 'siteId' | 'guardId'>,
  cause: AlertCause,
): Promise<string> {
  const alert = { ...cause, id: nanoid(), orgId: write.orgId, shiftId, siteId, guardId };
  await write.transaction
    .insertInto('alerts')
    .values({ ...alert, status: 'open', createdAt: write.now, escalatesAt: getEscalationTime(cause.type, write.now) })
    .execute();
  await recordTransition(write, alert, { action: 'raised' });
  return alert.id;
}

/** The caller holds the lock on `alert`. */
export async function updateAlert(
  write: Write,
  alert: AlertReference,
  values: Partial<AlertRow>,
  transition: Transition,
): Promise<void> {
  await write.transaction
    .updateTable('alerts')
    .set(values)
    .where('orgId', '=', write.orgId)
    .where('id', '=', alert.id)
    .execute();
  await recordTransition(write, alert, transition);
}

/** Selects alerts and locks them until the transaction ends. */
export function selectAlertsForUpdate({ transaction, orgId }: Write) {
  return transaction.selectFrom('alerts').selectAll().where('orgId', '=', orgId).orderBy('id').forNoKeyUpdate();
}
