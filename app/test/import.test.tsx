import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { launchAppAs } from './support/portal-actions.ts';

const backend = setUpBackend();

const SITE_FILE = 'Name;Latitude;Longitude;Time zone\nAirport;52,36;13,5;Europe/Berlin';

async function openImport(collection = 'sites') {
  const admin = await backend.createAdmin(backend.server);
  const phone = await launchAppAs(backend, admin, `/import?collection=${collection}`);
  async function chooseFile(text) {
    phone.files.fileToPick = { name: 'sites.csv', bytes: new TextEncoder().encode(text) };
    await pressButton('Choose file');
  }
  return { phone, chooseFile, listSites: async () => (await admin.get('/sites')).items };
}

test('a file is stored only after its preview is confirmed', async () => {
  const { chooseFile, listSites } = await openImport();

  await chooseFile(SITE_FILE);
  await screen.findByText('Row 2 · 52.36, 13.5 · Europe/Berlin');
  expect(await listSites()).toEqual([]);
  await pressButton('Import 1 row');

  await screen.findByText('Import finished: 1 new, 0 changed.');
  expect(await listSites()).toMatchObject([{ name: 'Airport' }]);
});

test('an error is shown with its row, its column and its reason', async () => {
  const { chooseFile } = await openImport();

  await chooseFile(SITE_FILE.replace('52,36', '152'));

  expect(await screen.findByText('Row 2, column “Latitude”')).toBeOnTheScreen();
  expect(screen.getByText('Enter a latitude from −90 to 90.')).toBeOnTheScreen();
});

test('a file over 10 MB is rejected without a request', async () => {
  const { phone, chooseFile } = await openImport();
  phone.network.goOffline();

  await chooseFile('x'.repeat(10 * 1024 * 1024 + 1));

  expect(await screen.findByText(/^A file can have at most 10 MB/)).toBeOnTheScreen();
});

test('a confirmation that failed offline can be repeated', async () => {
  const { phone, chooseFile, listSites } = await openImport();
  await chooseFile(SITE_FILE);
  await screen.findByText('Preview');

  phone.network.goOffline();
  await pressButton('Import 1 row');
  await screen.findByText(/^The server cannot be reached/);
  phone.network.goOnline();
  await pressButton('Import 1 row');

  await screen.findByText(/^Import finished/);
  expect(await listSites()).toHaveLength(1);
});

test('the template is that of the collection in the URL', async () => {
  const { phone } = await openImport('shifts');

  await pressButton('Download template');

  await waitFor(() => expect(phone.files.savedFiles).toHaveLength(1));
  expect(new TextDecoder().decode(phone.files.savedFiles[0].bytes)).toContain('Site,Date,Start,End,Guard');
});
