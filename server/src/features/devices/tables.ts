import type { RecordMetadata } from '@patrol/domain/schemas/primitives';
import type { SoftDeletable } from '../records/tables.ts';

export interface DeviceTables {
  devices: SoftDeletable<RecordMetadata> & {
    label: string;
    platform: string;
    pushId: string | null;
    assignedTo: string | null;
    sessionId: string | null;
  };
}
