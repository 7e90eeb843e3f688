import { hash } from '@node-rs/argon2';
import { describe, expect, test } from 'vitest';
import { storePasswordHash } from '../src/features/auth/passwords.ts';
import { createAdmin, createUser, generateEmail } from './support/agency.ts';
import { PASSWORD, sendRequest } from './support/api-client.ts';
import { sendDuringWrite } from './support/concurrency.ts';
import { waitForPasswordCode } from './support/mail.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

const postAuth = (action, body, headers = {}) => sendRequest(server.url, 'POST', `/auth/${action}`, body, headers);
const logIn = (email, password = PASSWORD, ipAddress = '192.0.2.1') =>
  postAuth('login', { email, password }, { 'x-forwarded-for': ipAddress });
const refreshTokens = ({ refreshToken }) => postAuth('refresh', { refreshToken });
const getProfile = (accessToken) =>
  sendRequest(server.url, 'GET', '/profile', undefined, { authorization: `Bearer ${accessToken}` });

async function failLogins(email, count, ipAddress?: string) {
  await Promise.all(Array.from({ length: count }, () => logIn(email, 'wrong password', ipAddress)));
}

describe('login', () => {
  test('ignores the case of the email and spaces around it', async () => {
    const { user } = await createAdmin(server);

    expect(await logIn(` ${user.email.toUpperCase()} `)).toMatchObject({
      status: 200,
      body: { user: { id: user.id } },
    });
  });

  test('answers a wrong password like an unknown email', async () => {
    const { user } = await createAdmin(server);

    const { status, body } = await logIn(generateEmail());

    expect(status).toBe(401);
    expect(await logIn(user.email, 'wrong password')).toMatchObject({ status, body });
  });

  test('is rejected with a password that is being replaced', async () => {
    const admin = await createAdmin(server);
    const passwordHash = await hash('a brand new password');

    const response = await sendDuringWrite(
      server,
      admin,
      ({ transaction }) => storePasswordHash(transaction, admin.user.authId, passwordHash),
      () => logIn(admin.user.email),
    );

    expect(response.body.code).toBe('invalid_credentials');
  });

  test('is throttled after 10 failures', async () => {
    const { user } = await createAdmin(server);
    await failLogins(user.email, 10);

    expect((await logIn(user.email)).status).toBe(429);
  });

  test('is possible again 15 min after being throttled', async () => {
    const { user } = await createAdmin(server);
    await failLogins(user.email, 11);
    server.clock.advanceMinutes(15);

    expect((await logIn(user.email)).status).toBe(200);
  });

  test("is not throttled by a colleague's failures from the same IP address", async () => {
    const admin = await createAdmin(server);
    const colleague = await createUser(server, admin);
    await failLogins(colleague.user.email, 60);

    expect((await logIn(admin.user.email)).status).toBe(200);
  });

  test('is not throttled by failures from one other IP address', async () => {
    const { user } = await createAdmin(server);
    await failLogins(user.email, 60);

    expect((await logIn(user.email, PASSWORD, '192.0.2.2')).status).toBe(200);
  });

  test('is throttled after 50 failures from several IP addresses', async () => {
    const { user } = await createAdmin(server);
    for (const host of [2, 3, 4, 5, 6]) await failLogins(user.email, 10, `192.0.2.${host}`);

    expect((await logIn(user.email)).status).toBe(429);
  });
});

