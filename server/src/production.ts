import { existsSync } from 'node:fs';
import { access, constants, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { getSystemTime } from '@patrol/domain/rules/time';
import { destination, pino } from 'pino';
import { createExpoPushSender } from './adapters/expo-push-sender.ts';
import type { ServerContext } from './context.ts';
import { openContext } from './server.ts';
import { parseSettings, SettingsError } from './settings.ts';

const PORTAL_DIRECTORY = path.join(import.meta.dirname, '../../app/dist');

/** Saves a system call for each request. The buffer is written at 4 kB, every 100 ms, and when the process exits. */
const LOG_BUFFER_OPTIONS = { sync: false, minLength: 4096, periodicFlush: 100 };

async function prepareMediaDirectory(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch (error) {
    throw new SettingsError(`Cannot write to MEDIA_DIRECTORY (${(error as Error).message}).`);
  }
}

/** Reads the settings and builds the real adapters. */
export async function openProductionContext(): Promise<ServerContext> {
  const settings = parseSettings(process.env);
  await prepareMediaDirectory(settings.MEDIA_DIRECTORY);
  const logger = pino(destination(LOG_BUFFER_OPTIONS));
  return openContext({
    settings,
    logger,
    getNow: getSystemTime,
    pushSender: createExpoPushSender({ logger, accessToken: settings.EXPO_ACCESS_TOKEN }),
    portalDirectory: existsSync(PORTAL_DIRECTORY) ? PORTAL_DIRECTORY : null,
  });
}
