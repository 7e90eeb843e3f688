import type { Instant } from '@patrol/domain/rules/time';
import type { Alert, AlertEntry } from '@patrol/domain/schemas/alerts';
import type { Generated } from 'kysely';

export interface AlertRow extends Pick<
  Alert,
  'id' | 'type' | 'status' | 'shiftId' | 'siteId' | 'since' | 'roundIndex' | 'createdAt'
> {
  orgId: string;
  /** The shift's guard when the alert was raised. */
  guardId: string | null;
  escalatesAt: Instant | null;
  acknowledgedBy: string | null;
  resolvedBy: string | null;
}

export interface AlertTables {
  alerts: AlertRow;
  alertEntries: Pick<AlertEntry, 'action' | 'note' | 'at'> & {
    orgId: string;
    id: Generated<number>;
    alertId: string;
    userId: string | null;
  };
}
