import { screen } from '@testing-library/react-native';
import { buildEvent, buildStart } from '../../server/test/support/operations.ts';
import { pressButton } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { launchAppAs } from './support/portal-actions.ts';

const backend = setUpBackend();
const REPORT_TEXT = 'Gate left open';

/** Opens Shift Home, whose list of the guard's reports has an `initialCount` of 3. */
async function launchWithReports(reportCount) {
  const { guard, shift } = await backend.createAgency(backend.server);
  const reports = Array.from({ length: reportCount }, () => buildEvent(shift, { text: REPORT_TEXT }));
  await guard.syncOperations(buildStart(shift), ...reports);
  await launchAppAs(backend, guard, '/guard');
  await screen.findAllByText(REPORT_TEXT);
}

test('1 row beyond initialCount is shown instead of a button', async () => {
  await launchWithReports(4);

  expect(screen.getAllByText(REPORT_TEXT)).toHaveLength(4);
  expect(screen.queryByRole('button', { name: /^Show \d+ more$/ })).not.toBeOnTheScreen();
});

test('2 rows beyond initialCount are shown on request', async () => {
  await launchWithReports(5);
  expect(screen.getAllByText(REPORT_TEXT)).toHaveLength(3);

  await pressButton('Show 2 more');

  expect(screen.getAllByText(REPORT_TEXT)).toHaveLength(5);
});
