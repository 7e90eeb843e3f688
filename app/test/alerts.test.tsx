import { screen } from '@testing-library/react-native';
import { buildSos } from '../../server/test/support/operations.ts';
import { fillField, pressButton, pressText } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { createPhone, launchApp } from './support/phone.tsx';

const backend = setUpBackend();

const NOTE_LABEL = 'What happened, and what was done?';

/** The supervisor's app at `url`, 16 min after an SOS from a shift that has not started. */
async function launchWithAlerts(url) {
  const phone = createPhone(backend);
  const agency = await backend.createAgency(backend.server);
  const { guard, supervisor, shift } = agency;
  const sendSos = () => guard.syncOperations(buildSos(shift, backend.SITE_COORDINATES));
  await sendSos();
  const [sosAlert] = (await supervisor.get('/alerts')).items;
  backend.server.clock.advanceMinutes(16);
  await backend.server.runScheduledJobs();
  await launchApp(phone, { signedInAs: supervisor, url: url.replace(':id', sosAlert.id) });
  return { ...agency, phone, sosAlert, sendSos };
}

test('the Dashboard lists an SOS before a newer alert', async () => {
  await launchWithAlerts('/dashboard');

  const [firstCause, secondCause] = await screen.findAllByText(/Called for help|Start was planned/);

  expect(firstCause).toHaveTextContent(/Called for help/);
  expect(secondCause).toHaveTextContent(/Start was planned/);
});

test('an alert shows when the phone was last in contact', async () => {
  await launchWithAlerts('/alerts/:id');

  expect(await screen.findByText('Phone last seen 16 min ago')).toBeOnTheScreen();
});

test('an SOS opens from the list with its coordinates', async () => {
  await launchWithAlerts('/alerts');

  await pressText('SOS');

  expect(await screen.findByText('52.52000, 13.40500')).toBeOnTheScreen();
});

test("the call button dials the guard's number", async () => {
  const { phone } = await launchWithAlerts('/alerts/:id');

  await pressButton('Call guard');

  expect(phone.system.openUrl).toHaveBeenCalledWith('tel:+491701234567');
});

test('the second user to acknowledge is told who was first', async () => {
  const { admin, phone, sosAlert } = await launchWithAlerts('/alerts/:id');
  phone.network.interceptRequests(async ({ url, forwardRequest }) => {
    if (url.endsWith('/acknowledge')) await admin.post(`/alerts/${sosAlert.id}/acknowledge`);
    return forwardRequest();
  });

  await pressButton('Acknowledge');

  expect(await screen.findByText('Ada Admin has already acknowledged this alert.')).toBeOnTheScreen();
});

test('the second user to resolve is told who was first and keeps the typed note', async () => {
  const { admin, sosAlert } = await launchWithAlerts('/alerts/:id');
  await pressButton('Resolve');
  await fillField(NOTE_LABEL, 'False alarm');
  await admin.post(`/alerts/${sosAlert.id}/resolve`, { note: 'Guard is safe' });

  await pressButton('Resolve alert');

  expect(await screen.findByText('Ada Admin has already resolved this alert.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('False alarm')).toBeOnTheScreen();
});

test('resolving an SOS without a note shows an error at the field', async () => {
  await launchWithAlerts('/alerts/:id');
  await pressButton('Resolve');

  await pressButton('Resolve alert');

  expect(await screen.findByText('Write a note to resolve an SOS.')).toBeOnTheScreen();
});

test('the error of a text field is not repeated in a summary', async () => {
  await launchWithAlerts('/alerts/:id');
  await pressButton('Resolve');

  await pressButton('Resolve alert');
  await screen.findByText('Write a note to resolve an SOS.');

  expect(screen.queryByText('Some entries are not valid.')).not.toBeOnTheScreen();
});

test('an SOS that arrives while the note is typed needs a second submit', async () => {
  const { sendSos } = await launchWithAlerts('/alerts/:id');
  await pressButton('Resolve');
  await fillField(NOTE_LABEL, 'False alarm');
  await sendSos();
  await screen.findByText('The guard sent another SOS');

  await pressButton('Resolve alert');
  await screen.findByText(/sent another SOS in the meantime/);
  await pressButton('Resolve alert');

  expect(await screen.findByText('Resolved by Sam Supervisor')).toBeOnTheScreen();
});
