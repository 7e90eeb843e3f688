import type { ScheduledJob } from '../../jobs/definitions.ts';

export const PRIVACY_SCHEDULED_JOBS: ScheduledJob[] = [];
