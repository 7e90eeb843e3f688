import type { RetentionPatch } from '@patrol/domain/schemas/privacy';

export interface PrivacyTables {
  retentionPolicies: RetentionPatch & { orgId: string };
}
