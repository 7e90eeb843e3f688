import type { Instant } from '@patrol/domain/rules/time';
import type { Pass } from '@patrol/domain/schemas/passes';
import type { ShiftDetail } from '@patrol/domain/schemas/shifts';
import type { Generated } from 'kysely';

/** A row of the `shift_details` view. */
export type ShiftRow = Omit<ShiftDetail, 'summary'> & {
  routeVersion: number | null;
  lastSyncedAt: Instant | null;
  deletedAt: Instant | null;
};

type JoinedField = 'siteName' | 'timezone' | 'routeName' | 'routePlan' | 'guardName' | 'guardPhone' | 'lastContactAt';
type DefaultedField = 'status' | 'flags' | 'isStartCorrected' | 'isEndCorrected' | 'passGrid' | 'flaggedCount';

export interface ShiftTables {
  shifts: Omit<ShiftRow, JoinedField | DefaultedField> & { [Field in DefaultedField]: Generated<ShiftRow[Field]> };
  shiftDetails: ShiftRow;
  passes: Omit<Pass, 'checkpointName'> & { orgId: string; payloadHash: string };
}
