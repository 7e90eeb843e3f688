import { screen, waitFor } from '@testing-library/react-native';
import {
  buildEvent,
  buildEventWithPhotoKeys,
  buildOperation,
  buildStart,
} from '../../server/test/support/operations.ts';
import { JPEG_BYTES } from './fakes/jpeg.ts';
import { dropResponse } from './fakes/network.ts';
import { fillField, pressButton } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { launchAppAs } from './support/portal-actions.ts';

const backend = setUpBackend();

/** Opens the portal as the supervisor of one incident whose photo is not uploaded yet. The default URL is its detail. */
async function launchWithIncident(url?: string) {
  const agency = await backend.createAgency(backend.server);
  const { id, payload } = buildEventWithPhotoKeys(agency.shift);
  const event = await agency.guard.post('/events', { id, ...payload });
  const phone = await launchAppAs(backend, agency.supervisor, url ?? `/events/${id}`);
  await screen.findByText('Gate left open');
  return { ...agency, event, phone };
}

test('one tap on the Dashboard acknowledges an incident', async () => {
  const { admin, supervisor, event } = await launchWithIncident('/dashboard');

  await pressButton('Acknowledge');

  await screen.findByText('Acknowledged');
  expect((await admin.get(`/events/${event.id}`)).handledBy).toBe(supervisor.user.id);
});

test('a note appears in the timeline and empties its field', async () => {
  await launchWithIncident();

  await fillField('Note', 'Police called');
  await pressButton('Add note');

  expect(await screen.findByText('Police called')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByLabelText('Note')).toHaveDisplayValue(''));
});

test('opening the shift asks before it discards a typed note', async () => {
  await launchWithIncident();
  await fillField('Note', 'Police called');

  await pressButton('Open shift');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('Cancel in the discard question of a dialog keeps the typed text', async () => {
  await launchWithIncident();
  await pressButton('Close event');
  await fillField('Outcome', 'Locked again');
  await pressButton('Close');
  await screen.findByText('Discard your changes?');

  await pressButton('Cancel');

  expect(await screen.findByDisplayValue('Locked again')).toBeVisible();
});

test("a double tap cannot reach a dialog's Cancel button", async () => {
  const { phone } = await launchWithIncident();
  phone.clock.disableRealTimers();

  await pressButton('Close event');

  expect(await screen.findByRole('button', { name: 'Cancel' })).toBeDisabled();
});

test('closing records the outcome', async () => {
  await launchWithIncident();

  await pressButton('Close event');
  await fillField('Outcome', 'Gate locked');
  await pressButton('Close now');

  expect(await screen.findByText('Closed by Sam Supervisor')).toBeOnTheScreen();
  expect(screen.getByText('Gate locked')).toBeOnTheScreen();
});

test('the second user to close an event is told who was first and keeps the typed text', async () => {
  const { admin, event } = await launchWithIncident();
  await pressButton('Close event');
  await fillField('Outcome', 'Gate locked');
  await admin.patch(`/events/${event.id}`, { status: 'closed' });

  await pressButton('Close now');

  expect(await screen.findByText('Ada Admin has already closed this event.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Gate locked')).toBeOnTheScreen();
});

test('a photo replaces its placeholder once it is uploaded', async () => {
  const { guard, event, phone } = await launchWithIncident();
  await screen.findByText('Still uploading');

  await guard.put(`/media/${event.photoKeys[0]}`, JPEG_BYTES);

  const { source } = (await screen.findByLabelText('Photo')).props;
  expect((await phone.fetch(source.uri, {})).headers.get('content-type')).toBe('image/jpeg');
});

test('a flag is explained in a sentence', async () => {
  await launchWithIncident();

  expect(screen.getByText('The phone had no location when this was reported.')).toBeOnTheScreen();
});

test("the reporter's number is shown", async () => {
  const { guard } = await launchWithIncident();

  expect(screen.getByText(guard.user.phone)).toBeOnTheScreen();
});

test("the call button dials the reporter's number", async () => {
  const { phone } = await launchWithIncident();

  await pressButton('Call guard');

  expect(phone.system.openUrl).toHaveBeenCalledWith('tel:+491701234567');
});

test('a visit shows the location of its check-out', async () => {
  const { guard, supervisor, shift } = await backend.createAgency(backend.server);
  const visit = buildEvent(shift, { type: 'visit', visitorName: 'Jo Meier' });
  const checkOut = { shiftId: shift.id, eventId: visit.id, occurredAt: shift.plannedEnd, lat: 52.6, lng: 13.5 };
  await guard.syncOperations(buildStart(shift), visit, buildOperation('checkOutVisit', checkOut));

  await launchAppAs(backend, supervisor, `/events/${visit.id}`);

  expect(await screen.findByText('52.60000, 13.50000')).toBeOnTheScreen();
});

test('printing saves the event as a PDF', async () => {
  const { phone } = await launchWithIncident();

  await pressButton('Download PDF');

  await waitFor(() => expect(phone.files.savedFiles).toMatchObject([{ name: 'Event 1 Harbour depot.pdf' }]));
});

test('a filter narrows the list', async () => {
  await launchWithIncident('/events');

  await pressButton('Filters and actions');
  await pressButton('Status: All');
  await pressButton('Closed', 'radio');

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

async function fillPhonedInForm() {
  const { phone } = await launchWithIncident('/events');
  await pressButton('Record event');
  await pressButton('Fire', 'radio');
  await fillField('What happened?', 'A neighbour sees smoke');
  return phone;
}

async function saveWithLostResponse(phone) {
  phone.network.interceptRequests((request) =>
    request.options.method === 'POST' ? dropResponse(request) : request.forwardRequest(),
  );
  await pressButton('Save');
  await screen.findByText(/^The server cannot be reached/);
  phone.network.interceptRequests(null);
}

test('a phoned-in event opens once it is saved', async () => {
  await fillPhonedInForm();

  await pressButton('Save');

  expect(await screen.findByText('No. 2')).toBeOnTheScreen();
  expect(screen.getByText('Call taken by')).toBeOnTheScreen();
});

test('a phoned-in event whose response was lost opens when it is saved again', async () => {
  await saveWithLostResponse(await fillPhonedInForm());

  await pressButton('Save');

  expect(await screen.findByText('No. 2')).toBeOnTheScreen();
});

test('an edit of a phoned-in event whose response was lost is shown as not saved', async () => {
  await saveWithLostResponse(await fillPhonedInForm());
  await fillField('What happened?', 'The roof is on fire');

  await pressButton('Save');

  expect(await screen.findByText(/already saved, without your latest changes/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('The roof is on fire')).toBeOnTheScreen();
});
