import { hash } from '@node-rs/argon2';
import { normalisePhoto } from '../../server/src/features/media/images.ts';
import { createAdmin, createSiteWithRoute, createUser } from '../../server/test/support/agency.ts';
import { PASSWORD } from '../../server/test/support/api-client.ts';
import { createImage } from '../../server/test/support/photos.ts';
import type { TestServer } from '../../server/test/support/test-server.ts';
import { CHECKPOINT_COUNT, GUARD_COUNT, IMAGE_COUNT } from './schedule.ts';

/** Each index has another width, so that a photo under the wrong key is noticed. */
async function createDistinctImage(index: number) {
  const capturedBytes = await createImage({ width: 8 + index, height: 8 }).toBuffer();
  return { capturedBytes, storedBytes: await normalisePhoto(capturedBytes) };
}

/** The organisation, site and guards that all schedules share. */
export async function createSimulatedAgency(server: TestServer) {
  const admin = await createAdmin(server);
  const siteWithRoute = await createSiteWithRoute(admin, {
    route: { maxMinutes: 15, repeatEveryMinutes: 30 },
    checkpointNames: Array.from({ length: CHECKPOINT_COUNT }, (_, index) => `Gate ${index + 1}`),
  });
  const guards = await Array.fromAsync({ length: GUARD_COUNT }, async () => (await createUser(server, admin)).user);
  // A hash carries its own cost parameters. With the lowest ones a sign-in costs no more than another request.
  const passwordHash = await hash(PASSWORD, { memoryCost: 8, timeCost: 1 });
  await server.context.database.updateTable('accounts').set({ passwordHash }).execute();
  const images = await Array.fromAsync({ length: IMAGE_COUNT }, (_, index) => createDistinctImage(index));
  return { admin, ...siteWithRoute, guards, images };
}
