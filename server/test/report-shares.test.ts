import { readdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { REPORT_TYPES } from '@patrol/domain/schemas/reports';
import { expect, test } from 'vitest';
import { createSiteWithRoute, createUser } from './support/agency.ts';
import { sendRequest } from './support/api-client.ts';
import { waitForMail } from './support/mail.ts';
import { buildEvent, buildPass } from './support/operations.ts';
import { readFirstPdfLink, readPdfText } from './support/report-files.ts';
import { createReportAgency } from './support/reports.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

function getSharePaths({ id, fileKey, csvFileKey }) {
  return [`/report-shares/${id}`, `/report-shares/${id}/report`, `/media/${csvFileKey}`, `/media/${fileKey}`];
}

function downloadShare(reader, share) {
  return Promise.all(getSharePaths(share).map((path) => reader.get(path)));
}

/** The JSON, the CSV and the PDF, each as text. */
async function readShareTexts(reader, share) {
  const [record, report, csv, pdf] = await downloadShare(reader, share);
  return [JSON.stringify([record, report]), csv.toString(), await readPdfText(pdf)];
}

async function expectNoAccess(reader, share) {
  expect((await reader.get('/report-shares')).items).toEqual([]);
  for (const path of getSharePaths(share)) expect((await reader.request('GET', path)).status, path).toBe(404);
}

async function createVerifiableShare() {
  const agency = await createReportAgency(server);
  const share = await agency.createShare();
  const pdf = await agency.viewer.get(`/media/${share.fileKey}`);
  return { ...agency, share, pdf, linkQuery: (await readFirstPdfLink(pdf)).search };
}

async function verifyFile(file, linkQuery = '') {
  return (await sendRequest(server.url, 'POST', `/report-shares/verify${linkQuery}`, file)).body;
}

test('a share stays unchanged after a late sync and a route edit', async () => {
  const { admin, guard, viewer, shift, route, checkpoints, createShare } = await createReportAgency(server);
  const share = await createShare();
  const originalContent = await downloadShare(viewer, share);

  await guard.syncOperations(buildPass(shift, checkpoints[2]));
  await admin.patch(`/routes/${route.id}`, {
    version: route.version,
    name: 'Short',
    checkpointIds: [checkpoints[0].id],
  });

  expect((await admin.get(`/shifts/${shift.id}`)).summary.compliancePercent).toBe(100);
  expect(await downloadShare(viewer, share)).toEqual(originalContent);
});

test.each(REPORT_TYPES)('a shared %s report identifies no guard by default', async (type) => {
  const { guard, viewer, shift, createShare } = await createReportAgency(server);
  await guard.storeOperations(buildEvent(shift), buildEvent(shift, { type: 'visit', visitorName: 'Vera' }));

  const texts = await readShareTexts(viewer, await createShare({ type }));

  for (const text of texts) {
    expect(text).toContain('Harbour depot');
    expect(text).not.toMatch(new RegExp(`Gina|${guard.user.id}`));
  }
});

test('a share names the guards in every format if the sender includes them', async () => {
  const { viewer, createShare } = await createReportAgency(server);

  const texts = await readShareTexts(viewer, await createShare({ includeGuardNames: true }));

  for (const text of texts) expect(text).toContain('Gina Guard');
});

test("each of the client's viewers is emailed a link in their language", async () => {
  const { admin, client, createShare } = await createReportAgency(server);
  const germanViewer = await createUser(server, admin, { role: 'client', clientId: client.id, language: 'de' });
  const otherClient = await admin.post('/clients', { name: 'Other' });
  await createUser(server, admin, { role: 'client', clientId: otherClient.id });

  const share = await createShare();

  expect(share.recipientCount).toBe(2);
  expect(await waitForMail(server, germanViewer.user.email)).toMatchObject({
    subject: expect.stringContaining('Kontrollnachweis'),
    text: expect.stringContaining(`${server.url}/shared-reports/${share.id}`),
  });
});

test('a share with a site of another client is rejected', async () => {
  const { admin, site, shareInput } = await createReportAgency(server);
  const { site: otherSite } = await createSiteWithRoute(admin, { site: { name: 'Pier' } });

  const response = await admin.request('POST', '/report-shares', { ...shareInput, siteIds: [site.id, otherSite.id] });

  expect(response).toMatchObject({ status: 422, body: { fields: { siteIds: 'share_site_of_other_client' } } });
});

test('a share without sites is rejected', async () => {
  const { admin, shareInput } = await createReportAgency(server);

  const response = await admin.request('POST', '/report-shares', { ...shareInput, siteIds: [] });

  expect(response).toMatchObject({ status: 422, body: { fields: { siteIds: 'share_site_required' } } });
});

test("a viewer cannot reach another client's share", async () => {
  const { admin, createShare } = await createReportAgency(server);
  const otherClient = await admin.post('/clients', { name: 'Other' });
  const otherViewer = await createUser(server, admin, { role: 'client', clientId: otherClient.id });

  await expectNoAccess(otherViewer, await createShare());
});

test('a supervisor cannot reach a share with a site that is not assigned', async () => {
  const { admin, supervisor, client, site, createShare } = await createReportAgency(server);
  const { site: otherSite } = await createSiteWithRoute(admin, { site: { name: 'Pier', clientId: client.id } });
  const siteIds = [site.id, otherSite.id];

  await expectNoAccess(supervisor, await createShare({ siteIds }));
});

test('a viewer cannot reach a revoked share', async () => {
  const { supervisor, viewer, createShare } = await createReportAgency(server);
  const share = await createShare();

  await supervisor.delete(`/report-shares/${share.id}`);

  await expectNoAccess(viewer, share);
});

test('revoking a share deletes its files', async () => {
  const { admin, createShare } = await createReportAgency(server);
  const share = await createShare();
  const directory = dirname(join(server.environment.MEDIA_DIRECTORY, share.fileKey));

  await admin.delete(`/report-shares/${share.id}`);

  await expect.poll(() => readdir(directory)).toEqual([]);
});

test('the issued file verifies as authentic, with its date and none of its content', async () => {
  const { share, pdf, linkQuery } = await createVerifiableShare();

  expect(await verifyFile(pdf, linkQuery)).toEqual({ status: 'authentic', issuedAt: share.createdAt });
});

test('the issued file verifies without its link', async () => {
  const { pdf } = await createVerifiableShare();

  expect(await verifyFile(pdf)).toMatchObject({ status: 'authentic' });
});

test('a file with one changed bit verifies as altered', async () => {
  const { pdf, linkQuery } = await createVerifiableShare();
  pdf[1000] ^= 1;

  expect(await verifyFile(pdf, linkQuery)).toMatchObject({ status: 'altered' });
});

test('the file of a revoked share verifies as revoked', async () => {
  const { admin, share, pdf, linkQuery } = await createVerifiableShare();
  await admin.delete(`/report-shares/${share.id}`);

  expect(await verifyFile(pdf, linkQuery)).toMatchObject({ status: 'revoked' });
});

test('a file that was never issued is unknown', async () => {
  expect(await verifyFile(Buffer.alloc(3 * 1024 * 1024))).toEqual({ status: 'unknown' });
});
