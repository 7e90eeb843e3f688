import { randomBytes } from 'node:crypto';
import { REPORT_TYPES } from '@patrol/domain/schemas/reports';
import { extractImages } from 'unpdf';
import { expect, test } from 'vitest';
import { createAdmin, createAgency, createSite, createUser } from './support/agency.ts';
import { buildEvent, buildEventWithPhotoKeys, buildPass } from './support/operations.ts';
import { createImage } from './support/photos.ts';
import { readPdfText } from './support/report-files.ts';
import { createReportAgency, getReportPath } from './support/reports.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

async function reportEventWithPhoto({ guard, shift }) {
  const event = buildEventWithPhotoKeys(shift);
  await guard.syncOperations(event);
  return event.payload.photoKeys[0];
}

test('a report names agency, client, site, period, time zone, target and page', async () => {
  const { admin } = await createReportAgency(server, { site: { contractTargetPercent: 95 } });

  const text = await readPdfText(await admin.get(getReportPath('compliance', { format: 'pdf' })));

  expect(text).toMatch(
    /^Nordwacht .* Client Hanse Logistics Site Harbour depot Period 10 Jun 2026 Time zone Europe\/Berlin Compliance 67% Target of 95% not met .* Page 1 of 1$/,
  );
});

test('a report writes the time zone without underscores', async () => {
  const { admin } = await createReportAgency(server, { site: { timezone: 'America/New_York' } });

  const text = await readPdfText(await admin.get(getReportPath('compliance', { format: 'pdf' })));

  expect(text).toContain('Time zone America/New York');
});

test.each(REPORT_TYPES)("an empty %s report says so in the caller's language", async (type) => {
  const germanAdmin = await createUser(server, await createAdmin(server), { role: 'admin', language: 'de' });

  const text = await readPdfText(await germanAdmin.get(getReportPath(type, { format: 'pdf' })));

  expect(text).toContain('In diesem Zeitraum wurde nichts erfasst');
});

test('scenario 20: a photo that was taken sideways is upright in the PDF', async () => {
  const agency = await createReportAgency(server);
  const photo = await createImage({ width: 80, height: 40 }).withMetadata({ orientation: 6 }).toBuffer();
  await agency.guard.put(`/media/${await reportEventWithPhoto(agency)}`, photo);

  const pdf = await agency.admin.get(getReportPath('incidents', { format: 'pdf' }));

  expect(await extractImages(new Uint8Array(pdf), 1)).toMatchObject([{ width: 40, height: 80 }]);
});

test('a photo that has not been uploaded is stated as missing', async () => {
  const agency = await createReportAgency(server);
  await reportEventWithPhoto(agency);

  const text = await readPdfText(await agency.admin.get(getReportPath('incidents', { format: 'pdf' })));

  expect(text).toContain('1 photo is not in this PDF.');
});

test('a row that is taller than a page is printed to its end', async () => {
  const { admin, guard, shift, checkpoints } = await createReportAgency(server, { site: { allowManualPass: true } });
  await guard.syncOperations(
    buildPass(shift, checkpoints[2], { method: 'manual', reason: `${'line\n'.repeat(200)}last line` }),
  );

  const text = await readPdfText(await admin.get(getReportPath('compliance', { format: 'pdf' })));

  expect(text).toContain('last line');
});

test('a description stays on the page of its event', async () => {
  const { admin, guard, shift } = await createReportAgency(server);
  await guard.syncOperations(buildEvent(shift), buildEvent(shift, { text: `first line${'\nline'.repeat(30)}` }));

  const text = await readPdfText(await admin.get(getReportPath('incidents', { format: 'pdf' })));

  expect(text).toMatch(/Page 1 of 2 .* Incident no\. 2 .* first line/);
});

test('a table past the size limit is cut off with a note', async () => {
  const { admin, guard, shift } = await createReportAgency(server);
  const text = 'unauthorised '.repeat(769);
  await guard.syncOperations(...Array.from({ length: 35 }, () => buildEvent(shift, { text })));

  const pdf = await admin.get(getReportPath('incidents', { format: 'pdf' }));

  expect(await readPdfText(pdf)).toContain('This PDF has room for the first 30 of 35 rows');
});

test('a report with 400,000 random characters fits in the memory of the worker', async () => {
  const { admin, guard, shift } = await createReportAgency(server);
  const events = Array.from({ length: 40 }, () => buildEvent(shift, { text: randomBytes(5000).toString('hex') }));
  await guard.syncOperations(...events);

  const { status } = await admin.request('GET', getReportPath('incidents', { format: 'pdf' }));

  expect(status).toBe(200);
});

test('a printed shift lists each expected pass with its state', async () => {
  const { supervisor, shift } = await createReportAgency(server);

  const text = await readPdfText(await supervisor.get(`/reports/shifts/${shift.id}`));

  expect(text).toContain('1 Loading dock 19:00 18:01 QR code Passed 1 Server room 19:00 – – Missed');
});

test('a printed shift that has not started has no compliance', async () => {
  const { supervisor, shift } = await createAgency(server);

  const text = await readPdfText(await supervisor.get(`/reports/shifts/${shift.id}`));

  expect(text).toContain('North gate');
  expect(text).not.toMatch(/compliance/i);
});

test('a printed cancelled shift lists no checkpoint', async () => {
  const { supervisor, shift } = await createAgency(server);
  await supervisor.post(`/shifts/${shift.id}/cancel`, {});

  const text = await readPdfText(await supervisor.get(`/reports/shifts/${shift.id}`));

  expect(text).toContain('Cancelled');
  expect(text).not.toContain('North gate');
});

test('a printed event has its text and its timeline', async () => {
  const { supervisor, guard, shift } = await createReportAgency(server);
  const event = buildEvent(shift, { text: 'Gate at Café Łódź left open' });
  await guard.syncOperations(event);
  await supervisor.patch(`/events/${event.id}`, { status: 'closed', note: 'Locked again' });

  const text = await readPdfText(await supervisor.get(`/reports/events/${event.id}`));

  expect(text).toMatch(
    /Gate at Café Łódź left open .* Reported by Gina Guard .* Closed by Sam Supervisor Locked again/,
  );
});

test('a printed event lists its late arrival, a note and its escalation in time order', async () => {
  const { supervisor, guard, shift } = await createReportAgency(server);
  const event = buildEvent(shift, { type: 'alarm' });
  await guard.syncOperations(event);
  await supervisor.post(`/events/${event.id}/notes`, { note: 'Calling the guard' });
  server.clock.advanceMinutes(6);
  await server.runScheduledJobs();

  const text = await readPdfText(await supervisor.get(`/reports/events/${event.id}`));

  expect(text).toMatch(/Reached the control room .* Note by Sam Supervisor .* Escalated/);
});

test('the label sheet has a label for each active checkpoint with a QR code, by name', async () => {
  const { admin, site } = await createAgency(server, { checkpointNames: ['Gate 10', 'Gate 2'] });
  await admin.post('/checkpoints', { siteId: site.id, name: 'Tag only', nfcUid: '04A22B1A' });
  await admin.post('/checkpoints', { siteId: site.id, name: 'Old gate', qrValue: 'old', archived: true });

  const text = await readPdfText(await admin.get(`/sites/${site.id}/labels`));

  expect(text).toBe('Gate 2 Harbour depot Gate 10 Harbour depot');
});

test('a site without QR codes has no label sheet', async () => {
  const admin = await createAdmin(server);
  const site = await createSite(admin);

  const response = await admin.request('GET', `/sites/${site.id}/labels`);

  expect(response).toMatchObject({ status: 422, body: { code: 'no_qr_checkpoints' } });
});
