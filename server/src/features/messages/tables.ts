import type { Message } from '@patrol/domain/schemas/messages';
import type { GeneratedAlways } from 'kysely';

export interface MessageTables {
  messages: Omit<Message, 'senderName'> & {
    orgId: string;
    siteId: string;
    guardId: string;
    sequenceNumber: GeneratedAlways<number>;
  };
}
