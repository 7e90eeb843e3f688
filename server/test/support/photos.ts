import sharp from 'sharp';
import { createAgency, SITE_COORDINATES } from './agency.ts';
import { buildEventWithPhotoKeys } from './operations.ts';
import type { TestServer } from './test-server.ts';

export function createImage({ width = 64, height = 48, background = 'navy' } = {}) {
  return sharp({ create: { width, height, background, channels: 3 } }).jpeg();
}

/** A new agency whose guard has reported an incident and has not uploaded its photos yet. */
export async function createEventWithPhotoKeys(server: TestServer, photoCount = 1) {
  const agency = await createAgency(server);
  const { id, payload } = buildEventWithPhotoKeys(agency.shift, SITE_COORDINATES, photoCount);
  const event = await agency.guard.post('/events', { id, ...payload });
  const [key] = payload.photoKeys;
  return { ...agency, event, key, path: `/media/${key}` };
}
