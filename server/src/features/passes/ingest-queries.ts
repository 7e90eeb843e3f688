import type { Geofence } from '@patrol/domain/rules/pass-flags';
import type { PatrolShift, ShiftProgress } from '@patrol/domain/rules/progress';
import type { Pass } from '@patrol/domain/schemas/passes';
import type { Operation } from '@patrol/domain/schemas/sync';
import type { Caller } from '../../access/caller.ts';
import type { BatchedStatement, RunBatched } from '../../database/batched-statement.ts';
import type { LastActivity } from '../shifts/state.ts';
import type { OperationSource } from '../sync/operation.ts';

export interface IngestState extends PatrolShift, ShiftProgress, LastActivity {
  id: string;
  siteId: string;
  rowVersion: string;
  allowManualPass: boolean;
  hasUnresolvedAlert: boolean;
  geofences: (Geofence & { id: string })[];
  storedHashes: [id: string, payloadHash: string][];
}

export type NewPass = Omit<Pass, 'checkpointName' | 'syncedAt'> & { payloadHash: string };

const SELECT_INGEST_STATE: BatchedStatement = {
  name: 'select_ingest_state',
  text: `
    select index, id, site_id as "siteId", row_version as "rowVersion", status, flags, route_plan as "routePlan",
      planned_start as "plannedStart", planned_end as "plannedEnd",
      actual_start as "actualStart", actual_end as "actualEnd",
      pass_grid as "passGrid", flagged_count as "flaggedCount", allow_manual_pass as "allowManualPass",
      last_record_at as "lastRecordAt", last_lat as "lastLat", last_lng as "lastLng",
      last_position_at as "lastPositionAt",
      (select count(*) > 0 from alerts where (org_id, shift_id) = ("orgId", "shiftId") and status <> 'resolved')
        as "hasUnresolvedAlert",
      to_json(array(
        select json_build_object('id', id, 'lat', lat, 'lng', lng, 'toleranceM', tolerance_m)
        from unnest("checkpointIds") as checkpoint_id,
          lateral (select * from checkpoints where (org_id, id) = ("orgId", checkpoint_id) limit 1) as checkpoint
      )) as geofences,
      to_json(array(
        select json_build_array(operation_id, payload_hash)
        from unnest("operationIds") as operation_id, lateral (
          select payload_hash from passes where (org_id, id) = ("orgId", operation_id)
          union all
          select payload_hash from operation_receipts where (org_id, id) = ("orgId", operation_id)
          limit 1
        ) as stored
      )) as "storedHashes"
    from jsonb_to_recordset($1) as input (index integer, "orgId" record_id, "guardId" record_id, "shiftId" record_id,
        "checkpointIds" text[], "operationIds" text[]),
      lateral (select * from shift_details where (org_id, id) = ("orgId", "shiftId") limit 1) as shift
    where guard_id = "guardId"`,
};

// A locked shift is skipped, so that it can neither delay the other requests of the batch nor deadlock with them.
// Of several inputs for one shift, the update uses and returns only one.
const INSERT_PASSES: BatchedStatement = {
  name: 'insert_passes',
  text: `
    with unchanged_shifts as (
      select input.*, shift.ctid as row_location
      from jsonb_to_recordset($1) as input (index integer, "orgId" record_id, "guardId" record_id, "shiftId" record_id,
          "rowVersion" text, "syncedAt" timestamptz, "passGrid" text, "flaggedCount" integer,
          "lastRecordAt" timestamptz, "lastLat" float8, "lastLng" float8, "lastPositionAt" timestamptz, passes jsonb),
        lateral (
          select ctid from shifts where (org_id, id, xmin::text) = ("orgId", "shiftId", "rowVersion")
          for no key update skip locked
        ) as shift
    ), updated_shifts as (
      update shifts
      set pass_grid = "passGrid", flagged_count = "flaggedCount", last_synced_at = "syncedAt",
        last_record_at = "lastRecordAt", last_lat = "lastLat", last_lng = "lastLng", last_position_at = "lastPositionAt"
      from unchanged_shifts where shifts.ctid = row_location
      returning unchanged_shifts.*
    ), inserted_passes as (
      insert into passes (org_id, shift_id, synced_at,
        id, payload_hash, checkpoint_id, scanned_at, method, reason,
        lat, lng, accuracy_m, distance_m, tolerance_m,
        round_index, state, flags)
      select "orgId", "shiftId", "syncedAt",
        pass->>0, pass->>1, pass->>2, (pass->>3)::timestamptz, pass->>4, pass->>5,
        (pass->>6)::float8, (pass->>7)::float8, (pass->>8)::float8, (pass->>9)::float8, (pass->>10)::integer,
        (pass->>11)::integer, pass->>12, string_to_array(pass->>13, ',')
      from updated_shifts, jsonb_array_elements(passes) as pass
    ), inserted_audit_entries as (
      insert into audit_entries (org_id, user_id, action, entity, entity_id, at)
      select "orgId", "guardId", 'create', 'pass', pass->>0, "syncedAt"
      from updated_shifts, jsonb_array_elements(passes) as pass
    )
    select index from updated_shifts`,
};

/** The values in the column order of INSERT_PASSES. PostgreSQL reads a JSON array twice as fast as an object. */
function getColumnValues(pass: NewPass): (string | number | null)[] {
  const scan = [pass.id, pass.payloadHash, pass.checkpointId, pass.scannedAt, pass.method, pass.reason];
  const location = [pass.lat, pass.lng, pass.accuracyM, pass.distanceM, pass.toleranceM];
  return [...scan, ...location, pass.roundIndex, pass.state, pass.flags.join(',')];
}

/** Returns undefined unless the shift is the caller's own. */
export function selectIngestState(
  runBatched: RunBatched,
  { orgId, userId: guardId }: Caller,
  shiftId: string,
  operations: Operation<'createPass'>[],
): Promise<IngestState | undefined> {
  const checkpointIds = [...new Set(operations.map(({ payload }) => payload.checkpointId))];
  const operationIds = operations.map(({ id }) => id);
  return runBatched(SELECT_INGEST_STATE, { orgId, guardId, shiftId, checkpointIds, operationIds });
}

/** Writes the passes, their audit entries and the shift. Writes nothing and returns false if the shift has changed. */
export async function insertPasses(
  runBatched: RunBatched,
  { caller, serverTime: syncedAt }: OperationSource,
  { id: shiftId, rowVersion }: IngestState,
  shiftValues: ShiftProgress & LastActivity,
  passes: NewPass[],
): Promise<boolean> {
  const input = { orgId: caller.orgId, guardId: caller.userId, shiftId, rowVersion, syncedAt, ...shiftValues };
  return (await runBatched(INSERT_PASSES, { ...input, passes: passes.map(getColumnValues) })) !== undefined;
}
