import { screen, waitFor } from '@testing-library/react-native';
import { buildSos } from '../../server/test/support/operations.ts';
import { setUpBackend } from './support/backend.ts';
import { createPhone, launchApp } from './support/phone.tsx';

const backend = setUpBackend();

test.each([
  ['/settings', '/api/urgent-records', 'SOS · Harbour depot'],
  ['/dashboard', '/api/alerts', /Called for help/],
])('after 30 s, %s shows an SOS that the event stream did not report', async (pageUrl, listPath, expectedText) => {
  const { supervisor, guard, shift } = await backend.createAgency(backend.server);
  const phone = createPhone(backend);
  let isListLoaded = false;
  phone.network.interceptRequests(async ({ url, forwardRequest }) => {
    if (url.endsWith('/stream')) return new Promise(() => undefined);
    const response = await forwardRequest();
    isListLoaded ||= url.includes(listPath);
    return response;
  });
  await launchApp(phone, { signedInAs: supervisor, url: pageUrl });
  await waitFor(() => expect(isListLoaded).toBe(true));

  await guard.syncOperations(buildSos(shift));

  await waitFor(() => {
    phone.clock.fireTimers(30_000);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
