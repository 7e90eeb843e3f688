import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildEvent, buildPass, buildSos, buildStart } from '../../server/test/support/operations.ts';
import { fireTimer, pressButton, pressText } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { createPhone, launchApp } from './support/phone.tsx';
import { launchAppAs, launchPortal } from './support/portal-actions.ts';

const backend = setUpBackend();

/** Opens a page other than the Dashboard while one urgent event is unacknowledged. */
async function launchWithUrgentEvent() {
  const agency = await backend.createAgency(backend.server);
  const urgentEvent = buildEvent(agency.shift, { severity: 3 });
  await agency.guard.syncOperations(buildStart(agency.shift), urgentEvent);
  const phone = await launchAppAs(backend, agency.supervisor, '/settings');
  await screen.findByText('Urgent event · Harbour depot');
  return { ...agency, phone, urgentEvent };
}

/** Opens the Dashboard during an SOS, and waits for the error of the request to `failingPath`. */
async function launchWithSosAndFailingRequest(failingPath: string) {
  const { guard, supervisor, shift } = await backend.createAgency(backend.server);
  await guard.syncOperations(buildSos(shift));
  const phone = createPhone(backend);
  phone.network.interceptRequests(({ url, forwardRequest }) =>
    url.endsWith(failingPath) ? Promise.reject(new Error('connection reset')) : forwardRequest(),
  );
  await launchApp(phone, { signedInAs: supervisor, url: '/dashboard' });
  await screen.findByText('This could not be loaded');
}

