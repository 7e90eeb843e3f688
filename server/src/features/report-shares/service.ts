import { hash } from 'node:crypto';
import { describePeriod, describeSites } from '@patrol/domain/report-views/describe';
import type { CreatedReportShare, ReportShareInput } from '@patrol/domain/schemas/report-shares';
import type { Report } from '@patrol/domain/schemas/reports';
import { nanoid } from 'nanoid';
import type { Caller } from '../../access/caller.ts';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { runWrite, type Write } from '../../database/write.ts';
import { createFieldError, createNotFoundError } from '../../http/api-error.ts';
import { sendMailJob } from '../../jobs/send-mail.ts';
import { createLocaliser } from '../../localiser.ts';
import { getAccessibleRecord, getAccessibleRecords, insertRecord, softDeleteRecord } from '../records/queries.ts';
import { assertNotArchived } from '../records/validation.ts';
import { renderReportPdf, writeReportCsv } from '../reports/report-files.ts';
import { selectUsers } from '../users/queries.ts';
import { deleteShareFilesJob } from './jobs.ts';
import { addFileKeys, getShareFileKey, SHARE_FILE_FORMATS } from './queries.ts';
import type { ReportShareRow } from './tables.ts';

/** Rejects unless the caller reaches the client and every site, and every site is that client's. */
async function getShareClient(database: Database, caller: Caller, { clientId, siteIds }: ReportShareInput) {
  const client = await getAccessibleRecord(database, caller, 'clients', clientId);
  assertNotArchived(client, 'clientId');
  const sites = await getAccessibleRecords(database, caller, 'sites', siteIds);
  if (sites.some((site) => site.clientId !== clientId)) throw createFieldError('siteIds', 'share_site_of_other_client');
  return client;
}

/** Returns the number of recipients. */
async function enqueueViewerMails(
  write: Write,
  share: ReportShareRow,
  report: Report,
  publicUrl: string,
): Promise<number> {
  const viewers = await selectUsers(write.transaction)
    .where('users.orgId', '=', share.orgId)
    .where('role', '=', 'client')
    .where('clientId', '=', share.clientId)
    .where('active', '=', true)
    .execute();
  for (const viewer of viewers) {
    const localiser = createLocaliser(viewer.language);
    const { t } = localiser;
    const values = {
      name: viewer.name,
      organisation: report.organisationName,
      report: t(`reports.type.${share.type}`),
      sites: describeSites(localiser, share.siteNames),
      period: describePeriod(localiser, share),
      url: new URL(`/shared-reports/${share.id}`, publicUrl).href,
    };
    await write.enqueueJob(sendMailJob, {
      to: viewer.email,
      subject: t('shares.email.subject', values),
      text: t('shares.email.text', values),
    });
  }
  return viewers.length;
}

export async function createReportShare(
  context: ServerContext,
  caller: Caller,
  input: ReportShareInput,
): Promise<CreatedReportShare> {
  const { language = caller.language, ...values } = input;
  const { PUBLIC_URL } = context.settings;
  // The files take seconds to build, which is too long for a transaction. So access is checked before and after.
  await getShareClient(context.database, caller, input);
  const csvChunks: Buffer[] = [];
  const report = await writeReportCsv(context, caller, { ...input, language }, async (chunk) => {
    csvChunks.push(chunk);
  });
  const verificationCode = nanoid();
  const verificationUrl = new URL(`/verify?code=${verificationCode}`, PUBLIC_URL).href;
  const files = {
    pdf: await renderReportPdf(context, report, language, verificationUrl),
    csv: Buffer.concat(csvChunks),
    json: Buffer.from(JSON.stringify(report)),
  };

  return runWrite(context, caller, async (write) => {
    const client = await getShareClient(write.transaction, caller, input);
    const share = await insertRecord(write, 'reportShares', {
      ...values,
      clientName: client.name,
      siteIds: report.sites.map((site) => site.id),
      siteNames: report.sites.map((site) => site.name),
      verificationCode,
      pdfHash: hash('sha256', files.pdf),
      createdBy: caller.userId,
    });
    // Before the commit, so that no share exists without its files.
    for (const format of SHARE_FILE_FORMATS) {
      await context.mediaStorage.storeFile(getShareFileKey(share, format), files[format]);
    }
    return { ...addFileKeys(share), recipientCount: await enqueueViewerMails(write, share, report, PUBLIC_URL) };
  });
}

export async function readSharedReport(context: ServerContext, share: ReportShareRow): Promise<Report> {
  const file = await context.mediaStorage.readFile(getShareFileKey(share, 'json'));
  if (file === null) throw createNotFoundError('reportShare', share.id);
  return JSON.parse(file.toString());
}

/** The row stays, so that a copy of the PDF verifies as revoked. The files hold personal data, so they do not. */
export async function revokeReportShare(write: Write, caller: Caller, id: string): Promise<void> {
  const share = await getAccessibleRecord(write.transaction, caller, 'reportShares', id);
  await softDeleteRecord(write, 'reportShares', share);
  await write.enqueueJob(deleteShareFilesJob, { orgId: share.orgId, id });
}
