import { expect, test } from 'vitest';
import { runRecordWrites } from '../src/jobs/record-writes.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

test('a job reports a failing record after it has written the later ones', async () => {
  const records = ['failing', 'valid'].map((id) => ({ orgId: 'organisation', id }));
  const writtenIds = [];

  const run = runRecordWrites(server.context, records, async (_write, id) => {
    if (id === 'failing') throw new Error('injected failure');
    writtenIds.push(id);
  });

  await expect(run).rejects.toThrow('1 of 2 writes failed');
  expect(writtenIds).toEqual(['valid']);
});
