import { type Formatter, getFormatter } from '@patrol/domain/locales/format';
import type { Translate } from '@patrol/domain/locales/translate';
import type { PushMessage } from '../../adapters/push-sender.ts';
import type { Write } from '../../database/write.ts';
import { getTranslator } from '../../translator.ts';
import { matchUndeleted } from '../records/queries.ts';
import { sendPushJob, sendUrgentPushJob } from './jobs.ts';
import { selectRecipientDevices } from './recipients.ts';

export interface PushRequest extends Pick<PushMessage, 'data' | 'isUrgent'> {
  userIds: string[];
  buildText(t: Translate, formatter: Formatter): Pick<PushMessage, 'title' | 'body'>;
}

/** The site's supervisors, or the admins if it has none. */
export async function getControlUserIds(write: Write, siteId: string): Promise<string[]> {
  const users = await write.transaction
    .selectFrom('users')
    .select(['id', 'role', 'siteIds'])
    .where(matchUndeleted(write))
    .where('active', '=', true)
    .where('role', 'in', ['supervisor', 'admin'])
    .execute();
  const supervisors = users.filter(({ role, siteIds }) => role === 'supervisor' && siteIds.includes(siteId));
  const recipients = supervisors.length > 0 ? supervisors : users.filter(({ role }) => role === 'admin');
  return recipients.map(({ id }) => id);
}

/** Sends after the write commits, to each user in their own language. */
export async function enqueuePush(write: Write, { userIds, buildText, ...content }: PushRequest): Promise<void> {
  const recipients = await selectRecipientDevices(write.transaction, write.orgId, userIds)
    .select(['users.id', 'language'])
    .distinct()
    .execute();
  const job = content.isUrgent ? sendUrgentPushJob : sendPushJob;
  for (const [language, users] of Map.groupBy(recipients, (user) => user.language)) {
    const message = { ...content, ...buildText(getTranslator(language), getFormatter(language)) };
    await write.enqueueJob(job, { orgId: write.orgId, userIds: users.map(({ id }) => id), message });
  }
}
