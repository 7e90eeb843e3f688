import type { RejectedOperation } from '@patrol/domain/schemas/sync';

export interface SyncTables {
  operationReceipts: { orgId: string; id: string; payloadHash: string };
  rejectedOperations: Omit<RejectedOperation, 'userName'> & { orgId: string };
}
