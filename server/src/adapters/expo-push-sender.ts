import { setTimeout as sleep } from 'node:timers/promises';
import { PUSH_CHANNEL_IDS } from '@patrol/domain/schemas/push';
import { Expo, type ExpoPushMessage, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import type { Logger } from 'pino';
import type { PushMessage, PushResult, PushSender } from './push-sender.ts';

interface ExpoPushSenderOptions {
  logger: Pick<Logger, 'warn'>;
  /** Required if the Expo project has enhanced push security. */
  accessToken?: string;
  timeoutMs?: number;
  retryDelayMs?: number;
}

/** The SDK sets these on the error for a response. A network error and a timeout have neither. */
type ExpoError = Error & { statusCode?: number; code?: string };

const MAX_ATTEMPT_COUNT = 3;
const MAX_MESSAGES_PER_SECOND = 600;
// JSON needs up to 6 bytes for a code point, so both texts take at most 3,300 of the payload's 4,096 bytes.
const MAX_TITLE_LENGTH = 150;
const MAX_BODY_LENGTH = 400;

function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text];
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : text;
}

function toExpoMessage({ pushId, title, body, data, isUrgent }: PushMessage): ExpoPushMessage {
  return {
    to: pushId,
    title: truncateText(title, MAX_TITLE_LENGTH),
    body: truncateText(body, MAX_BODY_LENGTH),
    data,
    sound: 'default',
    // In Doze mode, Android delays a message of normal priority.
    priority: 'high',
    channelId: isUrgent ? PUSH_CHANNEL_IDS.urgent : PUSH_CHANNEL_IDS.updates,
    interruptionLevel: isUrgent ? 'time-sensitive' : 'active',
  };
}

function isUnregistered(outcome: ExpoPushReceipt | undefined): boolean {
  return outcome?.status === 'error' && outcome.details?.error === 'DeviceNotRegistered';
}

async function rejectAfter(timeoutMs: number): Promise<never> {
  await sleep(timeoutMs, undefined, { ref: false });
  throw new Error(`the Expo push service did not answer within ${timeoutMs} ms`);
}

export function createExpoPushSender(options: ExpoPushSenderOptions): PushSender {
  const { logger, accessToken, timeoutMs = 10_000, retryDelayMs = 1000 } = options;
  // The SDK cannot abort a request, and one that hangs would keep a concurrency slot of a shared client.
  const createClient = () => new Expo({ accessToken, retryMinTimeout: retryDelayMs });

  /** The SDK retries only status 429, and has no timeout. */
  async function sendWithRetries<Result>(sendRequest: (client: Expo) => Promise<Result>): Promise<Result> {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await Promise.race([sendRequest(createClient()), rejectAfter(timeoutMs)]);
      } catch (error) {
        const { statusCode } = error as ExpoError;
        if (attemptCount === MAX_ATTEMPT_COUNT || (statusCode !== undefined && statusCode < 500)) throw error;
        await sleep(retryDelayMs * attemptCount);
      }
    }
  }

  async function sendChunks(chunks: ExpoPushMessage[][]): Promise<ExpoPushTicket[]> {
    const tickets: ExpoPushTicket[] = [];
    for (const chunk of chunks) {
      const rateLimitDelay = sleep((chunk.length * 1000) / MAX_MESSAGES_PER_SECOND);
      try {
        tickets.push(...(await sendWithRetries((client) => client.sendPushNotificationsAsync(chunk))));
      } catch (error) {
        // One token of another Expo project fails the whole request, so each message is then sent separately.
        if ((error as ExpoError).code !== 'PUSH_TOO_MANY_EXPERIENCE_IDS' || chunk.length === 1) throw error;
        tickets.push(...(await sendChunks(chunk.map((message) => [message]))));
      }
      await rateLimitDelay;
    }
    return tickets;
  }

  function logFailures(outcomes: ExpoPushReceipt[]): void {
    for (const outcome of outcomes) {
      // Expo's own message contains the token.
      if (outcome.status === 'error' && !isUnregistered(outcome)) logger.warn(`push failed: ${outcome.details?.error}`);
    }
  }

  return {
    async sendPushMessages(messages) {
      const validMessages = messages.filter(({ pushId }) => Expo.isExpoPushToken(pushId));
      const invalidPushIds = messages.map(({ pushId }) => pushId).filter((pushId) => !Expo.isExpoPushToken(pushId));
      const tickets = await sendChunks(createClient().chunkPushNotifications(validMessages.map(toExpoMessage)));
      logFailures(tickets);
      const result: PushResult = { tickets: [], unregisteredPushIds: invalidPushIds };
      for (const [index, { pushId }] of validMessages.entries()) {
        const ticket = tickets[index];
        if (ticket?.status === 'ok') result.tickets.push({ pushId, receiptId: ticket.id });
        if (isUnregistered(ticket)) result.unregisteredPushIds.push(pushId);
      }
      return result;
    },

    async getUnregisteredPushIds(tickets) {
      const receipts: Record<string, ExpoPushReceipt> = {};
      for (const chunk of createClient().chunkPushNotificationReceiptIds(tickets.map(({ receiptId }) => receiptId))) {
        Object.assign(receipts, await sendWithRetries((client) => client.getPushNotificationReceiptsAsync(chunk)));
      }
      logFailures(Object.values(receipts));
      return tickets.filter(({ receiptId }) => isUnregistered(receipts[receiptId])).map(({ pushId }) => pushId);
    },
  };
}
