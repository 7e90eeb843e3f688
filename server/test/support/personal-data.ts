import { createAgency } from './agency.ts';
import { buildEnd, buildEvent, buildEventWithPhotoKeys, buildOperation, buildPass, buildStart } from './operations.ts';
import { createImage } from './photos.ts';
import type { TestServer } from './test-server.ts';

/** About 200 m from the checkpoints, and unlike any other number in the database. */
export const GUARD_LOCATION = { lat: 52.5218437, lng: 13.4050981 };

/** An agency whose guard has worked a shift with one located record of every kind, and one that was rejected. */
export async function createWorkedShift(server: TestServer) {
  const agency = await createAgency(server);
  const { guard, site, shift, checkpoints, createTask } = agency;
  const task = await createTask();
  const incident = buildEventWithPhotoKeys(shift, { text: 'Vera Visitor left the gate open', ...GUARD_LOCATION });
  const visitValues = { type: 'visit', visitorName: 'Vera Visitor', text: 'Plate HH-VV 77', ...GUARD_LOCATION };
  const visit = buildEventWithPhotoKeys(shift, visitValues);
  const [incidentPhotoKey, visitPhotoKey] = [incident, visit].map(({ payload }) => payload.photoKeys[0]);

  const action = { shiftId: shift.id, occurredAt: visit.payload.createdAt, ...GUARD_LOCATION };
  const operations = [
    buildStart(shift, GUARD_LOCATION),
    buildPass(shift, checkpoints[0], GUARD_LOCATION),
    incident,
    visit,
    buildOperation('checkOutVisit', { ...action, eventId: visit.id }),
    buildOperation('createMessage', { ...action, sentAt: action.occurredAt, body: 'All quiet here' }),
    buildOperation('completeTask', { ...action, taskId: task.id, taskVersion: task.version }),
    buildOperation('createWelfareCheck', action),
    buildOperation('triggerSos', action),
    buildEnd(shift, GUARD_LOCATION),
  ];
  await guard.storeOperations(...operations);
  await guard.syncOperations(buildEvent(shift, { ...visitValues, severity: 9 }));

  const photo = await createImage().toBuffer();
  for (const key of [incidentPhotoKey, visitPhotoKey]) await guard.put(`/media/${key}`, photo);

  /** Reads the tables from the catalog, so that a table which is added later is searched too. */
  async function listTablesContaining(text: string) {
    const { pool } = server.context;
    const { rows: tables } = await pool.query(`
      select table_name as name from information_schema.columns join information_schema.tables using (table_schema, table_name)
      where table_schema = 'public' and table_type = 'BASE TABLE' and column_name = 'org_id'`);
    const queries = tables.map(
      ({ name }) => `select '${name}' as name from ${name} as stored where org_id = $1 and stored::text ilike $2`,
    );
    const { rows } = await pool.query(`${queries.join(' union ')} order by name`, [site.orgId, `%${text}%`]);
    return rows.map(({ name }) => name);
  }

  return { ...agency, operations, incident, visit, incidentPhotoKey, visitPhotoKey, listTablesContaining };
}
