import { expect } from '@playwright/test';
import { createAgency } from '../../server/test/support/agency.ts';
import { buildEvent, buildPass, buildStart } from '../../server/test/support/operations.ts';
import { downloadFile, openSection, signIn } from './support/actions.ts';
import { test } from './support/fixtures.ts';

function locateMarker(page, name) {
  return page.locator('.maplibregl-marker').getByRole('button', { name });
}

test('acceptance 2: the third scan brings an open Dashboard to 100%', async ({ page, server }) => {
  const { guard, supervisor, shift, checkpoints } = await createAgency(server);
  await guard.syncOperations(buildStart(shift));
  await signIn(page, supervisor);
  await expect(page.getByText('0%', { exact: true })).toBeVisible();

  for (const checkpoint of checkpoints) await guard.syncOperations(buildPass(shift, checkpoint));

  await expect(page.getByText('100%')).toBeVisible();
});

test('the Dashboard reports a lost connection and refetches after reconnecting', async ({ page, context, server }) => {
  const { guard, supervisor, shift } = await createAgency(server);
  await context.route('**/api/stream', (route) => route.abort());
  await signIn(page, supervisor);
  const notice = page.getByText('No connection. What you see may be out of date.');
  await expect(notice).toBeVisible();
  await expect(page.getByLabel('0 On duty')).toBeVisible();

  await guard.syncOperations(buildStart(shift));
  await context.unrouteAll();

  await expect(notice).toBeHidden();
  await expect(page.getByLabel('1 On duty')).toBeVisible();
});

test('an urgent event plays the alarm and shows a notification that opens it', async ({ page, server }) => {
  const { guard, supervisor, shift } = await createAgency(server);
  await page.addInitScript(() => {
    // A headless browser displays no notification that could be clicked.
    window.Notification = class extends EventTarget {
      static permission = 'granted';
      constructor(title, { body }) {
        super();
        window.lastNotification = Object.assign(this, { text: `${title}: ${body}`, close: () => undefined });
      }
    };
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = async function playAndRecord() {
      await play.call(this);
      window.playedDurationSeconds = this.duration;
    };
  });
  await guard.syncOperations(buildStart(shift), buildEvent(shift, { severity: 3 }));
  await signIn(page, supervisor);
  await openSection(page, 'Settings');
  // The first list of urgent records is silent, and the earlier event shows that it has loaded.
  await expect(page.getByText('Urgent event · Harbour depot')).toBeVisible();
  const urgentEvent = buildEvent(shift, { severity: 3 });

  await guard.syncOperations(urgentEvent);

  await expect.poll(() => page.evaluate(() => window.playedDurationSeconds)).toBeGreaterThan(1);
  expect(await page.evaluate(() => window.lastNotification.text)).toBe('Urgent event: Harbour depot');
  await page.evaluate(() => window.lastNotification.dispatchEvent(new Event('click')));
  await expect(page).toHaveURL(`/events/${urgentEvent.id}`);
});

test('a live update does not move a map that the user has panned', async ({ page, server }) => {
  const { guard, supervisor, shift, checkpoints } = await createAgency(server);
  await guard.syncOperations(buildStart(shift));
  await signIn(page, supervisor);
  const siteMarker = locateMarker(page, 'Harbour depot');
  await expect(siteMarker).toBeVisible();
  await page.getByRole('region', { name: 'Map' }).press('ArrowLeft');
  await expect(page.getByRole('button', { name: 'Show all markers' })).toBeVisible();
  // Hovering waits until the marker has stopped moving.
  await siteMarker.hover();
  const { x: expectedX } = await siteMarker.boundingBox();

  await guard.syncOperations(buildPass(shift, checkpoints[0], { lng: 14 }));

  await expect(locateMarker(page, /^Gina Guard/)).toBeAttached();
  expect((await siteMarker.boundingBox()).x).toBeCloseTo(expectedX, -2);
});

test('on a phone the long label of an outermost marker stays inside the map', async ({ page, server }) => {
  const name = 'Harbour depot and container terminal west';
  const { guard, supervisor, shift } = await createAgency(server, { site: { name } });
  await guard.syncOperations(buildStart(shift, { lat: 52.52, lng: 14 }));
  await page.setViewportSize({ width: 360, height: 2000 });

  await signIn(page, supervisor);

  await expect(locateMarker(page, /^Gina Guard/)).toBeVisible();
  await expect(locateMarker(page, name)).toBeInViewport({ ratio: 0.99 });
});

test('markers show although the map style cannot be loaded', async ({ page, server }) => {
  const { supervisor, site } = await createAgency(server);
  await page.route('**/api/map-settings', (route) =>
    route.fulfill({ json: { styleUrl: `${server.url}/api/missing` } }),
  );
  const styleResponse = page.waitForResponse('**/api/missing');
  await signIn(page, supervisor);
  await styleResponse;

  await locateMarker(page, 'Harbour depot').click();

  await expect(page).toHaveURL(`/sites/${site.id}`);
});

test('a browser without WebGL lists the markers instead of the map', async ({ page, server }) => {
  const { supervisor } = await createAgency(server);
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });

  await signIn(page, supervisor);

  await expect(page.getByText('This browser cannot show the map.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Harbour depot', exact: true })).toBeVisible();
});

test("a shift's PDF can be downloaded", async ({ page, server }) => {
  const { supervisor, shift } = await createAgency(server);
  await signIn(page, supervisor, `/shifts/${shift.id}`);
  const pdf = await downloadFile(page, 'Download PDF');

  expect(pdf.toString('latin1')).toMatch(/^%PDF/);
});
