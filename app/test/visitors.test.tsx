import { addMinutes } from '@patrol/domain/rules/time';
import { screen, waitFor } from '@testing-library/react-native';
import { buildEvent } from '../../server/test/support/operations.ts';
import { fillField, launchOnDuty, pressButton, pressText } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { launchApp } from './support/phone.tsx';

const backend = setUpBackend();

async function openCheckInForm() {
  await pressText('Visitors');
  await pressButton('Check in visitor');
}

test('a visitor is checked in and out offline', async () => {
  const { admin, phone } = await launchOnDuty(backend);
  phone.network.goOffline();
  await openCheckInForm();
  await fillField('Visitor’s name', 'Jo Meier');
  await pressButton('Check in');
  await pressButton('Check out');
  await pressButton('Check out now');
  await screen.findByText('No visitors on site');

  phone.network.goOnline();

  await waitFor(async () =>
    expect((await admin.get('/events')).items).toMatchObject([
      { type: 'visit', visitorName: 'Jo Meier', checkedOutAt: expect.any(String) },
    ]),
  );
});

test('a check-in needs the name of the visitor', async () => {
  await launchOnDuty(backend);
  await openCheckInForm();

  await pressButton('Check in');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

test('a visitor of an earlier shift is listed after an offline restart', async () => {
  const { admin, phone, shift, createShift } = await launchOnDuty(backend);
  const colleague = await backend.createUser(backend.server, admin);
  const earlierShift = await createShift({
    guardId: colleague.user.id,
    plannedStart: addMinutes(shift.plannedStart, -480),
  });
  await colleague.syncOperations(buildEvent(earlierShift, { type: 'visit', visitorName: 'Jo Meier' }));
  await screen.findByText('Visitors (1)');
  phone.network.goOffline();

  await launchApp(phone);
  await pressText('Visitors (1)');

  expect(await screen.findByText('Jo Meier')).toBeOnTheScreen();
});
