import { randomUUID } from 'node:crypto';
import { IMPORT_FIELDS } from '@patrol/domain/schemas/imports';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { generateEmail } from './support/agency.ts';
import {
  assertProperty,
  edgeCaseDate,
  edgeCaseInstant,
  edgeCaseNumber,
  edgeCaseText,
  edgeCaseTime,
  PROPERTY_TEST_OPTIONS,
} from './support/edge-case-values.ts';
import { findFailingReads } from './support/failing-reads.ts';
import { sendImport } from './support/imports.ts';
import { createPopulatedAgency } from './support/populated-agency.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();
const agency = await createPopulatedAgency(server);
const siteId = agency.site.id;

const VALID_ROWS = {
  sites: () => ({ name: randomUUID(), lat: 52.52, lng: 13.405, timezone: 'Europe/Berlin' }),
  checkpoints: () => ({ siteId, name: randomUUID(), routeId: randomUUID(), maxMinutes: 30 }),
  users: () => ({ name: 'New user', email: generateEmail() }),
  shifts: () => ({
    siteId,
    date: agency.getUnplannedInstant().slice(0, 10),
    plannedStart: '18:00',
    plannedEnd: '06:00',
  }),
};

const edgeCaseCell = fc.oneof(
  edgeCaseText,
  edgeCaseNumber,
  edgeCaseDate,
  edgeCaseTime,
  edgeCaseInstant,
  fc.constantFrom('1e999', '-%', '1,5', '13 PM', '99/99/99', '31.12.8999 24:00', '18:00+1959', 'a;b|c,d'),
);

async function expectHandledImport(collection: string, file: Buffer) {
  const { status, message } = await sendImport(agency.admin, collection, file);
  expect(status, message).toBeOneOf([200, 422]);
}

test.each(Object.keys(VALID_ROWS))('the valid row of %s is imported', async (collection) => {
  const file = Buffer.from(Papa.unparse([VALID_ROWS[collection]()]));

  expect(await sendImport(agency.admin, collection, file)).toMatchObject({ createdCount: 1 });
});

test.each(Object.entries(IMPORT_FIELDS))(
  'edge-case cells in a file of %s never answer 500',
  PROPERTY_TEST_OPTIONS,
  async (collection, fields) => {
    const overrides = fc.dictionary(fc.constantFrom(...fields), edgeCaseCell, { minKeys: 1, maxKeys: 2 });

    await assertProperty(40, fc.array(overrides, { minLength: 1, maxLength: 2 }), async (rowOverrides) => {
      const rows = rowOverrides.map((cells) => ({ ...VALID_ROWS[collection](), ...cells }));

      await expectHandledImport(collection, Buffer.from(Papa.unparse(rows, { columns: [...fields] })));
    });
  },
);

test('arbitrary bytes after any file signature never answer 500', PROPERTY_TEST_OPTIONS, async () => {
  const signatures = fc.constantFrom('', 'efbbbf', 'fffe', 'feff', 'fffe0000', '504b0304', 'd0cf11e0');

  await assertProperty(60, fc.tuple(signatures, fc.uint8Array({ size: 'medium' })), ([signature, bytes]) =>
    expectHandledImport('sites', Buffer.concat([Buffer.from(signature, 'hex'), bytes])),
  );
});

test('a workbook with a corrupted byte never answers 500', PROPERTY_TEST_OPTIONS, async () => {
  const row = VALID_ROWS.sites();
  const workbook = await writeXlsxFile([Object.keys(row), Object.values(row)]).toBuffer();

  await assertProperty(40, fc.tuple(fc.nat(workbook.length - 1), fc.nat(255)), ([offset, byte]) =>
    expectHandledImport('sites', Buffer.from(workbook).fill(byte, offset, offset + 1)),
  );
});

test('every read still works on what those files stored', PROPERTY_TEST_OPTIONS, async () => {
  expect(await findFailingReads(agency)).toEqual([]);
});
