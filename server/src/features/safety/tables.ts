import type { Instant } from '@patrol/domain/rules/time';
import type { Alert, AlertEntry, GuardSignal } from '@patrol/domain/schemas/alerts';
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

export interface SafetyTables {
  alerts: AlertRow;
  alertEntries: Pick<AlertEntry, 'action' | 'note' | 'at'> & {
    orgId: string;
    id: Generated<number>;
    alertId: string;
    userId: string | null;
  };
  sosSignals: GuardSignal & { orgId: string; alertId: string; acknowledgedBy: string | null };
  welfareChecks: GuardSignal & { orgId: string; shiftId: string };
  instructionConfirmations: {
    orgId: string;
    siteId: string;
    guardId: string;
    instructionsVersion: number;
    confirmedAt: Instant;
  };
}
