import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import pg from 'pg';
import { pino } from 'pino';
import { connectPool } from '../src/database/connection.ts';

const DEFAULT_DATABASE_URL = 'postgres://patrol:patrol@localhost:5432/patrol';
const ENV_FILE_PATH = path.join(import.meta.dirname, '../../.env');

/** Development, tests and benchmarks never write to this database. They create their own beside it. */
function getBaseDatabaseUrl(): string {
  // The test runners do not load .env, and its other settings must not reach a test.
  const fileSettings = parseEnv(existsSync(ENV_FILE_PATH) ? readFileSync(ENV_FILE_PATH, 'utf8') : '');
  return process.env.DATABASE_URL ?? fileSettings.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

async function queryBaseDatabase(text: string, values?: string[]): Promise<pg.QueryResult> {
  const pool = await connectPool(getBaseDatabaseUrl(), pino({ level: 'silent' }));
  try {
    return await pool.query(text, values);
  } finally {
    await pool.end();
  }
}

/** Creates the database named like the base database plus `suffix`, unless it exists. */
export async function ensureDatabase(suffix: string): Promise<{ databaseUrl: string; dropDatabase(): Promise<void> }> {
  const url = new URL(getBaseDatabaseUrl());
  url.pathname += suffix;
  const name = decodeURIComponent(url.pathname.slice(1));
  const { rowCount } = await queryBaseDatabase('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) await queryBaseDatabase(`create database ${pg.escapeIdentifier(name)}`);
  return {
    databaseUrl: url.href,
    async dropDatabase() {
      await queryBaseDatabase(`drop database ${pg.escapeIdentifier(name)}`);
    },
  };
}
