import { screen, waitFor } from '@testing-library/react-native';
import { buildSos } from '../../server/test/support/operations.ts';
import { setUpBackend } from './support/backend.ts';
import { createPhone, launchApp } from './support/phone.tsx';

const backend = setUpBackend();

test.each([
  ['/settings', '/api/urgent-records'],
  ['/dashboard', '/api/alerts'],
])('%s shows an SOS that the event stream does not report after 30 s', async (pageUrl, listPath) => {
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
    expect(screen.getByText('SOS · Harbour depot')).toBeOnTheScreen();
  });
});
