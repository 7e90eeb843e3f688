import type { EventTimelineEntry, FieldEvent } from '@patrol/domain/schemas/events';
import type { Generated } from 'kysely';

export type EventRow = Omit<FieldEvent, 'siteName' | 'timezone' | 'reporterName' | 'handledByName'>;

export interface EventTables {
  events: EventRow;
  eventCounters: { orgId: string; siteId: string; lastNumber: number };
  eventTimelineEntries: Omit<EventTimelineEntry, 'userName'> & {
    orgId: string;
    id: Generated<number>;
    eventId: string;
  };
}
