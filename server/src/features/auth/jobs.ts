import type { ServerContext } from '../../context.ts';
import { EVERY_HOUR, type ScheduledJob } from '../../jobs/definitions.ts';

async function deleteExpiredCredentials({ database, getNow }: ServerContext): Promise<void> {
  for (const table of ['sessionTokens', 'passwordCodes', 'throttleCounters'] as const) {
    await database.deleteFrom(table).where('expiresAt', '<=', getNow()).execute();
  }
  await database
    .deleteFrom('sessions')
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('sessionTokens').select('sessionId').whereRef('sessionId', '=', 'sessions.id'))),
    )
    .execute();
}

export const AUTH_SCHEDULED_JOBS: ScheduledJob[] = [
  { name: 'delete-expired-credentials', cron: EVERY_HOUR, run: deleteExpiredCredentials },
];
