import { describeAlert } from '@patrol/domain/locales/describe-alert';
import { type Formatter, getFormatter } from '@patrol/domain/locales/format';
import type { Translate } from '@patrol/domain/locales/translate';
import { ESCALATE_AFTER_MINUTES } from '@patrol/domain/rules/alerts';
import type { Alert } from '@patrol/domain/schemas/alerts';
import type { Write } from '../../database/write.ts';
import { sendMailJob } from '../../jobs/send-mail.ts';
import { getTranslator } from '../../translator.ts';
import { enqueuePush, getControlUserIds, type PushRequest } from '../push/service.ts';
import { selectUsers } from '../users/queries.ts';
import { getAlert } from './queries.ts';

interface Escalation extends Pick<PushRequest, 'data' | 'buildText'> {
  url: URL;
}

export function buildAlertText(alert: Alert, t: Translate, formatter: Formatter) {
  return {
    title: `${t(`safety.type.${alert.type}`)} · ${alert.siteName}`,
    body: describeAlert(t, formatter, alert),
  };
}

export async function pushAlert(write: Write, alertId: string): Promise<void> {
  const alert = await getAlert(write, alertId);
  await enqueuePush(write, {
    userIds: await getControlUserIds(write, alert.siteId),
    data: { alertId },
    isUrgent: alert.escalatesAt !== null,
    buildText: (t, formatter) => buildAlertText(alert, t, formatter),
  });
}

/** Sends each active admin a push and an email. */
export async function notifyAdmins(write: Write, { data, url, buildText }: Escalation): Promise<void> {
  const admins = await selectUsers(write.transaction)
    .where('users.orgId', '=', write.orgId)
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .execute();

  function buildEscalationText(t: Translate, formatter: Formatter) {
    const { title, body } = buildText(t, formatter);
    return { title: t('safety.escalation.title', { title }), body };
  }

  const userIds = admins.map(({ id }) => id);
  await enqueuePush(write, { userIds, data, isUrgent: true, buildText: buildEscalationText });
  for (const { email, language } of admins) {
    const t = getTranslator(language);
    const { title, body } = buildEscalationText(t, getFormatter(language));
    const text = t('safety.escalation.mail', { body, minutes: ESCALATE_AFTER_MINUTES, url: url.href });
    await write.enqueueJob(sendMailJob, { to: email, subject: title, text });
  }
}
