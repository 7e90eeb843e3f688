import type { ScheduledJob } from '../../jobs/definitions.ts';

export const ALERT_SCHEDULED_JOBS: ScheduledJob[] = [];
