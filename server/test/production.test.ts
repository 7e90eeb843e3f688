import { execFile } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import { getSystemTime } from '@patrol/domain/rules/time';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createAgency, generateEmail } from './support/agency.ts';
import { createApiClient, PASSWORD, requestLogin, sendRequest } from './support/api-client.ts';
import { createInfrastructure } from './support/infrastructure.ts';
import { buildStart } from './support/operations.ts';
import { startServerProcess } from './support/server-process.ts';
import { setUpServer } from './support/set-up-server.ts';
import { openStream } from './support/stream.ts';

// It issues tokens to the production processes, so it needs their clock.
const server = await setUpServer({ getNow: getSystemTime });

async function startInstance(environment = server.environment) {
  const instance = await startServerProcess(environment);
  onTestFinished(() => instance.stopProcess('SIGKILL'));
  return instance;
}

function runEntryPoint(fileName, environment, ...commandArguments) {
  const entryPoint = path.join(import.meta.dirname, '../src', fileName);
  return promisify(execFile)(process.execPath, [entryPoint, ...commandArguments], {
    env: { ...server.environment, ...environment },
  });
}

describe('start-up', () => {
  test.each([
    ['SECRET_KEY', undefined],
    ['PUBLIC_URL', 'http://patrol.example.com'],
    ['TRUSTED_PROXIES', 'nginx'],
    ['TRUSTED_PROXIES', '0.0.0.0/0'],
    ['PORT', new URL(server.url).port],
    ['MEDIA_DIRECTORY', import.meta.filename],
    ['DATABASE_URL', `${server.environment.DATABASE_URL}_missing`],
  ])('an unusable %s ends it with one line that names the setting', async (name, value) => {
    await expect(runEntryPoint('main.ts', { [name]: value })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(`^.*${name}.*\n$`),
    });
  });

  test('two instances can migrate an empty database at the same moment', async () => {
    const { environment, deleteInfrastructure } = await createInfrastructure();
    onTestFinished(() => deleteInfrastructure());

    const instances = await Promise.all([startInstance(environment), startInstance(environment)]);

    for (const { url } of instances) expect((await sendRequest(url, 'GET', '/health')).status).toBe(200);
  });
});

test('create-organisation prints a link with which the admin sets a password', async () => {
  const email = generateEmail();
  const { stdout } = await runEntryPoint(
    'create-organisation.ts',
    {},
    '--name',
    'Wacht',
    '--admin-name',
    'Ada',
    '--admin-email',
    email,
  );

  await sendRequest(server.url, 'POST', '/auth/set-password', {
    code: stdout.match(/code=(\S+)/)[1],
    password: PASSWORD,
  });

  const { body } = await requestLogin(server.url, email);
  expect(body).toMatchObject({ user: { role: 'admin' }, organisation: { name: 'Wacht' } });
});

test.each([
  ['apple-app-site-association', 'TEAM123456.com.example.patrol'],
  ['assetlinks.json', 'AB:CD'],
])('/.well-known/%s identifies the phone app as %s', async (fileName, expectedText) => {
  const { url } = await startInstance({
    ...server.environment,
    APP_IDENTIFIER: 'com.example.patrol',
    APPLE_TEAM_ID: 'TEAM123456',
    ANDROID_CERTIFICATE_SHA256: 'AB:CD',
  });

  expect(await (await fetch(`${url}/.well-known/${fileName}`)).text()).toContain(expectedText);
});

describe('two instances', () => {
  test('share streams', async () => {
    const { supervisor, guard, shift } = await createAgency(server);
    const stream = await openStream((await startInstance()).url, supervisor);

    await guard.syncOperations(buildStart(shift));

    await expect.poll(() => stream.events).toContainEqual({ topic: 'shifts', ids: [shift.id] });
  });

  test('share login throttling', async () => {
    const email = generateEmail();
    const instance = await startInstance();
    await Promise.all(Array.from({ length: 10 }, () => requestLogin(server.url, email)));

    expect((await requestLogin(instance.url, email)).status).toBe(429);
  });
});

test('SIGTERM closes streams, finishes an open request and exits with 0', async () => {
  const { supervisor, guard, shift } = await createAgency(server);
  const instance = await startInstance();
  const stream = await openStream(instance.url, supervisor);
  const headers = {
    authorization: `Bearer ${guard.tokens.accessToken}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const request = http.request(`${instance.url}/api/sync`, { method: 'POST', headers });
  await once(request, 'continue');

  const exitCode = instance.stopProcess('SIGTERM');
  await expect.poll(() => stream.isClosed).toBe(true);
  request.end(JSON.stringify({ deviceSentAt: server.clock.getNow(), operations: [buildStart(shift)] }));

  const [response] = await once(request, 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});

test('the log holds no password, token or query', async () => {
  const { admin } = await createAgency(server);
  const instance = await startInstance();
  const { body: session } = await requestLogin(instance.url, admin.user.email);

  await createApiClient({ ...server, url: instance.url }, session).get('/users?search=Gina');

  await expect.poll(() => instance.logLines.join()).toContain('/api/users');
  for (const secret of [PASSWORD, session.accessToken, session.refreshToken, 'Gina']) {
    expect(instance.logLines.join()).not.toContain(secret);
  }
});
