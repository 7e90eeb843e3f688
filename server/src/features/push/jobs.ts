import type { PushMessage } from '../../adapters/push-sender.ts';
import type { ServerContext } from '../../context.ts';
import { matchAny } from '../../database/lists.ts';
import type { QueueJob } from '../../jobs/definitions.ts';

interface PushDelivery {
  orgId: string;
  userIds: string[];
  message: Omit<PushMessage, 'pushId'>;
}

/** Tokens are read at delivery, because a token belongs to whoever is signed in on that device now. */
async function sendPush(
  { database, pushSender }: ServerContext,
  { orgId, userIds, message }: PushDelivery,
): Promise<void> {
  const devices = await database
    .selectFrom('devices')
    .select('pushId')
    .where('orgId', '=', orgId)
    .where(matchAny('assignedTo', userIds))
    .where('sessionId', 'is not', null)
    .where('deletedAt', 'is', null)
    .execute();
  await pushSender.sendPushMessages(devices.flatMap(({ pushId }) => (pushId === null ? [] : [{ ...message, pushId }])));
}

export const sendPushJob: QueueJob<PushDelivery> = { name: 'send-push', run: sendPush };

export const PUSH_QUEUE_JOBS: QueueJob[] = [sendPushJob];
