import type { Instant } from '@patrol/domain/rules/time';
import type { AuditAction, AuditChanges, AuditEntity } from '@patrol/domain/schemas/audit';
import type { Generated } from 'kysely';

export interface AuditTables {
  auditEntries: {
    orgId: string;
    id: Generated<number>;
    /** Null for a scheduled job or the command line. */
    userId: string | null;
    action: AuditAction;
    entity: AuditEntity;
    entityId: string;
    changes: AuditChanges | null;
    at: Instant;
  };
}
