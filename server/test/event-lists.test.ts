import { addMinutes } from '@patrol/domain/rules/time';
import { expect, test } from 'vitest';
import { createAgency } from './support/agency.ts';
import { buildEvent } from './support/operations.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

/** Stores one event per entry of `valueList`, a minute apart. */
async function createEvents(valueList) {
  const { guard, supervisor, shift } = await createAgency(server);
  const results = await guard.syncOperations(
    ...valueList.map((values, index) =>
      buildEvent(shift, { createdAt: addMinutes(shift.plannedStart, index), ...values }),
    ),
  );
  const listTexts = async (path) => (await supervisor.get(path)).items.map(({ text }) => text);
  return { supervisor, listTexts, ids: results.map(({ id }) => id) };
}

test.each([
  ['search=FENCE', ['Fence cut']],
  ['search=meier', ['Delivery']],
  ['search=harbour', ['Delivery', 'Pump at 50%', 'Fence cut']],
  ['search=gina', ['Delivery', 'Pump at 50%', 'Fence cut']],
  ['search=supervisor', []],
  ['search=%232', ['Pump at 50%']],
  ['search=%25', ['Pump at 50%']],
  ['type=intervention', ['Pump at 50%']],
  ['severity=3', ['Fence cut']],
  ['category=intrusion', ['Fence cut']],
  ['isUrgent=true', ['Fence cut']],
  ['status=unclosed', ['Pump at 50%', 'Fence cut']],
])('the filter %s selects %j', async (query, expectedTexts) => {
  const { listTexts } = await createEvents([
    { text: 'Fence cut', category: 'intrusion', severity: 3 },
    { text: 'Pump at 50%', type: 'intervention' },
    { text: 'Delivery', type: 'visit', visitorName: 'Jo Meier' },
  ]);

  expect(await listTexts(`/events?${query}`)).toEqual(expectedTexts);
});

test.each([
  ['from=2026-07-01&to=2026-07-01', ['last', 'first']],
  ['from=2026-07-02', ['after']],
  ['to=2026-06-30', ['before']],
])('the range %s is read in the time zone of the site', async (query, expectedTexts) => {
  const { listTexts } = await createEvents([
    { text: 'before', createdAt: '2026-06-30T23:59:59+02:00' },
    { text: 'first', createdAt: '2026-07-01T00:00:00+02:00' },
    { text: 'last', createdAt: '2026-07-01T23:59:59.5+02:00' },
    { text: 'after', createdAt: '2026-07-02T00:00:00+02:00' },
  ]);

  expect(await listTexts(`/events?${query}`)).toEqual(expectedTexts);
});

test('the cursor continues with the older events', async () => {
  const { supervisor, listTexts } = await createEvents([{ text: 'oldest' }, { text: 'older' }, { text: 'newest' }]);

  const { nextCursor } = await supervisor.get('/events?limit=2');

  expect(await listTexts(`/events?cursor=${nextCursor}`)).toEqual(['oldest']);
});

test('the open list puts unacknowledged and urgent events first', async () => {
  const { supervisor, listTexts, ids } = await createEvents([
    { text: 'urgent', severity: 3 },
    { text: 'minor' },
    { text: 'acknowledged', type: 'alarm' },
  ]);
  await supervisor.patch(`/events/${ids[2]}`, { status: 'acknowledged' });

  expect(await listTexts('/events/open')).toEqual(['urgent', 'minor', 'acknowledged']);
});

test('the open list leaves out closed events, visits and interventions', async () => {
  const { supervisor, ids } = await createEvents([{}, { type: 'visit' }, { type: 'intervention' }]);
  await supervisor.patch(`/events/${ids[0]}`, { status: 'closed' });

  expect(await supervisor.get('/events/open')).toEqual({ items: [], totalCount: 0 });
});

test('the open list counts the events beyond its first 8', async () => {
  const { supervisor } = await createEvents(Array(10).fill({}));

  const { items, totalCount } = await supervisor.get('/events/open');

  expect([items.length, totalCount]).toEqual([8, 10]);
});
