import { IMPORT_FIELDS } from '@patrol/domain/schemas/imports';
import { strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { readCsv } from '../src/features/imports/file-formats.ts';
import { indexFields } from '../src/features/imports/headers.ts';
import { createAdmin, createUser } from './support/agency.ts';
import { sendImport } from './support/imports.ts';
import { listItems } from './support/lists.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

const HEADER = 'name,lat,lng,timezone';
const ROW = 'Bäckerei Müller,52.205,13.4,Europe/Berlin';
const SITE = { name: 'Bäckerei Müller', lat: 52.205, lng: 13.4, timezone: 'Europe/Berlin' };

function buildWorkbook() {
  return writeExcelFile([['Our sites'], [], Object.keys(SITE), Object.values(SITE)]).toBuffer();
}

async function buildWorkbookWithSheet(rowsXml) {
  const sheet = strToU8(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`);
  return zipSync({ ...unzipSync(await buildWorkbook()), 'xl/worksheets/sheet1.xml': sheet }, { level: 1 });
}

test('scenario 22: a byte order mark, CRLF, semicolons and the latitude 52,205 are read correctly', async () => {
  const admin = await createAdmin(server);
  const text = '\uFEFFname;lat;lng;timezone\r\nBäckerei Müller;52,205;13,4;Europe/Berlin\r\n';

  const result = await sendImport(admin, 'sites', Buffer.from(text));

  expect(result).toMatchObject({ status: 200, createdCount: 1, ignoredColumns: [] });
  expect(await listItems(admin, '/sites')).toMatchObject([SITE]);
});

test.each([
  ['Windows-1252', Buffer.from(`${HEADER}\n${ROW}`, 'latin1')],
  ['UTF-16 with tabs', Buffer.from(`\uFEFF${HEADER}\n${ROW}`.replaceAll(',', '\t'), 'utf16le')],
  ['carriage returns only', [`${HEADER}\r${ROW}`]],
  ['decomposed accents', [HEADER, ROW.normalize('NFD')]],
  ['a title and empty rows', ['Sites; as of March; draft', '', HEADER, ',,,', ROW, '']],
  ['headers in another case, with spaces', [' NAME , Lat,LNG ,Time Zone', ROW]],
  ['German headers', ['Name,Breitengrad,Längengrad,Zeitzone', ROW]],
  ['the XLSX format', await buildWorkbook()],
])('a file with %s gives the same site as a clean one', async (_description, content) => {
  const admin = await createAdmin(server);

  await sendImport(admin, 'sites', content);

  expect(await listItems(admin, '/sites')).toMatchObject([SITE]);
});

test.each(['Hall 1, "North"', 'First line\r\nsecond line', 'Łódź; ʤ'])(
  'the name %j is imported intact',
  async (name) => {
    const admin = await createAdmin(server);

    await sendImport(admin, 'sites', [Papa.unparse([{ ...SITE, name }])]);

    expect(await listItems(admin, '/sites')).toMatchObject([{ name }]);
  },
);

test("of several sheets, the one with the collection's columns is read and named", async () => {
  const sheets = [
    { sheet: 'Notes', data: [['Name'], ['Ada']] },
    { sheet: 'Sites', data: [Object.keys(SITE), Object.values(SITE)] },
  ];

  const result = await sendImport(await createAdmin(server), 'sites', await writeExcelFile(sheets).toBuffer());

  expect(result).toMatchObject({ createdCount: 1, sheetName: 'Sites' });
});

describe.each([
  ['UTF-8', (text) => Buffer.from(text)],
  ['UTF-8 with a byte order mark', (text) => Buffer.from(`\uFEFF${text}`)],
  ['UTF-16LE', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ['UTF-16BE', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()],
  ['Windows-1252', (text) => Buffer.from(text, 'latin1')],
])('in %s, a single umlaut is read correctly', (_encoding, encodeText) => {
  test.each([
    ['in a file of two words', 'name\nJörg'],
    ['after 400 kB of English', `note,name\n${'Go to the end of the hall and sign in.,Al\n'.repeat(10_000)},Jörg`],
  ])('%s', (_description, text) => {
    const { rows } = readCsv(encodeText(text), indexFields('users'));

    expect(rows.at(-1).cells.at(-1)).toBe('Jörg');
  });
});

test('the content type of the request does not matter', async () => {
  const admin = await createAdmin(server);
  const headers = { 'content-type': 'application/json' };

  const { body } = await admin.request('POST', '/imports/sites', Buffer.from(`${HEADER}\n${ROW}`), headers);

  expect(body.createdCount).toBe(1);
});

test('an error counts rows as a spreadsheet does: titles and empty rows count, line breaks in a cell do not', async () => {
  const lines = ['Title', '', 'Name,Latitude,lng,timezone', '"Two\nlines",1,1,UTC', '', 'Depot,north,1,UTC'];

  const { errors } = await sendImport(await createAdmin(server), 'sites', lines);

  expect(errors).toEqual([
    { row: 6, column: 'Latitude', value: 'north', code: 'invalid_number', message: 'Enter a number.' },
  ]);
});

test.each([
  ['cell_without_column', 2, 'E', ['name,timezone,lat,lng', 'Depot,UTC,52,2,13']],
  ['invalid_quotes', 2, 'name', [HEADER, '"Depot,1,1,UTC', ROW]],
  ['duplicate_column', 1, 'Latitude', [`${HEADER},Latitude`, `${ROW},1`]],
  ['missing_column', 1, 'Time zone', ['name,lat,lng', 'Depot,1,1', 'Airport,2,2']],
])('a malformed table gets the one error %s in row %i, column %s', async (code, row, column, lines) => {
  const { errors } = await sendImport(await createAdmin(server), 'sites', lines);

  expect(errors).toMatchObject([{ code, row, column }]);
});

test('an unknown column is reported as ignored', async () => {
  const result = await sendImport(await createAdmin(server), 'sites', [`${HEADER},Cost centre`, `${ROW},7`]);

  expect(result).toMatchObject({ createdCount: 1, ignoredColumns: ['Cost centre'] });
});

test.each([
  ['no bytes', 'import_empty', () => []],
  ['only a header', 'import_empty', () => [HEADER]],
  ['20,001 rows', 'import_too_many_rows', () => [HEADER, ...Array(20_001).fill(ROW)]],
  ['a truncated workbook', 'import_unreadable', async () => (await buildWorkbook()).subarray(0, 500)],
  ['a workbook that unpacks to 60 MB', 'import_too_large', () => buildWorkbookWithSheet(' '.repeat(60_000_000))],
  [
    'a workbook of 17 billion empty cells',
    'import_too_large',
    () => buildWorkbookWithSheet('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
  ],
])('a file with %s is rejected as %s', async (_description, code, buildContent) => {
  const result = await sendImport(await createAdmin(server), 'sites', await buildContent());

  expect(result).toMatchObject({ status: 422, code });
});

test.each(['sites', 'checkpoints', 'users', 'shifts'])('the German %s template has no unknown column', async (name) => {
  const germanAdmin = await createUser(server, await createAdmin(server), { role: 'admin', language: 'de' });

  const headers = String(await germanAdmin.get(`/imports/${name}/template`)).split(';');

  expect(headers.map(indexFields(name))).toEqual(IMPORT_FIELDS[name]);
});
