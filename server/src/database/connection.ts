import { toInstant } from '@patrol/domain/rules/time';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { SettingsError } from '../settings.ts';
import type { Tables } from './tables.ts';

/** A transaction is a Database too, so a query function works inside and outside one. */
export type Database = Kysely<Tables>;

// Starting a parallel worker takes longer than reading a page of a list. The default random_page_cost assumes a
// spinning disk, and makes PostgreSQL read a whole table to join 50 rows.
const DEFAULT_POOL_OPTIONS = {
  size: 12,
  sessionSettings: ['max_parallel_workers_per_gather=0', 'random_page_cost=1.1'],
};
// Date can parse PostgreSQL's timestamps in UTC. Compiling a query takes longer than any of ours runs.
const SHARED_SESSION_SETTINGS = ['timezone=UTC', 'jit=off'];
const CONNECTION_TIMEOUT_MS = 10_000;

/** Makes rows match the wire format: instants and dates as strings, counts as numbers. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { builtins } = pg.types;
  const types = new pg.TypeOverrides();
  types.setTypeParser(builtins.TIMESTAMPTZ, toInstant);
  types.setTypeParser(builtins.DATE, String);
  types.setTypeParser(builtins.INT8, Number);
  return types;
}

export async function connectPool(
  databaseUrl: string,
  logger: Logger,
  { size, sessionSettings } = DEFAULT_POOL_OPTIONS,
): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    options: [...SHARED_SESSION_SETTINGS, ...sessionSettings].map((setting) => `-c ${setting}`).join(' '),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  // Without a listener on idle and on checked-out clients, a dropped connection ends the process.
  const logConnectionError = (error: Error) => logger.warn(`database connection lost: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  await pool.query('select 1').catch(async (error: NodeJS.ErrnoException) => {
    await pool.end();
    throw new SettingsError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL in the environment or in .env.`,
    );
  });
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
