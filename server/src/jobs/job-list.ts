import { ALERT_SCHEDULED_JOBS } from '../features/alerts/jobs.ts';
import { AUTH_SCHEDULED_JOBS } from '../features/auth/jobs.ts';
import { sendPasswordLinkJob } from '../features/auth/password-links.ts';
import { PRIVACY_SCHEDULED_JOBS } from '../features/privacy/jobs.ts';
import { PUSH_QUEUE_JOBS } from '../features/push/jobs.ts';
import { deleteShareFilesJob } from '../features/report-shares/jobs.ts';
import { SHIFT_SCHEDULED_JOBS } from '../features/shifts/jobs.ts';
import type { QueueJob, ScheduledJob } from './definitions.ts';
import { sendMailJob } from './send-mail.ts';

export const QUEUE_JOBS: QueueJob[] = [sendMailJob, sendPasswordLinkJob, deleteShareFilesJob, ...PUSH_QUEUE_JOBS];

export const SCHEDULED_JOBS: ScheduledJob[] = [
  ...SHIFT_SCHEDULED_JOBS,
  ...ALERT_SCHEDULED_JOBS,
  ...PRIVACY_SCHEDULED_JOBS,
  ...AUTH_SCHEDULED_JOBS,
];
