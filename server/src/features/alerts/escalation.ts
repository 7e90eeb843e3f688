import { describeEventCategory } from '@patrol/domain/locales/describe';
import { ESCALATE_AFTER_MINUTES } from '@patrol/domain/rules/alerts';
import { addMinutes } from '@patrol/domain/rules/time';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import type { Write } from '../../database/write.ts';
import { runRecordWrites } from '../../jobs/record-writes.ts';
import { insertAuditEntry } from '../audit/entries.ts';
import { updateEvent } from '../events/queries.ts';
import { buildAlertText, notifyAdmins } from './notifications.ts';
import { getAlert } from './queries.ts';
import { selectAlertsForUpdate, updateAlert } from './transitions.ts';

async function escalateAlert(write: Write, alertId: string, publicUrl: string): Promise<void> {
  const dueAlert = await selectAlertsForUpdate(write)
    .where('id', '=', alertId)
    .where('escalatesAt', '<=', write.now)
    .executeTakeFirst();
  // It was acknowledged since the job selected it, or another instance has escalated it.
  if (dueAlert === undefined) return;
  await updateAlert(write, dueAlert, { escalatesAt: null }, { action: 'escalated' });
  const alert = await getAlert(write, alertId);
  await notifyAdmins(write, {
    data: { alertId },
    url: new URL(`/alerts/${alertId}`, publicUrl),
    buildText: (t, formatter) => buildAlertText(alert, t, formatter),
  });
}

export async function escalateAlerts(context: ServerContext): Promise<void> {
  const alerts = await context.database
    .selectFrom('alerts')
    .select(['orgId', 'id'])
    .where('escalatesAt', '<=', context.getNow())
    .execute();
  await runRecordWrites(context, alerts, (write, id) => escalateAlert(write, id, context.settings.PUBLIC_URL));
}

function selectUnescalatedEvents(database: Database) {
  return database
    .selectFrom('events')
    .where('isUrgent', '=', true)
    .where('status', '=', 'open')
    .where('escalatedAt', 'is', null);
}

async function escalateEvent(write: Write, eventId: string, publicUrl: string): Promise<void> {
  const { transaction, orgId, now } = write;
  const event = await selectUnescalatedEvents(transaction)
    .innerJoin('sites', (join) => join.on(joinById('sites', 'events.siteId')))
    .select(['siteId', 'sites.name as siteName', 'number', 'type', 'category'])
    .where('events.orgId', '=', orgId)
    .where('events.id', '=', eventId)
    .forNoKeyUpdate('events')
    .executeTakeFirst();
  if (event === undefined) return;
  await updateEvent(write, eventId, { escalatedAt: now });
  await insertAuditEntry(write, { action: 'escalate', entity: 'event', entityId: eventId });
  write.publishChange({ topic: 'events', id: eventId, siteId: event.siteId, guardId: null });
  await notifyAdmins(write, {
    data: { eventId },
    url: new URL(`/events/${eventId}`, publicUrl),
    buildText: (t) => ({
      title: `${t('safety.escalation.event', { number: event.number })} · ${event.siteName}`,
      body: `${t(`common.eventType.${event.type}`)} · ${describeEventCategory(t, event.category)}`,
    }),
  });
}

export async function escalateEvents(context: ServerContext): Promise<void> {
  // Counted from syncedAt, because nobody could acknowledge the event while it waited on the phone.
  const events = await selectUnescalatedEvents(context.database)
    .select(['orgId', 'id'])
    .where('syncedAt', '<=', addMinutes(context.getNow(), -ESCALATE_AFTER_MINUTES))
    .execute();
  await runRecordWrites(context, events, (write, id) => escalateEvent(write, id, context.settings.PUBLIC_URL));
}
