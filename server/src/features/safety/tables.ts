import type { Instant } from '@patrol/domain/rules/time';
import type { GuardSignal } from '@patrol/domain/schemas/alerts';

export interface SafetyTables {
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