describe('tokens', () => {
  test('an access token expires after 15 min', async () => {
    const { tokens } = await createAdmin(server);
    server.clock.advanceMinutes(15);

    expect((await getProfile(tokens.accessToken)).status).toBe(401);
  });

  test('a refresh token is rejected as an access token', async () => {
    const { tokens } = await createAdmin(server);

    expect((await getProfile(tokens.refreshToken)).status).toBe(401);
  });

  test('a refresh token expires after 30 days', async () => {
    const { tokens } = await createAdmin(server);
    server.clock.advanceMinutes(30 * 24 * 60);

    expect((await refreshTokens(tokens)).status).toBe(401);
  });

  test('a refresh can be repeated until its result has been refreshed', async () => {
    const { tokens } = await createAdmin(server);
    await refreshTokens(tokens);

    const { body } = await refreshTokens(tokens);

    expect((await getProfile(body.accessToken)).status).toBe(200);
  });

  test('reusing a refresh token after its successor revokes the session', async () => {
    const { tokens } = await createAdmin(server);
    const second = await refreshTokens(tokens);
    const third = await refreshTokens(second.body);

    await refreshTokens(tokens);

    expect((await getProfile(third.body.accessToken)).status).toBe(401);
  });

  test.each([
    [29, 1],
    [30, 0],
  ])('after %i days the clean-up job leaves %i session', async (dayCount, sessionCount) => {
    const { user } = await createAdmin(server);
    server.clock.advanceMinutes(dayCount * 24 * 60);

    await server.runScheduledJobs();

    const { rowCount } = await server.context.pool.query('select from sessions where account_id = $1', [user.authId]);
    expect(rowCount).toBe(sessionCount);
  });

  test('logout revokes the access token at once', async () => {
    const { tokens } = await createAdmin(server);

    await postAuth('logout', { refreshToken: tokens.refreshToken });

    expect((await getProfile(tokens.accessToken)).status).toBe(401);
  });
});

describe('with useCookie', () => {
  async function logInWithCookie() {
    const { user } = await createAdmin(server);
    const { headers, body } = await postAuth('login', { email: user.email, password: PASSWORD, useCookie: true });
    return { user, body, setCookieHeader: headers.get('set-cookie') };
  }

  test('a script cannot read the refresh token', async () => {
    const { body, setCookieHeader } = await logInWithCookie();

    expect(body).not.toHaveProperty('refreshToken');
    expect(setCookieHeader).toContain('HttpOnly');
  });

  test('the cookie refreshes the session', async () => {
    const { user, setCookieHeader } = await logInWithCookie();

    const { body } = await postAuth('refresh', {}, { cookie: setCookieHeader.split(';')[0] });

    expect(body).toEqual({ accessToken: expect.any(String), userId: user.id });
  });
});

describe('a password reset', () => {
  const password = 'a brand new password';

  async function requestReset() {
    const admin = await createAdmin(server);
    await postAuth('reset-password', { email: admin.user.email });
    return { ...admin, code: await waitForPasswordCode(server, admin.user.email) };
  }

  test('sets the new password', async () => {
    const { user, code } = await requestReset();

    await postAuth('set-password', { code, password });

    expect((await logIn(user.email, password)).status).toBe(200);
  });

  test('ends the throttling of logins', async () => {
    const { user, code } = await requestReset();
    await failLogins(user.email, 10, '192.0.2.7');

    await postAuth('set-password', { code, password }, { 'x-forwarded-for': '192.0.2.7' });

    expect((await logIn(user.email, password, '192.0.2.7')).status).toBe(200);
  });

  test('ends the existing sessions', async () => {
    const { tokens, code } = await requestReset();

    await postAuth('set-password', { code, password });

    expect((await refreshTokens(tokens)).status).toBe(401);
  });

  test('accepts its code once, also from concurrent requests', async () => {
    const { code } = await requestReset();

    const responses = await Promise.all([1, 2].map(() => postAuth('set-password', { code, password })));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 422]);
  });

  test('rejects its code after an hour', async () => {
    const { code } = await requestReset();
    server.clock.advanceMinutes(60);

    expect((await postAuth('set-password', { code, password })).body.code).toBe('invalid_code');
  });

  test('is throttled after 5 requests', async () => {
    const email = generateEmail();
    await Promise.all(Array.from({ length: 5 }, () => postAuth('reset-password', { email })));

    expect((await postAuth('reset-password', { email })).status).toBe(429);
  });

  test('answers 204 for an unknown email too', async () => {
    expect((await postAuth('reset-password', { email: generateEmail() })).status).toBe(204);
  });
});
