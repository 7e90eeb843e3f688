import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { launchOnDuty } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { draftIncident, sendReport } from './support/report-actions.ts';

const backend = setUpBackend();

const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

function setAppState(state) {
  AppState.currentState = state;
  for (const listener of appStateListeners) listener(state);
}

test('an incident that waits for a location fix is sent when the guard locks the phone', async () => {
  const { admin, phone } = await launchOnDuty(backend);
  phone.locationProvider.setLocation(null);
  backend.server.clock.advanceMinutes(5);
  await draftIncident();
  await sendReport();

  await act(() => setAppState('background'));

  await waitFor(async () => expect((await admin.get('/events')).items).toMatchObject([{ flags: ['no_location'] }]));
});
