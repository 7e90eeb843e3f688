import { expect, test } from 'vitest';
import { createAdmin, createAgency, generateEmail } from './support/agency.ts';
import { waitForMail } from './support/mail.ts';
import { buildEvent, buildStart } from './support/operations.ts';
import { parseCsv, readPdfText } from './support/report-files.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();
const PERIOD = 'from=2027-02-01&to=2027-02-01';
const MARKUP = '<b>&amp; {{url}} {{site}} $t(common.yes) $&';

async function receiveInvitation({ organisationName = 'Nordwacht', name = 'Gina Guard' }) {
  const admin = await createAdmin(server);
  await admin.patch('/organisation', { version: 1, name: organisationName });
  const { email } = await admin.post('/users', { email: generateEmail(), name, role: 'guard' });
  return waitForMail(server, email);
}

/** An agency in which the site, the route and an incident all carry `text`. */
async function createAgencyWithText(text: string, eventText = text) {
  const agency = await createAgency(server, {
    site: { name: text },
    route: { name: text },
    checkpointNames: [text],
    shift: { plannedStart: '2027-02-01T08:00:00.000Z' },
  });
  const event = buildEvent(agency.shift, { text: eventText, category: text });
  await agency.guard.syncOperations(buildStart(agency.shift), event);
  return { ...agency, event };
}

test("a line break in an organisation's name adds no header to an email", async () => {
  const { subject } = await receiveInvitation({ organisationName: 'Nordwacht\r\nBcc: copy@example.com' });

  expect(subject).toBe('Your invitation to Nordwacht Bcc: copy@example.com');
});

test('an email address cannot name a second recipient', async () => {
  const admin = await createAdmin(server);
  const user = { email: 'first@example.com, second@example.com', name: 'Gina Guard', role: 'guard' };

  expect((await admin.request('POST', '/users', user)).body.fields).toEqual({ email: 'invalid_email' });
});

test('markup and placeholders in a name reach an email as typed', async () => {
  const { text } = await receiveInvitation({ name: MARKUP });

  expect(text).toContain(`Hello ${MARKUP},`);
});

test("a placeholder in a name does not displace an email's link", async () => {
  const { text } = await receiveInvitation({ name: '{{url}}' });

  expect(text).toMatch(/^http\S+\/set-password\?code=[\w-]+$/m);
});

test("a site's name puts no quote, path or line break into a file name", async () => {
  const { admin, site } = await createAgencyWithText('../a"; filename="b.exe\r\nX-Header: 1');

  const { headers } = await admin.request('GET', `/sites/${site.id}/labels`);

  expect(headers.get('content-disposition')).toMatch(/^attachment; filename="[\w-]+\.pdf"$/);
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(1)', '=1",=2;=3\n=4'])('%j is one text cell in each CSV', async (text) => {
  const { admin } = await createAgencyWithText(text);
  const reportPaths = ['compliance', 'attendance', 'incidents'].map((type) => `/reports/${type}?${PERIOD}&format=csv`);
  const exportPaths = ['sites', 'checkpoints', 'routes', 'shifts', 'events'].map((name) => `/exports/${name}`);

  for (const path of [...reportPaths, ...exportPaths]) {
    const cells = parseCsv(await admin.get(path)).flatMap(Object.values);

    expect(new Set(cells.filter((cell) => cell.includes(text))), path).toEqual(new Set([`\t${text}`]));
  }
});

const EVENT_PDFS = [
  ['report', () => `/reports/incidents?${PERIOD}&format=pdf`],
  ['shift', ({ shift }) => `/reports/shifts/${shift.id}`],
  ['event', ({ event }) => `/reports/events/${event.id}`],
];
const ALL_PDFS = [...EVENT_PDFS, ['label', ({ site }) => `/sites/${site.id}/labels`]];

test.each(ALL_PDFS)('markup and PDF syntax are printed as typed in the %s PDF', async (_description, getPath) => {
  const text = `${MARKUP} ) Tj \\`;
  const agency = await createAgencyWithText(text);

  expect(await readPdfText(await agency.admin.get(getPath(agency)))).toContain(text);
});

test.each(EVENT_PDFS)('a word of 10,000 characters is printed whole in the %s PDF', async (_description, getPath) => {
  const agency = await createAgencyWithText('Depot', 'Ж'.repeat(10_000));

  const text = await readPdfText(await agency.admin.get(getPath(agency)));

  expect(text.match(/Ж/g)).toHaveLength(10_000);
});
