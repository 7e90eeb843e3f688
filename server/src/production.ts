import { existsSync } from 'node:fs';
import path from 'node:path';
import { getSystemTime } from '@patrol/domain/rules/time';
import { pino } from 'pino';
import { createExpoPushSender } from './adapters/expo-push-sender.ts';
import type { ServerContext } from './context.ts';
import { openContext } from './server.ts';
import { parseSettings } from './settings.ts';

const PORTAL_DIRECTORY = path.join(import.meta.dirname, '../../app/dist');

/** Reads the settings and builds the real adapters. */
export function openProductionContext(): Promise<ServerContext> {
  const settings = parseSettings(process.env);
  const logger = pino();
  return openContext({
    settings,
    logger,
    getNow: getSystemTime,
    pushSender: createExpoPushSender({ logger, accessToken: settings.EXPO_ACCESS_TOKEN }),
    portalDirectory: existsSync(PORTAL_DIRECTORY) ? PORTAL_DIRECTORY : null,
  });
}
