import type { Instant } from '@patrol/domain/rules/time';

export interface EventTables {
  events: {
    orgId: string;
    id: string;
    siteId: string;
    shiftId: string | null;
    reporterId: string;
    number: number;
    type: 'incident' | 'visit' | 'intervention' | 'alarm';
    category: string;
    severity: 1 | 2 | 3;
    isUrgent: boolean;
    text: string;
    visitorName: string | null;
    checkedOutAt: Instant | null;
    photoKeys: string[];
    lat: number | null;
    lng: number | null;
    accuracyM: number | null;
    flags: string[];
    status: 'open' | 'acknowledged' | 'closed';
    handledBy: string | null;
    acknowledgedAt: Instant | null;
    closedAt: Instant | null;
    escalatedAt: Instant | null;
    createdAt: Instant;
    syncedAt: Instant;
  };
}
