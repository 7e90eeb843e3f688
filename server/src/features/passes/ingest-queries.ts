import type { Geofence } from '@patrol/domain/rules/pass-flags';
import type { PatrolShift, ShiftProgress } from '@patrol/domain/rules/progress';
import type { Pass } from '@patrol/domain/schemas/passes';
import type { Operation } from '@patrol/domain/schemas/sync';
import type pg from 'pg';
import type { Caller } from '../../access/caller.ts';
import type { ShiftActivity } from '../shifts/queries.ts';
import type { OperationSource } from '../sync/operation.ts';

// These statements run with every scan. They are prepared, because planning them costs more than running them.

export interface IngestState extends PatrolShift, ShiftProgress, ShiftActivity {
  id: string;
  siteId: string;
  rowVersion: string;
  allowManualPass: boolean;
  hasUnresolvedAlert: boolean;
  geofences: (Geofence & { id: string })[];
  storedHashes: [id: string, payloadHash: string][];
}

export type NewPass = Omit<Pass, 'checkpointName' | 'syncedAt'> & { payloadHash: string };

const SELECT_INGEST_STATE = `
  select id, site_id as "siteId", row_version as "rowVersion", status, flags, route_plan as "routePlan",
    planned_start as "plannedStart", planned_end as "plannedEnd",
    actual_start as "actualStart", actual_end as "actualEnd",
    pass_grid as "passGrid", flagged_count as "flaggedCount", allow_manual_pass as "allowManualPass",
    last_record_at as "lastRecordAt", last_lat as "lastLat", last_lng as "lastLng",
    last_position_at as "lastPositionAt",
    exists (select from alerts where org_id = $1 and shift_id = $3 and status <> 'resolved') as "hasUnresolvedAlert",
    to_json(array(
      select json_build_object('id', id, 'lat', lat, 'lng', lng, 'toleranceM', tolerance_m)
      from checkpoints where org_id = $1 and id = any($4)
    )) as geofences,
    to_json(array(
      select json_build_array(id, payload_hash) from passes where org_id = $1 and id = any($5)
      union all
      select json_build_array(id, payload_hash) from operation_receipts where org_id = $1 and id = any($5)
    )) as "storedHashes"
  from shift_details
  where org_id = $1 and guard_id = $2 and id = $3`;

const INSERT_PASSES = `
  with updated_shift as (
    update shifts
    set pass_grid = $7, flagged_count = $8, last_synced_at = $5,
      last_record_at = $9, last_lat = $10, last_lng = $11, last_position_at = $12
    where org_id = $1 and id = $3 and xmin::text = $4
    returning org_id, id
  ), inserted_passes as (
    insert into passes (org_id, shift_id, synced_at, id, checkpoint_id, scanned_at, method, reason, lat, lng,
      accuracy_m, distance_m, tolerance_m, round_index, state, flags, payload_hash)
    select updated_shift.org_id, updated_shift.id, $5, pass.*
    from updated_shift, jsonb_to_recordset($6) as pass (id text, "checkpointId" text, "scannedAt" timestamptz,
      method text, reason text, lat float8, lng float8, "accuracyM" float8, "distanceM" float8,
      "toleranceM" integer, "roundIndex" integer, state text, flags text[], "payloadHash" text)
    returning org_id, id
  )
  insert into audit_entries (org_id, user_id, action, entity, entity_id, at)
  select org_id, $2, 'create', 'pass', id, $5 from inserted_passes`;

/** Returns undefined unless the shift is the caller's own. */
export async function selectIngestState(
  pool: pg.Pool,
  caller: Caller,
  shiftId: string,
  operations: Operation<'createPass'>[],
): Promise<IngestState | undefined> {
  const checkpointIds = [...new Set(operations.map(({ payload }) => payload.checkpointId))];
  const { rows } = await pool.query<IngestState>({
    name: 'select_ingest_state',
    text: SELECT_INGEST_STATE,
    values: [caller.orgId, caller.userId, shiftId, checkpointIds, operations.map(({ id }) => id)],
  });
  return rows[0];
}

/** Writes the passes, their audit entries and the shift. Writes nothing and returns false if `rowVersion` is stale. */
export async function insertPasses(
  pool: pg.Pool,
  { caller, serverTime }: OperationSource,
  shift: IngestState,
  passes: NewPass[],
): Promise<boolean> {
  const { rowCount } = await pool.query({
    name: 'insert_passes',
    text: INSERT_PASSES,
    values: [
      caller.orgId,
      caller.userId,
      shift.id,
      shift.rowVersion,
      serverTime,
      JSON.stringify(passes),
      shift.passGrid,
      shift.flaggedCount,
      shift.lastRecordAt,
      shift.lastLat,
      shift.lastLng,
      shift.lastPositionAt,
    ],
  });
  return rowCount === passes.length;
}