test('a shift that has not started is listed as due', async () => {
  await launchPortal(backend, 'supervisor', '/dashboard');

  expect(await screen.findByText('Due to start')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 Not started')).toBeOnTheScreen();
  expect(screen.getByText('Nobody is on duty')).toBeOnTheScreen();
});

test('a pass updates the round and the progress of its live shift', async () => {
  const { guard, shift, checkpoints } = await launchPortal(backend, 'supervisor', '/dashboard');
  await screen.findByText('Nobody is on duty');

  await guard.syncOperations(buildStart(shift), buildPass(shift, checkpoints[0]));

  expect(await screen.findByText('33%')).toBeOnTheScreen();
  expect(screen.getByText(/^Round 1 of 1 · 1\/3 · due/)).toBeOnTheScreen();
});

test("a guard's marker that overlaps the site's is reached through a list", async () => {
  const { guard, shift } = await launchPortal(backend, 'supervisor', '/dashboard');
  await guard.syncOperations(buildStart(shift, backend.SITE_COORDINATES));

  await pressButton(/^Group of 2: Harbour depot, Gina Guard/);
  await pressText(/^Gina Guard · (just now|\d+ min ago)$/);

  expect(await screen.findByText('Checkpoints by round')).toBeOnTheScreen();
});

test('the map stops fitting its markers after the user has moved it, until asked to', async () => {
  const { guard, shift } = await launchPortal(backend, 'supervisor', '/dashboard');
  await fireEvent(await screen.findByTestId('map'), 'userMove');

  await guard.syncOperations(buildStart(shift, { lat: 53, lng: 14 }));
  await screen.findByLabelText(/^Gina Guard · /);
  expect(screen.getByTestId('map').props.bounds).toBeNull();

  await pressButton('Show all markers');
  expect(screen.getByTestId('map').props.bounds).toEqual([13.405, 52.52, 14, 53].map((value) => expect.closeTo(value)));
});

test('rejected operations are reached from the Dashboard', async () => {
  const { guard, shift } = await launchPortal(backend, 'supervisor', '/dashboard');
  await guard.syncOperations(buildStart(shift), buildEvent(shift, { severity: 9, text: 'Fence is cut' }));

  await pressText('Records not accepted');

  expect(await screen.findByText('Fence is cut')).toBeOnTheScreen();
});

test('an event that was urgent before the app opened plays no sound', async () => {
  const { phone } = await launchWithUrgentEvent();

  expect(phone.alarmSignal.playSound).not.toHaveBeenCalled();
});

test('a new SOS plays the sound once, although the list changes again', async () => {
  const { phone, guard, supervisor, shift, urgentEvent } = await launchWithUrgentEvent();

  await guard.syncOperations(buildSos(shift));
  await screen.findByText('+1 more');
  await supervisor.patch(`/events/${urgentEvent.id}`, { status: 'acknowledged' });
  await waitFor(() => expect(screen.queryByText('+1 more')).not.toBeOnTheScreen());

  expect(phone.alarmSignal.playSound).toHaveBeenCalledTimes(1);
});

test('an SOS that is repeated after its acknowledgement plays the sound again', async () => {
  const { phone, guard, supervisor, shift } = await launchWithUrgentEvent();
  await guard.syncOperations(buildSos(shift));
  await screen.findByText('+1 more');
  const [alert] = (await supervisor.get('/alerts?type=sos')).items;
  await supervisor.post(`/alerts/${alert.id}/acknowledge`);
  await waitFor(() => expect(screen.queryByText('+1 more')).not.toBeOnTheScreen());

  await guard.syncOperations(buildSos(shift));

  await waitFor(() => expect(phone.alarmSignal.playSound).toHaveBeenCalledTimes(2));
});

test('on a phone an SOS precedes the counts', async () => {
  const { guard, shift } = await launchPortal(backend, 'supervisor', '/dashboard');

  await guard.syncOperations(buildSos(shift));
  await screen.findByText(/Called for help/);
  await screen.findByLabelText('1 Urgent');

  expect(screen.getAllByText(/Called for help|^On duty$/)[0]).toHaveTextContent(/Called for help/);
});

test('an urgent event precedes an alert that is not urgent', async () => {
  const { guard, supervisor, shift } = await backend.createAgency(backend.server);
  await guard.syncOperations(buildEvent(shift, { severity: 3 }));
  backend.server.clock.advanceMinutes(16);
  await backend.server.runScheduledJobs();

  await launchAppAs(backend, supervisor, '/dashboard');
  await screen.findByText('Shift not started · Harbour depot');
  await screen.findByText('Gate left open');

  expect(screen.getAllByText(/^(Shift not started · Harbour depot|Gate left open)$/)[0]).toHaveTextContent(
    'Gate left open',
  );
});

test('an SOS is listed although the open events cannot be loaded', async () => {
  await launchWithSosAndFailingRequest('/events/open');

  expect(await screen.findByText(/Called for help/)).toBeOnTheScreen();
});

test('the urgent bar shows an SOS although the Dashboard cannot be loaded', async () => {
  await launchWithSosAndFailingRequest('/dashboard');

  expect(await screen.findByText('SOS · Harbour depot')).toBeOnTheScreen();
});

test('a count opens its list with the matching filter', async () => {
  await launchPortal(backend, 'supervisor', '/dashboard');

  await pressButton('0 On duty', 'link');

  expect(await screen.findByRole('button', { name: 'Clear filters' })).toBeOnTheScreen();
});

test('the urgent bar opens its event and is hidden there', async () => {
  await launchWithUrgentEvent();

  await pressText('Urgent event · Harbour depot');

  expect(await screen.findByText('Gate left open')).toBeOnTheScreen();
  expect(screen.queryByText('Urgent event · Harbour depot')).not.toBeOnTheScreen();
});

test('a supervisor without a site is told why the Dashboard is empty', async () => {
  const { admin } = await backend.createAgency(backend.server);
  const supervisor = await backend.createUser(backend.server, admin, { role: 'supervisor' });

  await launchAppAs(backend, supervisor, '/dashboard');

  expect(await screen.findByText(/^No site is assigned to you/)).toBeOnTheScreen();
});

describe('after Acknowledge on one of two urgent events', () => {
  async function pressFirstAcknowledgeButton() {
    const { guard, supervisor, shift } = await backend.createAgency(backend.server);
    const buildUrgentEvent = () => buildEvent(shift, { severity: 3 });
    await guard.storeOperations(buildStart(shift), buildUrgentEvent(), buildUrgentEvent());
    const phone = await launchAppAs(backend, supervisor, '/dashboard');
    const [firstButton, secondButton] = await screen.findAllByRole('button', { name: 'Acknowledge' });
    phone.clock.disableRealTimers();
    phone.network.interceptRequests(({ options, forwardRequest }) =>
      options.method === 'PATCH' ? new Promise(() => undefined) : forwardRequest(),
    );
    await fireEvent.press(firstButton);
    return { phone, secondButton };
  }

  test('a double tap cannot reach the other', async () => {
    const { secondButton } = await pressFirstAcknowledgeButton();

    await waitFor(() => expect(secondButton).toBeDisabled());
  });

  test('a slow request does not block the other', async () => {
    const { phone, secondButton } = await pressFirstAcknowledgeButton();
    await waitFor(() => expect(secondButton).toBeDisabled());

    await fireTimer(phone, 500);

    await waitFor(() => expect(secondButton).toBeEnabled());
  });
});
