import { EVERY_MINUTE, type ScheduledJob } from '../../jobs/definitions.ts';
import { escalateAlerts, escalateEvents } from './escalation.ts';
import { monitorShifts } from './monitoring.ts';

export const ALERT_SCHEDULED_JOBS: ScheduledJob[] = [
  { name: 'monitor-shifts', cron: EVERY_MINUTE, run: monitorShifts },
  { name: 'escalate-alerts', cron: EVERY_MINUTE, run: escalateAlerts },
  { name: 'escalate-events', cron: EVERY_MINUTE, run: escalateEvents },
];
