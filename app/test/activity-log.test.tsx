import { addMinutes } from '@patrol/domain/rules/time';
import { screen, waitFor } from '@testing-library/react-native';
import { buildPass, buildSos, buildStart } from '../../server/test/support/operations.ts';
import { pressButton, pressText } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { launchAppAs } from './support/portal-actions.ts';

const backend = setUpBackend();

async function openActivityLog(query = '') {
  const { admin, guard, site, shift, checkpoints } = await backend.createAgency(backend.server);
  await guard.syncOperations(buildStart(shift), buildPass(shift, checkpoints[0]));
  await admin.patch(`/sites/${site.id}`, { welfareCheckMinutes: 90, version: site.version });
  return launchAppAs(backend, admin, `/activity-log${query}`);
}

test('an entry reads as a sentence and shows what changed', async () => {
  await openActivityLog();

  expect(await screen.findByText('Ada Admin changed the site Harbour depot')).toBeOnTheScreen();
  expect(screen.getByText('Welfare check every: 1 h 30 min')).toBeOnTheScreen();
});

test('a moved shift lists its start before its end', async () => {
  const { admin, shift } = await backend.createAgency(backend.server);
  await admin.patch(`/shifts/${shift.id}`, {
    version: shift.version,
    plannedStart: addMinutes(shift.plannedStart, 60),
    plannedEnd: addMinutes(shift.plannedEnd, 60),
  });

  await launchAppAs(backend, admin, '/activity-log');

  const [firstChange] = await screen.findAllByText(/^Planned (start|end): /);
  expect(firstChange).toHaveTextContent(/^Planned start/);
});

test('passes are listed only when their record type is chosen', async () => {
  await openActivityLog();
  await screen.findByText(/^Gina Guard started/);
  expect(screen.queryByText(/scanned/)).not.toBeOnTheScreen();

  await pressButton('Filters and actions');
  await pressButton('Record type: All except scans');
  await pressButton('Scan', 'radio');

  expect(await screen.findByText('Gina Guard scanned the checkpoint North gate')).toBeOnTheScreen();
});

test('an entry leads to the history of its record', async () => {
  await openActivityLog();

  await pressText('Ada Admin changed the site Harbour depot');
  await pressButton('History of this record');

  await waitFor(() => expect(screen.getAllByText(/^Ada Admin /)).toHaveLength(2));
});

test('an entry about an alert opens that alert', async () => {
  const { admin, guard, shift } = await backend.createAgency(backend.server);
  await guard.syncOperations(buildSos(shift));
  await launchAppAs(backend, admin, '/activity-log');

  await pressText(/an alert at Harbour depot/);
  await pressButton('Open the record');

  expect(await screen.findByRole('button', { name: 'Resolve' })).toBeOnTheScreen();
});

test('a date range before the first entry matches nothing', async () => {
  await openActivityLog('?from=2020-01-01&to=2020-01-31');

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

test('one date is cleared without the other', async () => {
  await openActivityLog('?from=2020-01-01&to=2020-01-31');
  await pressButton('Filters and actions');

  await pressButton('Clear “To”');

  await screen.findByText('Ada Admin changed the site Harbour depot');
  expect(screen.getByRole('button', { name: /^From: .*2020/ })).toBeOnTheScreen();
});

test('the exported file is named after the list', async () => {
  const phone = await openActivityLog();
  await pressButton('Filters and actions');

  await pressButton('Export CSV');

  await waitFor(() => expect(phone.files.savedFiles).toMatchObject([{ name: 'Activity log.csv' }]));
});
