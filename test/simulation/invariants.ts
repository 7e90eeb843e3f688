import { buildEventPhotoKey } from '@patrol/domain/rules/media-keys';
import { computeProgress, getShiftSummary } from '@patrol/domain/rules/progress';
import { expect } from 'vitest';
import { addLocalProgress } from '../../app/src/features/patrol/local-shifts.ts';
import { openLocalStore } from '../../app/src/store/local-store.ts';
import { getCacheSection } from '../../app/src/sync/cache.ts';
import { outboxTable } from '../../app/src/sync/outbox.ts';
import { photoUploadTable } from '../../app/src/sync/photo-uploads.ts';
import { getLocalShift } from './guard-steps.ts';
import type { Phone } from './phone.ts';

const SELECT_RECORDS = `
  select type, id, shift_id, occurred_at from (
    select 'pass' as type, id, org_id, shift_id, scanned_at as occurred_at from passes
    union all select 'event', id, org_id, shift_id, created_at from events where 'photo_pending' <> all(flags)
    union all select 'message', id, org_id, shift_id, sent_at from messages
    union all select 'sos', signal.id, alerts.org_id, shift_id, occurred_at
      from sos_signals signal join alerts on (alerts.org_id, alerts.id) = (signal.org_id, signal.alert_id)
    union all select code, id, org_id, shift_id, received_at from rejected_operations
  ) records where org_id = $1 and shift_id = any($2)`;

// The server generates the id of an SOS alert, so its entries are compared by the alert's shift.
const SELECT_AUDIT_ENTRIES = `
  select user_id, case entity when 'alert' then 'sos' else action end, coalesce(alerts.shift_id, entity_id)
  from audit_entries entry left join alerts on (alerts.org_id, alerts.id) = (entry.org_id, entry.entity_id)
  where entry.org_id = $1 and user_id = any($2) and at >= $3`;

const toSortedLines = (rows: string[][]) => rows.map((row) => row.join(' ')).sort();

async function selectLines({ server, agency }, text: string, values: unknown[]) {
  const { rows } = await server.context.pool.query({ text, values: [agency.site.orgId, ...values], rowMode: 'array' });
  return toSortedLines(rows);
}

/** The guard's operations and photos on the phone's disk that the server has not acknowledged. */
export async function loadUnsentRows(phone: Phone, guardId: string) {
  const store = await openLocalStore(phone.rowStorage, guardId);
  const entries = store.getRows(outboxTable).filter(({ state }) => state !== 'acknowledged');
  return [...entries, ...store.getRows(photoUploadTable)];
}

export async function expectOutboxFlushed(phone: Phone) {
  const state = phone.sessionManager.state.getValue();
  if (state.type === 'signedIn') {
    expect(await loadUnsentRows(phone, state.session.profile.getValue().user.id), 'unsent rows').toEqual([]);
  } else expect(state, 'session state').toEqual({ type: 'signedOut', reason: 'none' });
}

export async function expectRecordsStoredOnce(run) {
  // A Start and an End have no row of their own. Their audit entries show how often they were applied.
  const expectedRows = run.confirmedRecords
    .filter(({ type }) => type !== 'start' && type !== 'end')
    .map(({ type, id, shift, occurredAt }) => [type, id, shift.id, occurredAt]);
  const storedLines = await selectLines(run, SELECT_RECORDS, [run.shifts.map(({ id }) => id)]);
  expect(storedLines, 'stored records').toEqual(toSortedLines(expectedRows));
}

export async function expectOneAuditEntryEach(run) {
  const expectedRows = run.confirmedRecords.flatMap(({ type, id, shift, imageIndexes }) => [
    ['start', 'end', 'sos'].includes(type) ? [shift.guardId, type, shift.id] : [shift.guardId, 'create', id],
    ...imageIndexes.map(() => [shift.guardId, 'upload', id]),
  ]);
  const guardIds = run.agency.guards.map(({ id }) => id);
  const storedLines = await selectLines(run, SELECT_AUDIT_ENTRIES, [guardIds, run.shifts[0].plannedStart]);
  expect(storedLines, 'audit entries').toEqual(toSortedLines(expectedRows));
}

export async function expectPhotosStored({ server, agency, confirmedRecords }) {
  for (const { id, shift, imageIndexes } of confirmedRecords) {
    for (const [index, imageIndex] of imageIndexes.entries()) {
      const key = buildEventPhotoKey(shift.orgId, id, index + 1);
      expect(await server.context.mediaStorage.readFile(key), key).toEqual(agency.images[imageIndex].storedBytes);
    }
  }
}

async function expectPhoneShowsShift({ time, confirmedRecords }, phone: Phone, storedShift) {
  const client = phone.sessionManager.getSession().guardClient;
  // In the app, the event stream reports what another phone or a scheduled job has changed.
  const recordingPhones = confirmedRecords.filter(({ shift }) => shift.id === storedShift.id).map((each) => each.phone);
  const isChangedByJob = storedShift.status === 'missed' || storedShift.flags.includes('auto_ended');
  if (isChangedByJob || recordingPhones.some((other) => other !== phone)) await client.refreshCache();

  const { store } = client;
  const localShift = addLocalProgress(
    getLocalShift(client),
    getCacheSection(store, 'passes'),
    store.getRows(outboxTable),
  );
  const { status, actualStart, actualEnd, passGrid, flaggedCount } = storedShift;
  expect(localShift, 'shift on the phone').toMatchObject({ status, actualStart, actualEnd, passGrid });
  // Only the server derives the flags of a pass.
  const localSummary = getShiftSummary({ ...localShift, flaggedCount }, time.getNow());
  expect(localSummary, 'summary on the phone').toEqual(storedShift.summary);
}

export async function expectSummariesAgree(run) {
  const { server, agency, time, phones, shifts } = run;
  for (const { id, orgId, guardId } of shifts) {
    const storedShift = await agency.admin.get(`/shifts/${id}`);
    const passes = await server.context.database
      .selectFrom('passes')
      .select(['checkpointId', 'scannedAt', 'flags'])
      .where('orgId', '=', orgId)
      .where('shiftId', '=', id)
      .execute();
    const recomputedSummary = getShiftSummary(
      { ...storedShift, ...computeProgress(storedShift, passes) },
      time.getNow(),
    );
    expect(storedShift.summary, 'stored summary').toEqual(recomputedSummary);

    for (const phone of phones) {
      const userId = phone.sessionManager.getSession()?.profile.getValue().user.id;
      if (userId === guardId) await expectPhoneShowsShift(run, phone, storedShift);
    }
  }
}
