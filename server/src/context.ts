import type { GetNow } from '@patrol/domain/rules/time';
import type pg from 'pg';
import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { MailSender } from './adapters/mail-sender.ts';
import type { MediaStorage } from './adapters/media-storage.ts';
import type { PushSender } from './adapters/push-sender.ts';
import type { RunBatched } from './database/batched-statement.ts';
import type { ChangeBus } from './database/change-bus.ts';
import type { Database } from './database/connection.ts';
import type { Settings } from './settings.ts';

/** What an entry point injects. */
export interface ServerDependencies {
  settings: Settings;
  logger: Logger;
  pushSender: PushSender;
  getNow: GetNow;
  /** The built portal, or null to serve the API only. */
  portalDirectory: string | null;
}

export interface ServerContext extends ServerDependencies {
  database: Database;
  /** The pool under `database`. */
  pool: pg.Pool;
  /** The pool under `runBatched`. It is separate, so that slow reports never keep a scan waiting. */
  batchPool: pg.Pool;
  runBatched: RunBatched;
  changeBus: ChangeBus;
  jobQueue: PgBoss;
  mailSender: MailSender;
  mediaStorage: MediaStorage;
}
