import { buildEventPhotoKey } from '@patrol/domain/rules/media-keys';
import sharp from 'sharp';
import { createAgency, SITE_COORDINATES } from './agency.ts';
import { buildEvent } from './operations.ts';
import type { TestServer } from './test-server.ts';

export function createImage({ width = 64, height = 48, background = 'navy' } = {}) {
  return sharp({ create: { width, height, background, channels: 3 } }).jpeg();
}

/** A new agency whose guard has reported an incident and has not uploaded its photos yet. */
export async function createEventWithPhotoKeys(server: TestServer, photoCount = 1) {
  const agency = await createAgency(server);
  const { id, payload } = buildEvent(agency.shift, SITE_COORDINATES);
  const photoKeys = Array.from({ length: photoCount }, (_, index) =>
    buildEventPhotoKey(agency.site.orgId, id, index + 1),
  );
  const event = await agency.guard.post('/events', { id, ...payload, photoKeys });
  return { ...agency, event, key: photoKeys[0], path: `/media/${photoKeys[0]}` };
}
