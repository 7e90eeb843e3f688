import type { NotNull } from 'kysely';
import type { PushMessage, PushTicket } from '../../adapters/push-sender.ts';
import type { ServerContext } from '../../context.ts';
import type { QueueJob } from '../../jobs/definitions.ts';
import { deletePushIds } from '../devices/registration.ts';
import { selectRecipientDevices } from './recipients.ts';

interface PushDelivery {
  orgId: string;
  userIds: string[];
  message: Omit<PushMessage, 'pushId'>;
}

/** The time that Expo recommends to wait for a receipt. */
const RECEIPT_DELAY_SECONDS = 15 * 60;

export const checkPushReceiptsJob: QueueJob<{ tickets: PushTicket[] }> = {
  name: 'check-push-receipts',
  async run({ database, pushSender }, { tickets }) {
    await deletePushIds(database, await pushSender.getUnregisteredPushIds(tickets));
  },
};

/** Tokens are read at delivery, because a token belongs to whoever is signed in on that device now. */
async function sendPush(
  { database, jobQueue, pushSender }: ServerContext,
  { orgId, userIds, message }: PushDelivery,
): Promise<void> {
  const devices = await selectRecipientDevices(database, orgId, userIds)
    .select('pushId')
    .$narrowType<{ pushId: NotNull }>()
    .execute();
  if (devices.length === 0) return;

  const { tickets, unregisteredPushIds } = await pushSender.sendPushMessages(
    devices.map(({ pushId }) => ({ ...message, pushId })),
  );
  await deletePushIds(database, unregisteredPushIds);
  if (tickets.length > 0) {
    await jobQueue.send(checkPushReceiptsJob.name, { tickets }, { startAfter: RECEIPT_DELAY_SECONDS });
  }
}

export const sendPushJob: QueueJob<PushDelivery> = { name: 'send-push', run: sendPush };

/** A queue of its own, so that an SOS never waits behind the pushes of a newly planned roster. */
export const sendUrgentPushJob: QueueJob<PushDelivery> = { name: 'send-urgent-push', run: sendPush };

export const PUSH_QUEUE_JOBS: QueueJob[] = [sendPushJob, sendUrgentPushJob, checkPushReceiptsJob];
