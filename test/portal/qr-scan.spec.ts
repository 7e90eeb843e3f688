import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { drawQrCode } from '../../server/src/pdf/qr-code.ts';
import { createAgency } from '../../server/test/support/agency.ts';
import { buildStart } from '../../server/test/support/operations.ts';
import { signIn } from './support/actions.ts';
import { findChromium } from './support/chromium.ts';
import { test } from './support/fixtures.ts';

const videoPath = path.join(tmpdir(), `patrol-webcam-${randomUUID()}.mjpeg`);

test.use({
  permissions: ['camera'],
  viewport: { width: 360, height: 740 },
  launchOptions: {
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`],
  },
});

test.afterAll(() => rm(videoPath, { force: true }));

/** Writes the code as a label prints it. One JPEG is a Motion JPEG video of one frame, which Chromium repeats. */
async function writeWebcamVideo(qrValue: string) {
  await sharp(Buffer.from(drawQrCode(qrValue, 480).svg), { density: 1200 })
    .resize(640, 480, { fit: 'contain', background: 'white' })
    .jpeg()
    .toFile(videoPath);
}

test('a QR code is scanned from the webcam without a request to another host', async ({ page, server }) => {
  const { guard, supervisor, shift, checkpoints } = await createAgency(server);
  await guard.syncOperations(buildStart(shift));
  await writeWebcamVideo(checkpoints[1].qrValue);
  const requestedOrigins = new Set<string>();
  const policyViolations: string[] = [];
  page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) policyViolations.push(message.text());
  });
  await signIn(page, guard);

  await page.getByRole('button', { name: 'Scan checkpoints' }).click();
  await page.getByRole('button', { name: 'Scan QR code' }).click();

  await expect(page.getByRole('alert')).toContainText('Scan saved');
  await expect
    .poll(async () => (await supervisor.get(`/passes?shiftId=${shift.id}`)).items)
    .toMatchObject([{ checkpointId: checkpoints[1].id, method: 'qr' }]);
  expect([...requestedOrigins]).toEqual([server.url]);
  expect(policyViolations).toEqual([]);
});
