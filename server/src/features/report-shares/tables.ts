import type { RecordMetadata } from '@patrol/domain/schemas/primitives';
import type { SoftDeletable } from '../records/tables.ts';

export interface ReportShareTables {
  reportShares: SoftDeletable<RecordMetadata> & {
    clientId: string;
    clientName: string;
    type: 'compliance' | 'attendance' | 'incidents' | 'visitors';
    siteIds: string[];
    siteNames: string[];
    from: string;
    to: string;
    includeGuardNames: boolean;
    createdBy: string;
    verificationCode: string;
    pdfHash: string;
  };
}
